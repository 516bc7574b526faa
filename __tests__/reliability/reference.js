/**
 * docs/reminders.md, written out naively on plain arrays. It imports nothing from the app, keeps no state for a
 * finished reminder, and works everything out from the beginning each time.
 */
const { tzOffset } = require('@date-fns/tz');

const MIN = 60_000;
const DAY = 1440 * MIN;
const MAX_CACHE_SIZE = 20_000;

/** Caches the results of `pureFunction` by its JSON-encoded arguments. Time zone lookups dominate the run time. */
const memoizeByArguments = pureFunction => {
  const cache = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (cache.size > MAX_CACHE_SIZE) {
      cache.clear();
    }
    if (!cache.has(key)) {
      cache.set(key, pureFunction(...args));
    }
    return cache.get(key);
  };
};

/** Returns the first instant at which `zone` shows `wallTime`, by linear search. A DST gap shifts it forward. */
const findInstant = memoizeByArguments((zone, wallTime) => {
  let previousOffset;
  for (let instant = wallTime - 900 * MIN; ; instant += 15 * MIN) {
    const offset = tzOffset(zone, new Date(instant)) * MIN;
    if (instant + offset >= wallTime) {
      return instant + offset === wallTime ? instant : wallTime - previousOffset;
    }
    previousOffset = offset;
  }
});

/** Lists each of `times` (minutes after midnight) on the epoch days `firstDay` to `lastDay`, sorted by instant. */
const listClockTimes = memoizeByArguments((times, zone, zoneChanges, firstDay, lastDay) => {
  const clockTimes = [];
  for (let day = firstDay; day <= lastDay; day++) {
    for (const minutes of times) {
      const slot = day * DAY + minutes * MIN;
      const laterChange = zoneChanges.find(change => findInstant(change.zone, slot) <= change.seenAt);
      clockTimes.push({ slot, at: findInstant(laterChange?.zone ?? zone, slot) });
    }
  }
  return clockTimes.sort((a, b) => a.at - b.at || a.slot - b.slot);
});

class Reference {
  log = { doses: [], reminders: [] };
  zoneChanges = [];
  alertAgain = false;

  constructor(now, zone) {
    Object.assign(this, { now, zone });
  }

  travel(zone) {
    if (tzOffset(zone, new Date(this.now)) !== tzOffset(this.zone, new Date(this.now))) {
      this.zoneChanges = [...this.zoneChanges, { seenAt: this.now, zone: this.zone }];
    }
    this.zone = zone;
  }

  dosesLike({ child, medicine }) {
    return this.log.doses.filter(dose => dose.child === child && dose.medicine === medicine);
  }

  getClockTimes({ times, start }, from, to) {
    const zoneChanges = this.zoneChanges.filter(change => change.seenAt > start);
    return listClockTimes(times, this.zone, zoneChanges, Math.floor(from / DAY), Math.floor(to / DAY));
  }

  occurrences(reminder) {
    const { times, start, every, count, lastDay = Infinity } = reminder;
    const due = times
      ? this.getClockTimes(
          reminder,
          start - 2 * DAY,
          Math.min(lastDay * DAY, this.now + (66 + reminder.skips.length) * DAY),
        )
          .filter(({ at }) => at > start)
          .filter(({ at }, index, list) => at !== list[index - 1]?.at)
      : Array.from({ length: count }, (_, slot) => ({ slot, at: start + (slot + 1) * every * MIN }));
    const doses = this.dosesLike(reminder);
    return due.map(({ slot, at }, index) => {
      const gap = at - (due[index - 1]?.at ?? (times ? -Infinity : start));
      const settledBy = doses.filter(dose => dose.at >= at - Math.min(30 * MIN, gap / 2));
      const skipped = reminder.skips.some(skip => skip.slot === slot);
      return {
        slot,
        at,
        skipped,
        settledBy,
        settled: skipped || settledBy.length > 0,
        next: due[index + 1]?.at ?? Infinity,
      };
    });
  }

  unanswered(reminder) {
    return reminder.cancelled
      ? []
      : this.occurrences(reminder).filter(({ settled, next }) => !settled && next > this.now);
  }

  unfinished() {
    return this.log.reminders.filter(reminder => this.unanswered(reminder).length > 0);
  }

  snoozeOf({ snooze }, { slot, at }) {
    return snooze?.slot === slot && snooze.at >= at ? snooze.at + 15 * MIN : 0;
  }

  overdue(reminder) {
    return this.unanswered(reminder).find(due => due.at <= this.now && this.snoozeOf(reminder, due) <= this.now);
  }

  /** Every future alert, uncapped, soonest first. */
  alerts() {
    const alertsOf = reminder =>
      this.unanswered(reminder).flatMap(due => {
        const snooze = this.snoozeOf(reminder, due);
        const again =
          this.alertAgain && !snooze && due.at <= this.now + DAY ? [due.at + 10 * MIN, due.at + 20 * MIN] : [];
        return [due.at, snooze, ...again].filter(at => at > this.now && at < due.next).map(at => ({ at, reminder }));
      });
    return this.log.reminders.flatMap(alertsOf).sort((a, b) => a.at - b.at);
  }

  nearestSlot(reminder, dose) {
    const distance = time => Math.abs(time.at - dose.at);
    return this.getClockTimes(reminder, dose.at - 3 * DAY, dose.at + 3 * DAY).toSorted(
      (a, b) => distance(a) - distance(b) || b.at - a.at,
    )[0].slot;
  }

  /** The reminders that a dose raises a question about, each with the slot to skip if that is the question. */
  questions(dose) {
    if (this.dosesLike(dose).some(other => other.at > dose.at)) {
      return [];
    }
    return this.unfinished().flatMap(reminder => {
      if (reminder.child !== dose.child || ![null, dose.medicine].includes(reminder.medicine)) {
        return [];
      }
      if (!reminder.times) {
        return reminder.anchor === dose.id ? [] : { reminder };
      }
      const nearest = this.nearestSlot(reminder, dose);
      const due = reminder.medicine
        ? this.unanswered(reminder).find(({ slot }) => slot === nearest)
        : this.overdue(reminder);
      return due ? { reminder, due } : [];
    });
  }

  restOfSeries(reminder, dose) {
    const all = this.occurrences(reminder);
    const byItAlone = all.findLast(due => !due.skipped && due.settledBy.length === 1 && due.settledBy[0] === dose);
    const stoodFor = byItAlone ?? all.find(due => !due.settled);
    return {
      every: reminder.every,
      count: Math.max(1, all.filter(due => due.at > stoodFor.at && !due.settled).length),
    };
  }

  addReminder(id, { id: anchor, child, medicine, at }, plan) {
    this.log.reminders.push({ ...plan, id, anchor, child, medicine, start: plan.times ? this.now : at, skips: [] });
  }

  giveBackReplaced(dose) {
    const heir = this.log.reminders.findLast(own => own.anchor === dose.id && own.replacedBy)?.replacedBy;
    this.log.reminders
      .filter(old => old.replacedBy === dose.id)
      .forEach(old => Object.assign(old, { replacedBy: heir, cancelled: Boolean(heir) }));
  }

  editDose(dose, changes) {
    const reassigned = changes.child !== dose.child || changes.medicine !== dose.medicine;
    if (!reassigned && changes.at === dose.at) {
      return false;
    }
    Object.assign(dose, changes);
    if (reassigned) {
      this.giveBackReplaced(dose);
    }
    for (const reminder of this.log.reminders) {
      if (reminder.anchor === dose.id) {
        Object.assign(reminder, { child: dose.child, medicine: dose.medicine }, !reminder.times && { start: dose.at });
        if (reassigned) {
          Object.assign(reminder, reminder.replacedBy && { replacedBy: undefined, cancelled: false });
          reminder.skips = reminder.skips.filter(skip => !skip.dose);
        }
      }
      const stillFits = ({ slot }) =>
        reminder.child === dose.child &&
        (!reminder.medicine || (reminder.medicine === dose.medicine && this.nearestSlot(reminder, dose) === slot));
      reminder.skips = reminder.skips.filter(skip => skip.dose !== dose.id || stillFits(skip));
    }
    return true;
  }

  removeDose(dose, withReminder) {
    if (withReminder) {
      this.giveBackReplaced(dose);
    }
    this.log.doses = this.log.doses.filter(other => other !== dose);
    for (const reminder of this.log.reminders) {
      const removed = withReminder && reminder.anchor === dose.id;
      reminder.skips = reminder.skips.filter(skip => skip.dose !== dose.id);
      Object.assign(
        reminder,
        (removed || reminder.replacedBy === dose.id) && { cancelled: true, replacedBy: undefined },
      );
    }
  }
}

module.exports = { Reference, MIN, DAY };
