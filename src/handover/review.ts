import { checkChildName } from '../children/childForm';
import { LIKELY_DOUBLE_WINDOW, MINUTE } from '../constants/limits';
import { medicinesOf } from '../doses/suggestions';
import { allChildren } from '../storage/children';
import { dosesOf } from '../storage/doses';
import type { Records } from '../storage/store';
import type { Child, DoseEntry } from '../types';
import { groupBy } from '../utils/lists';
import { nameKey } from '../utils/text';
import { createMatcher, type Match } from './matching';
import type { NamedChild, ReadDose } from './reader';

/** The parent's answers so far, by the id of each choice. */
export type Answers = ReadonlyMap<string, string>;

/** Something the parent can decide. An empty value is undecided. */
export interface Choice {
  id: string;
  value: string;
}

export interface ReviewedDose {
  read: ReadDose;
  /** The dose as it would be saved, under the medicine name it was mapped to. */
  entry: DoseEntry;
  /** Whose it is: a child's id, or a section's `newChildId`. */
  owner: Choice;
  match: Match;
  /** "add" or "leave". */
  verdict: Choice;
}

export interface UnfamiliarMedicine {
  name: string;
  child: Child;
  familiar: string[];
  mapping: Choice;
}

/** The doses listed under one name, or under none. */
export interface Section {
  named?: NamedChild;
  owner: Choice;
  /** The owner that stands for a child yet to be created, if this name can be a child's. */
  newChildId?: string;
  unfamiliar: UnfamiliarMedicine[];
  doses: ReviewedDose[];
}

export const isAdded = ({ owner, match, verdict }: ReviewedDose): boolean =>
  owner.value !== '' && match.kind !== 'known' && verdict.value === 'add';

export const isUndecided = ({ owner, verdict }: ReviewedDose): boolean =>
  verdict.value === '' || (owner.value === '' && verdict.value === 'add');

const choice = (answers: Answers, id: string, unanswered: string): Choice => ({
  id,
  value: answers.get(id) ?? unanswered,
});

/** Gives each dose its child and its medicine name. A name is matched only if exactly one child has it. */
const assign = (records: Records, children: Child[], key: string, listed: ReadDose[], answers: Answers): Section => {
  const named = listed[0].child;
  const namesakes = children.filter(child => nameKey(child.name) === key);
  const newChildId = named && checkChildName(named.name).value ? `new ${key}` : undefined;
  const likely = namesakes.length === 0 ? newChildId : namesakes.length === 1 && namesakes[0].id;
  const owner = choice(answers, `child ${key}`, likely || '');
  const doses = listed.map((read): ReviewedDose => ({
    read,
    entry: read.entry,
    owner: choice(answers, `owner ${read.id} ${owner.value}`, owner.value),
    match: { kind: 'new' },
    verdict: choice(answers, `add ${read.id}`, 'add'),
  }));

  const unfamiliar = children.flatMap(child => {
    const own = doses.filter(dose => dose.owner.value === child.id);
    const familiar = own.length > 0 ? medicinesOf(records, child.id) : [];
    const spellings = new Map(familiar.map(name => [nameKey(name), name]));
    return [...groupBy(own, dose => nameKey(dose.entry.medicineName))].flatMap(([medicineKey, group]) => {
      const name = group[0].entry.medicineName;
      const mapping = choice(answers, `medicine ${child.id} ${medicineKey}`, '');
      const medicineName = spellings.get(medicineKey) ?? mapping.value;
      if (medicineName) {
        group.forEach(dose => (dose.entry = { ...dose.entry, medicineName }));
      }
      return spellings.has(medicineKey) ? [] : { name, child, familiar, mapping };
    });
  });
  return { named, owner, newChildId, unfamiliar, doses };
};

/** Marks which doses of one child and medicine are already here, and which are likely doubles. */
const compare = (records: Records, doses: ReviewedDose[], answers: Answers): void => {
  const [{ owner, entry }] = doses;
  const medicineKey = nameKey(entry.medicineName);
  const times = doses.map(dose => dose.entry.givenAt);
  const reach = LIKELY_DOUBLE_WINDOW + MINUTE;
  const from = times.reduce((a, b) => Math.min(a, b)) - reach;
  const to = times.reduce((a, b) => Math.max(a, b)) + reach;
  const matchOf = createMatcher(dosesOf(records, owner.value, { medicineKey, from, to }));
  for (const dose of doses) {
    dose.match = matchOf(dose.entry, dose.read.source);
    if (dose.match.kind === 'double') {
      dose.verdict = choice(answers, `double ${dose.read.id} ${owner.value} ${medicineKey}`, '');
    }
  }
};

/** What adding these doses would do, given the answers so far. It writes nothing. */
export const reviewDoses = (records: Records, doses: ReadDose[], answers: Answers): Section[] => {
  const children = allChildren(records);
  const sections = [...groupBy(doses, dose => nameKey(dose.child?.name ?? ''))].map(([key, listed]) =>
    assign(records, children, key, listed, answers),
  );
  const owned = sections.flatMap(section => section.doses).filter(dose => dose.owner.value !== '');
  groupBy(owned, dose => `${dose.owner.value} ${nameKey(dose.entry.medicineName)}`).forEach(group =>
    compare(records, group, answers),
  );
  return sections;
};
