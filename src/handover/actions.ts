import { addChild } from '../children/actions';
import { leastUsedColor } from '../children/childForm';
import { newDose } from '../doses/actions';
import { closeFinishedReminders } from '../reminders/actions';
import type { FollowUp } from '../reminders/questions';
import { allChildren } from '../storage/children';
import { doseTable } from '../storage/doses';
import type { Transaction } from '../storage/store';
import type { Dose } from '../types';
import { uniqueBy } from '../utils/lists';
import { isAdded, type Section } from './review';

const addSection = (tx: Transaction, { named, owner, newChildId, doses }: Section): Dose[] => {
  const added = doses.filter(isAdded);
  const createdId =
    named && added.length > 0 && owner.value === newChildId
      ? addChild(tx, {
          name: named.name,
          notes: named.note.trim() || null,
          birthDate: null,
          color: leastUsedColor(allChildren(tx)),
        })
      : undefined;
  // Oldest first, so that doses within one minute keep their order.
  return added.reverse().map(({ read, entry, owner: { value: childId } }) => {
    const local = newDose(tx, createdId ?? childId, entry);
    const dose = { ...local, tzOffsetMin: read.offset ?? local.tzOffsetMin };
    doseTable.insert(tx, dose);
    return dose;
  });
};

/** Saves what a review ticked, with any children it creates. */
export const addReviewed = (tx: Transaction, sections: Section[]): { count: number; followUps: FollowUp[] } => {
  const doses = sections.flatMap(section => addSection(tx, section)).sort((a, b) => b.givenAt - a.givenAt);
  new Set(doses.map(dose => dose.childId)).forEach(childId => closeFinishedReminders(tx, childId));
  const newest = uniqueBy(doses, dose => `${dose.childId} ${dose.medicineKey}`);
  return { count: doses.length, followUps: newest.map(dose => ({ doseId: dose.id })) };
};
