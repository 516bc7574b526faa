import { CANCEL } from '../../components';
import { LONG_AGO, STALE_FORM } from '../../constants/limits';
import { doseText } from '../../doses/units';
import type { Ask } from '../../hooks';
import type { OwnReminder } from '../../reminders/corrections';
import { timingText } from '../../reminders/wording';
import type { Dose } from '../../types';
import type { TimeText } from '../../utils/timeText';
import type { DoseFormDraft } from './draft';

/** The time to save, after asking about one that may not be meant. Undefined means back to the form. */
export const settleGivenAt = async (
  { givenAt, timeIsNow }: DoseFormDraft,
  now: number,
  time: TimeText,
  ask: Ask,
): Promise<number | undefined> => {
  if (timeIsNow && now - givenAt > STALE_FORM) {
    return ask({
      title: 'When was it given?',
      message: `The form still shows ${time.when(givenAt)}, which was ${time.elapsed(givenAt)}.`,
      choices: [
        { label: `Now, ${time.clock(now)}`, value: now, kind: 'tonal' },
        { label: `At ${time.when(givenAt)}`, value: givenAt, kind: 'tonal' },
      ],
    });
  }
  if (now - givenAt > LONG_AGO) {
    return ask({
      title: 'More than 30 days ago',
      message: `This dose is dated ${time.date(givenAt)} at ${time.clock(givenAt)}. Is that right?`,
      choices: [{ label: 'Yes, save it', value: givenAt, kind: 'primary' }, CANCEL],
    });
  }
  return givenAt;
};

export const askToDelete = (
  dose: Dose,
  own: OwnReminder | undefined,
  time: TimeText,
  ask: Ask,
): Promise<'dose' | 'withReminder' | undefined> =>
  ask({
    title: 'Delete this dose?',
    message: `${doseText(dose)}, given ${time.dateClock(dose.givenAt)}.`,
    checkbox: own && {
      label: `Also remove its reminder${own.replacedAnother ? ', and bring back the one it replaced' : ''}`,
      detail: timingText(own.standing.reminder, time),
    },
    choices: [{ label: 'Delete', value: 'dose', tickedValue: 'withReminder', kind: 'danger' }, CANCEL],
  });
