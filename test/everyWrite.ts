import { addChild, editChild, removeChild } from '../src/children/actions';
import { editDose, logDose, removeDose } from '../src/doses/actions';
import { addReviewed } from '../src/handover/actions';
import { readSummary } from '../src/handover/reader';
import { reviewDoses } from '../src/handover/review';
import { addPreset, editPreset, movePreset, removePreset } from '../src/presets/actions';
import { addReminder, cancelReminder, editReminder, skipOccurrence, snoozeOccurrence } from '../src/reminders/actions';
import { openStandings } from '../src/reminders/lookup';
import { answerQuestion, nextQuestion } from '../src/reminders/questions';
import { basisOf } from '../src/reminders/schedule';
import { allChildren } from '../src/storage/children';
import { dosesOf } from '../src/storage/doses';
import { allPresets } from '../src/storage/presets';
import { changeSettings } from '../src/storage/settings';
import type { Reversal, Store, Transaction } from '../src/storage/store';
import { daily, every } from './scenario';

const HOUR = 3_600_000;
const CHILD = { name: 'Ada', color: 'red', birthDate: null, notes: null } as const;
const PRESET = { name: 'Saline', defaultAmount: null, unit: 'drop', unitCustom: null, labelNote: null } as const;
const ENTRY = { medicineName: 'Calpol', amount: 5, unit: 'mL', unitCustom: null, givenBy: 'Dad', note: null } as const;
const PASTED = 'Child: Bo\n01:00 - Calpol 5ml\n05:00 - Calpol 5ml\n09:00 - Calpol 5ml';

const child = (tx: Transaction) => allChildren(tx).pop()!.id;
const dose = (tx: Transaction) => dosesOf(tx, child(tx), {})[0];
const standing = (tx: Transaction) => openStandings(tx, child(tx))[0];
const given = (tx: Transaction, hoursAgo: number) => ({
  childId: child(tx),
  entry: { ...ENTRY, givenAt: tx.now - hoursAgo * HOUR },
});

/** Every kind of write that the app makes, in an order in which each finds what it needs. */
export const everyWrite = (store: Store): Record<string, () => unknown> => {
  let last: Reversal;
  const write = (action: (tx: Transaction) => unknown) => () => (last = store.write(action).reversal);
  return {
    'change a setting': write(tx => changeSettings(tx, { disclaimerAcceptedAt: tx.now })),
    'add a child': write(tx => addChild(tx, CHILD)),
    'edit a child': write(tx => editChild(tx, child(tx), { ...CHILD, notes: 'No dairy' })),
    'add a preset': write(tx => addPreset(tx, PRESET)),
    'log a dose with a reminder and a preset': write(tx =>
      logDose(tx, { ...given(tx, 7), schedule: every(6, 4), saveAsPreset: true }),
    ),
    snooze: write(tx => snoozeOccurrence(tx, standing(tx).reminder.id, standing(tx).open[0].key)),
    skip: write(tx => skipOccurrence(tx, standing(tx).reminder.id, standing(tx).open[0].key)),
    'log a dose': write(tx => logDose(tx, given(tx, 0))),
    replace: write(tx => answerQuestion(tx, nextQuestion(tx, [{ doseId: dose(tx).id }], new Set())!, true)),
    'edit a dose': write(tx => editDose(tx, dose(tx).id, given(tx, 2))),
    'edit a reminder': write(tx => editReminder(tx, standing(tx).reminder.id, basisOf(dose(tx)), every(8))),
    'add a reminder': write(tx => addReminder(tx, basisOf(dose(tx)), daily())),
    'rename a preset': write(tx => editPreset(tx, allPresets(tx).pop()!.id, { ...PRESET, name: 'Paracetamol' }, true)),
    'reorder presets': write(tx => movePreset(tx, allPresets(tx).pop()!.id, 0)),
    'delete a preset': write(tx => removePreset(tx, allPresets(tx)[0].id)),
    'delete a dose': write(tx => removeDose(tx, dose(tx).id, true)),
    undo: () => store.undo(last),
    'delete a reminder': write(tx => cancelReminder(tx, standing(tx).reminder.id)),
    'add from a summary': write(tx =>
      addReviewed(tx, reviewDoses(tx, readSummary(PASTED, tx).value!.doses, new Map())),
    ),
    'delete a child': write(tx => removeChild(tx, child(tx))),
    'delete all data': store.erase,
  };
};
