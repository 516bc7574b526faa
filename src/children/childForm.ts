import { LENGTHS } from '../constants/limits';
import type { Child, ChildColor, Moment } from '../types';
import { checkAll, checkOptionalText, checkRequiredText, type Checked, type Outcome } from '../utils/checks';
import { cleanText } from '../utils/text';
import { wallAt, wallDateText } from '../utils/wallTime';

/** In the order they are handed out, so that the first children's colours are far apart. */
export const CHILD_COLORS: ChildColor[] = ['violet', 'orange', 'teal', 'pink', 'blue', 'gold', 'green', 'red'];

export interface ChildDraft {
  name: string;
  birthDate: string;
  color: ChildColor;
  notes: string;
}

export type ChildDetails = Pick<Child, 'name' | 'birthDate' | 'color' | 'notes'>;

export const leastUsedColor = (children: Child[]): ChildColor => {
  const uses = (color: ChildColor): number => children.filter(child => child.color === color).length;
  return CHILD_COLORS.reduce((least, color) => (uses(color) < uses(least) ? color : least));
};

export const checkChildName = (typed: string): Checked<string> =>
  checkRequiredText(typed, LENGTHS.childName, 'Enter a name');

export const checkChild = (draft: ChildDraft, { now, zone }: Moment): Outcome<ChildDetails> =>
  checkAll<ChildDetails>({
    name: checkChildName(draft.name),
    birthDate:
      draft.birthDate > wallDateText(wallAt(now, zone))
        ? { error: 'The birth date is in the future' }
        : { value: draft.birthDate || null },
    color: { value: draft.color },
    notes: checkOptionalText(draft.notes, LENGTHS.note, cleanText),
  });
