import { addChild } from '../src/children/actions';
import { DAY, HOUR, MINUTE } from '../src/constants/limits';
import { logDose } from '../src/doses/actions';
import { addPreset } from '../src/presets/actions';
import { addReminder } from '../src/reminders/actions';
import { changeSettings, readSettings } from '../src/storage/settings';
import type { Transaction } from '../src/storage/store';
import { instantsAt, parseClock, wallAt, wallDateText, wallMidnight } from '../src/utils/wallTime';

const COURSE_TIMES = ['08:00', '14:00', '20:00'];

interface Medicine {
  presetId: string;
  medicineName: string;
}

/** Made-up records: two children in the middle of a fever night, an antibiotic course, and one overdue reminder. */
export const addSampleFamily = (tx: Transaction): void => {
  const today = wallMidnight(wallAt(tx.now, tx.zone));
  const ago = (hours: number, minutes = 0): number =>
    Math.floor(tx.now / MINUTE) * MINUTE - hours * HOUR - minutes * MINUTE;
  const preset = (name: string, defaultAmount: number | null, labelNote: string): Medicine => ({
    medicineName: name,
    presetId: addPreset(tx, { name, defaultAmount, unit: 'mL', unitCustom: null, labelNote }),
  });
  const give = (
    childId: string,
    { presetId, medicineName }: Medicine,
    amount: number,
    givenAt: number,
    givenBy: string,
    { note, remindAfterHours }: { note?: string; remindAfterHours?: number } = {},
  ): unknown =>
    logDose(tx, {
      childId,
      presetId,
      entry: { medicineName, amount, unit: 'mL', unitCustom: null, givenAt, givenBy, note: note ?? null },
      schedule: remindAfterHours
        ? { type: 'afterInterval', intervalMin: remindAfterHours * 60, repeatCount: 1, label: null }
        : null,
    });

  changeSettings(tx, { disclaimerAcceptedAt: readSettings(tx).disclaimerAcceptedAt ?? tx.now });
  const mia = addChild(tx, { name: 'Mia', color: 'violet', birthDate: null, notes: 'Allergic to penicillin' });
  const leo = addChild(tx, { name: 'Leo', color: 'orange', birthDate: wallDateText(today - 800 * DAY), notes: null });
  const ibuprofen = preset('Ibuprofen', 5, 'orange box');
  const paracetamol = preset('Paracetamol syrup', null, 'strawberry');
  const amoxicillin = preset('Amoxicillin', 4, 'in the fridge');

  for (let day = today - 3 * DAY; day <= today; day += DAY) {
    COURSE_TIMES.map(time => instantsAt(day + parseClock(time), tx.zone)[0])
      .filter(givenAt => givenAt <= tx.now)
      .forEach((givenAt, index) => give(leo, amoxicillin, 4, givenAt, index === 1 ? 'Gran' : 'Mum'));
  }
  addReminder(
    tx,
    { childId: leo, ...amoxicillin, anchorDoseId: null, startAt: tx.now },
    { type: 'fixedTimes', times: COURSE_TIMES, endDate: wallDateText(today + 6 * DAY), label: 'ear infection' },
  );
  give(leo, paracetamol, 2.5, ago(2, 25), 'Mum');

  give(mia, paracetamol, 5, ago(13, 40), 'Gran');
  give(mia, ibuprofen, 5, ago(9, 30), 'Mum', { note: '39.1 °C' });
  give(mia, paracetamol, 5, ago(6, 10), 'Mum', { note: 'Spat a little out', remindAfterHours: 6 });
  give(mia, ibuprofen, 5, ago(1), 'Dad', { remindAfterHours: 6 });
};
