import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { addChild } from '../src/children/actions';
import { editDose, logDose, type DoseSubmission } from '../src/doses/actions';
import { addReviewed } from '../src/handover/actions';
import { readSummary } from '../src/handover/reader';
import { reviewDoses } from '../src/handover/review';
import { writeSummary, type SummaryOptions } from '../src/handover/summary';
import { addReminder } from '../src/reminders/actions';
import { openStandings } from '../src/reminders/lookup';
import { answerQuestion, nextQuestion, type FollowUp } from '../src/reminders/questions';
import type { Schedule } from '../src/reminders/schedule';
import { dosesOf, doseTable } from '../src/storage/doses';
import type { Records, Transaction } from '../src/storage/store';
import type { DoseEntry } from '../src/types';
import { createTestPhone } from './testPhone';

type DoseOptions = Partial<DoseEntry & Omit<DoseSubmission, 'entry'>>;

export const every = (hours: number, repeatCount = 1): Schedule => ({
  type: 'afterInterval',
  intervalMin: hours * 60,
  repeatCount,
  label: null,
});

export const daily = (times = ['08:00', '14:00', '20:00'], endDate: string | null = null): Schedule => ({
  type: 'fixedTimes',
  times,
  endDate,
  label: null,
});

/** Every row that a parent's actions can change. */
export const dump = ({ execute }: Pick<Records, 'execute'>) =>
  ['children', 'presets', 'doses', 'reminders', 'skips', 'settings'].map(table =>
    execute(`SELECT * FROM ${table} ORDER BY id`),
  );

/**
 * A phone with Mia and Leo on it, driven through the real actions. Times are local, as `HH:mm` on Tue 12 Jan 2027 or
 * as `yyyy-MM-dd HH:mm`. Doses are Mia's Ibuprofen 5 mL unless a test says otherwise.
 */
export const scenario = (start = '06:00', zone = 'Europe/Berlin', options = {}) => {
  const instant = (text: string, inZone: string) => {
    const [year, month, ...rest] = (text.length > 5 ? text : `2027-01-12 ${text}`).split(/\D/).map(Number);
    return new TZDate(year, month - 1, rest[0], rest[1], rest[2], inZone).getTime();
  };
  const phone = createTestPhone({ now: instant(start, zone), zone, ...options });
  const at = (text: string) => instant(text, phone.zone);
  const label = (time: number) => format(new TZDate(time, phone.zone), 'EEE HH:mm');
  const read = <Result>(query: (records: Records) => Result) => phone.services.store.read(query);
  const synced = () => phone.services.alerts.sync();

  const act = async <Result>(action: (tx: Transaction) => Result) => {
    const written = phone.services.store.write(action);
    await synced();
    const undoWrite = () => {
      phone.services.store.undo(written.reversal);
      return synced();
    };
    return { ...written, undo: undoWrite };
  };

  /** An action that can raise questions. Its Undo covers the answers. */
  const withQuestions = async <Result extends { followUps: FollowUp[] }>(action: (tx: Transaction) => Result) => {
    const { result, reversal, undo } = await act(action);
    const asked = new Set<string>();
    const question = () => read(records => nextQuestion(records, result.followUps, asked));
    const answer = async (agreed: boolean, current = question()!) => {
      asked.add(current.standing.reminder.id);
      reversal.push(...(await act(tx => answerQuestion(tx, current, agreed))).reversal);
    };
    return { ...result, question, answer, undo, dismiss: () => asked.add(question()!.standing.reminder.id) };
  };

  const child = (name: string, notes: string | null = null) =>
    phone.services.store.write(tx => addChild(tx, { name, notes, birthDate: null, color: 'violet' })).result;
  const [mia, leo] = [child('Mia'), child('Leo')];

  const submission = (dose: DoseOptions): DoseSubmission => {
    const {
      medicineName = 'Ibuprofen',
      amount = 5,
      unit = 'mL',
      unitCustom = null,
      givenBy = null,
      note = null,
    } = dose;
    const entry = { medicineName, amount, unit, unitCustom, givenBy, note, givenAt: dose.givenAt! };
    return { childId: mia, ...dose, entry };
  };
  const save = (dose: DoseOptions) => withQuestions(tx => logDose(tx, submission(dose)));
  const standings = (childId = mia) => read(records => openStandings(records, childId));
  const review = (text: string, answers = {}) =>
    read(records => reviewDoses(records, readSummary(text, records).value!.doses, new Map(Object.entries(answers))));

  return {
    phone,
    mia,
    leo,
    at,
    label,
    read,
    act,
    synced,
    child,
    standings,
    review,
    save,
    goTo: (time: string) => phone.advanceTo(at(time)),
    /** Logs a dose, first moving the clock on to its time if that is later. */
    log: async (time: string, dose: DoseOptions = {}) => {
      await phone.advanceTo(Math.max(phone.now, at(time)));
      return save({ givenAt: at(time), ...dose });
    },
    edit: (doseId: string, changes: DoseOptions) =>
      withQuestions(tx => editDose(tx, doseId, submission({ ...doseTable.get(tx, doseId), ...changes }))),
    remind: async (schedule: Schedule, medicineName: string | null = 'Ibuprofen', childId = mia) => {
      const basis = { childId, medicineName, presetId: null, anchorDoseId: null, startAt: phone.now };
      return (await act(tx => addReminder(tx, basis, schedule))).result;
    },
    doses: (childId = mia) => read(records => dosesOf(records, childId, {})),
    pending: () => phone.notifier.state.get().pending.map(alert => label(alert.fireAt)),
    alerts: () => phone.notifier.state.get().pending,
    delivered: () => phone.notifier.state.get().delivered,
    overdue: (childId = mia) => standings(childId).flatMap(({ overdue }) => (overdue ? label(overdue.at) : [])),
    summary: (changes: Partial<SummaryOptions> = {}) =>
      read(records =>
        writeSummary(records, { childId: mia, range: 'h48', withReminders: true, withNotes: true, ...changes }),
      ),
    add: (text: string, answers = {}) => withQuestions(tx => addReviewed(tx, review(text, answers))),
    dump: () => dump(phone.driver),
  };
};
