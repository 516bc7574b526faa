import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { removeDose } from '../../src/doses/actions';
import { addReminder, cancelReminder, skipOccurrence } from '../../src/reminders/actions';
import { basisOf } from '../../src/reminders/schedule';
import { doseTable } from '../../src/storage/doses';
import { changeSettings } from '../../src/storage/settings';
import { DAY, MIN } from './reference';

export const ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'];

const iso = at => new Date(at).toISOString();
const pick = (list, index) => list[list.length - 1 - (index % list.length)];

const which = fc.oneof(fc.nat(2), fc.nat(50));
const medicineName = fc.constantFrom('Ibuprofen', 'IBUPROFEN', 'Paracetamol');
const minutes = fc.oneof(fc.constantFrom(0, 15, 29, 30, 31), fc.nat(120), fc.nat(900));
const interval = fc.record({ every: fc.constantFrom(15, 40, 240, 360, 2880), count: fc.integer({ min: 1, max: 10 }) });
const fixed = fc.record({
  times: fc.subarray([0, 90, 150, 210, 480, 495, 840, 1200, 1425], { minLength: 1, maxLength: 6 }),
  days: fc.option(fc.nat(4), { freq: 3 }),
});
/** True is Replace or Skip, false is Keep, and null dismisses. */
const replies = fc.array(fc.constantFrom(true, true, false, null), { minLength: 1, maxLength: 3 });

/** One plan, as the app takes it and as the reference does. */
const planned = ({ now, zone }, plan) => {
  if (!plan.times) {
    return [{ type: 'afterInterval', intervalMin: plan.every, repeatCount: plan.count, label: null }, plan];
  }
  const lastDay =
    plan.days === null ? undefined : Math.floor((now + tzOffset(zone, new Date(now)) * MIN) / DAY) + plan.days;
  const times = plan.times.map(time => iso(time * MIN).slice(11, 16));
  return [
    { type: 'fixedTimes', times, endDate: lastDay ? iso(lastDay * DAY).slice(0, 10) : null, label: null },
    { times: plan.times, lastDay },
  ];
};

/** The app must ask exactly the questions that the reference expects. Ids are the only thing taken from the app. */
const answerQuestions = async ({ ref, count }, saved, doses, answers, form) => {
  const asked = new Set([form?.id]);
  const expected = () =>
    doses
      .flatMap(dose => ref.questions(dose).map(question => ({ ...question, dose })))
      .filter(({ reminder }) => !asked.has(reminder.id));
  for (let question = saved.question(); question; question = saved.question()) {
    const match = expected().find(
      ({ reminder, dose }) => reminder.id === question.standing.reminder.id && dose.id === question.dose.id,
    );
    assert.ok(match, 'The app asked a question that does not apply');
    const { reminder, due, dose } = match;
    assert.equal(question.occurrence?.at, due?.at);
    const agreed = answers[asked.size % answers.length];
    asked.add(reminder.id);
    count(`${question.kind} question`);
    if (agreed === null) {
      saved.dismiss();
      continue;
    }
    await saved.answer(agreed, question);
    if (due) {
      reminder.skips.push(...(agreed ? [{ slot: due.slot, dose: dose.id }] : []));
      continue;
    }
    const { id } = question.replacement.reminder;
    const own = ref.log.reminders.find(other => other.id === id);
    if (own) {
      assert.equal(own.anchor, dose.id);
      own.cancelled = !agreed;
    } else if (agreed) {
      ref.addReminder(id, dose, form?.plan ?? ref.restOfSeries(reminder, dose));
    }
    Object.assign(reminder, agreed && { cancelled: true, replacedBy: dose.id });
  }
  assert.equal(expected().length, 0, 'The app left a question out');
  return saved.undo;
};

const firstOpenKey = (s, reminder) =>
  s.standings(reminder.child).find(standing => standing.reminder.id === reminder.id).open[0].key;

/**
 * Each step: its weight, its random input, and what it does, first to the app and then to the reference. One that
 * writes throws before it touches the reference if the write fails, and may return its Undo.
 */
export const STEPS = {
  log: [
    8,
    { child: which, medicineName, minutes, plan: fc.option(fc.oneof(interval, interval, fixed), { freq: 2 }), replies },
    async (world, input) => {
      const { s, ref } = world;
      const dose = {
        child: pick([s.mia, s.leo], input.child),
        medicine: input.medicineName.toLowerCase(),
        at: ref.now - input.minutes * MIN,
      };
      const [schedule, plan] = input.plan ? planned(ref, input.plan) : [];
      const saved = await s.save({ childId: dose.child, medicineName: input.medicineName, givenAt: dose.at, schedule });
      ref.log.doses.push(Object.assign(dose, { id: saved.dose.id }));
      const form = plan && { plan, id: saved.followUps[0].formReminder.id };
      if (form && ref.questions(dose).every(question => question.due)) {
        ref.addReminder(form.id, dose, plan);
      }
      return answerQuestions(world, saved, [dose], input.replies, form);
    },
  ],

  logFromReminder: [
    3,
    { reminder: which, replies },
    async (world, input) => {
      const { s, ref } = world;
      const reminder = pick(
        ref.log.reminders.filter(one => ref.overdue(one)),
        input.reminder,
      );
      if (reminder) {
        const { slot } = ref.overdue(reminder);
        const dose = { child: reminder.child, medicine: reminder.medicine ?? 'vitamin d', at: ref.now };
        const answers = { reminderId: reminder.id, occurrence: firstOpenKey(s, reminder) };
        const saved = await s.save({ childId: dose.child, medicineName: dose.medicine, givenAt: dose.at, answers });
        ref.log.doses.push(Object.assign(dose, { id: saved.dose.id }));
        reminder.skips.push(...(reminder.medicine ? [] : [{ slot, dose: dose.id }]));
        return answerQuestions(world, saved, [dose], input.replies);
      }
    },
  ],

  editOrMove: [
    5,
    { dose: which, field: fc.constantFrom('at', 'child', 'medicine'), medicineName, minutes, replies },
    async (world, input) => {
      const { s, ref } = world;
      const dose = pick(ref.log.doses, input.dose);
      if (dose) {
        const other = {
          at: ref.now - input.minutes * MIN,
          child: dose.child === s.mia ? s.leo : s.mia,
          medicine: input.medicineName.toLowerCase(),
        };
        const after = { ...dose, [input.field]: other[input.field] };
        const saved = await s.edit(dose.id, { childId: after.child, medicineName: after.medicine, givenAt: after.at });
        return answerQuestions(world, saved, ref.editDose(dose, after) ? [dose] : [], input.replies);
      }
    },
  ],

  removeDose: [
    3,
    { dose: which, withReminder: fc.boolean() },
    async ({ s, ref }, input) => {
      const dose = pick(ref.log.doses, input.dose);
      if (dose) {
        const { undo } = await s.act(tx => removeDose(tx, dose.id, input.withReminder));
        ref.removeDose(dose, input.withReminder);
        return undo;
      }
    },
  ],

  import: [
    2,
    {
      lines: fc.uniqueArray(fc.record({ medicineName, minutes }), { selector: line => line.minutes, maxLength: 4 }),
      separate: fc.boolean(),
      replies,
    },
    async (world, input) => {
      const { s, ref } = world;
      const minuteOf = at => Math.floor(at / MIN);
      const stamp = at => new Date(at).toUTCString().replace(',', '').slice(0, 21);
      const listed = input.lines.map(line => ({
        child: s.mia,
        medicine: line.medicineName.toLowerCase(),
        at: (minuteOf(ref.now) - line.minutes) * MIN,
      }));
      const text = [
        `Medicine log for Mia - last 24 h, as of ${stamp(ref.now)} (UTC+00:00)\nChild: Mia`,
        ...listed.map(
          ({ at, medicine }) =>
            `${stamp(at).slice(0, 15)}\n${stamp(at).slice(0, 3)}${stamp(at).slice(15)} - ${medicine} 5ml`,
        ),
      ].join('\n');
      const doubles = s.review(text).flatMap(section => section.doses.filter(dose => dose.verdict.value === ''));
      const saved = await s.add(
        text,
        Object.fromEntries(doubles.map(dose => [dose.verdict.id, input.separate ? 'add' : 'leave'])),
      );
      const added = listed.filter(dose =>
        ref.dosesLike(dose).every(old => Math.abs(minuteOf(old.at) - minuteOf(dose.at)) > (input.separate ? 0 : 30)),
      );
      added.forEach(
        dose => (dose.id = s.doses().find(row => row.givenAt === dose.at && row.medicineKey === dose.medicine)?.id),
      );
      ref.log.doses.push(...added);
      return answerQuestions(world, saved, added, input.replies);
    },
  ],

  remind: [
    3,
    {
      child: which,
      dose: which,
      medicineName: fc.option(medicineName, { freq: 3 }),
      plan: fc.oneof(interval, fixed, fixed),
    },
    async ({ s, ref }, input) => {
      const [schedule, plan] = planned(ref, input.plan);
      const dose = pick(ref.log.doses, input.dose);
      if (plan.times) {
        const child = pick([s.mia, s.leo], input.child);
        const id = await s.remind(schedule, input.medicineName, child);
        ref.addReminder(id, { child, medicine: input.medicineName?.toLowerCase() ?? null }, plan);
      } else if (dose) {
        const { result, undo } = await s.act(tx => addReminder(tx, basisOf(doseTable.get(tx, dose.id)), schedule));
        ref.addReminder(result, dose, plan);
        return undo;
      }
    },
  ],

  skipOrCancel: [
    4,
    { reminder: which, cancel: fc.constantFrom(false, false, true) },
    async ({ s, ref }, input) => {
      const reminder = pick(ref.unfinished(), input.reminder);
      if (reminder) {
        const [{ slot }] = ref.unanswered(reminder);
        const key = firstOpenKey(s, reminder);
        const { undo } = await s.act(tx =>
          input.cancel ? cancelReminder(tx, reminder.id) : skipOccurrence(tx, reminder.id, key),
        );
        Object.assign(reminder, input.cancel ? { cancelled: true } : { skips: [...reminder.skips, { slot }] });
        return undo;
      }
    },
  ],

  snooze: [
    4,
    { alert: which },
    async ({ s, ref, count }, input) => {
      const alert = pick(
        s.delivered().filter(one => one.actions.length > 0),
        input.alert,
      );
      if (alert) {
        const reminder = ref.log.reminders.find(({ id }) => id === alert.payload.data.reminderId);
        await s.phone.notifier.press(alert, 'snooze');
        const overdue = ref.overdue(reminder);
        // After the clock is set back, `alert` can belong to a later occurrence than `overdue`.
        if (!s.phone.failWrites && overdue && alert.fireAt < overdue.next) {
          reminder.snooze = { slot: overdue.slot, at: ref.now };
          count('snoozed');
        }
      }
    },
  ],

  alertAgain: [
    1,
    { on: fc.boolean() },
    async ({ s, ref }, { on }) => {
      await s.act(tx => changeSettings(tx, { alertAgain: on }));
      ref.alertAgain = on;
    },
  ],
};

/** Things that happen to the phone. None of them can fail. */
export const EVENTS = {
  wait: [
    6,
    { minutes: fc.oneof(minutes, fc.nat(4000)), seconds: fc.constantFrom(0, 0, 41) },
    ({ s, ref }, input) => s.phone.advanceTo((ref.now += input.minutes * MIN + input.seconds * 1000)),
  ],

  waitForAnAlert: [
    6,
    { minutes: fc.constantFrom(-31, -30, -10, 0, 0, 5) },
    ({ s, ref }, input) =>
      s.phone.advanceTo((ref.now = Math.max(ref.now, (ref.alerts()[0]?.at ?? 0) + input.minutes * MIN))),
  ],

  // A finished reminder stays finished when the clock is set back, which the reference has no way to know.
  setClockBack: [
    1,
    { minutes },
    ({ s, ref }, input) => {
      const unfinished = ref.unfinished().length;
      ref.now -= input.minutes * MIN;
      ref.now = s.phone.now = ref.unfinished().length > unfinished ? s.phone.now : ref.now;
      return s.phone.services.resume();
    },
  ],

  travel: [
    2,
    { zone: fc.constantFrom(...ZONES), minutes },
    ({ s, ref }, input) => {
      Object.assign(s.phone, { zone: input.zone, now: (ref.now += input.minutes * MIN) });
      ref.travel(input.zone);
      return s.phone.services.resume();
    },
  ],

  restart: [
    2,
    { loseAlarms: fc.boolean(), newProcess: fc.boolean() },
    ({ s: { phone } }, { loseAlarms, newProcess }) => {
      if (loseAlarms) {
        phone.notifier.loseAlarms();
      }
      return newProcess ? phone.restart() : phone.services.resume();
    },
  ],

  permissions: [
    1,
    { allowNotifications: fc.constantFrom(true, true, false), allowExactAlarms: fc.boolean() },
    ({ s }, switches) => {
      s.phone.notifier.change(switches);
      return s.phone.services.resume();
    },
  ],

  scheduling: [
    2,
    { failSchedules: fc.constantFrom(false, false, false, true) },
    ({ s }, fault) => s.phone.notifier.change(fault),
  ],
};
