import { LIKELY_DOUBLE_WINDOW, MINUTE } from '../constants/limits';
import { unitText } from '../doses/units';
import type { DoseEntry } from '../types';
import { appendAt, createTally } from '../utils/lists';
import { nameKey } from '../utils/text';

export interface Lookalike {
  entry: DoseEntry;
  /** Where in the pasted text it is from; undefined if it is on this phone. */
  source?: string;
}

export type Match = { kind: 'new' } | { kind: 'known' } | { kind: 'double'; resembles: Lookalike };

const minuteOf = (entry: DoseEntry): number => Math.floor(entry.givenAt / MINUTE);

const signatureOf = (entry: DoseEntry): string => `${minuteOf(entry)} ${entry.amount} ${nameKey(unitText(entry))}`;

/**
 * Compares pasted doses of one child and medicine, one by one, with those on this phone and those pasted before.
 * Each comparison takes constant time.
 */
export const createMatcher = (stored: DoseEntry[]): ((entry: DoseEntry, source: string) => Match) => {
  const copies = new Map<string, number>();
  const byMinute = new Map<number, Lookalike[]>();
  const nthInSource = createTally();

  const remember = (lookalike: Lookalike): void => {
    const signature = signatureOf(lookalike.entry);
    copies.set(signature, (copies.get(signature) ?? 0) + 1);
    // Two sources a minute are enough: any dose differs in source from one of them.
    const others = byMinute.get(minuteOf(lookalike.entry)) ?? [];
    if (others.length < 2 && others.every(other => other.source !== lookalike.source)) {
      appendAt(byMinute, minuteOf(lookalike.entry), lookalike);
    }
  };

  const nearest = (minute: number, accepts: (other: Lookalike) => boolean): Lookalike | undefined => {
    for (let distance = 0; distance <= LIKELY_DOUBLE_WINDOW / MINUTE; distance++) {
      const found = byMinute.get(minute - distance)?.find(accepts) ?? byMinute.get(minute + distance)?.find(accepts);
      if (found) {
        return found;
      }
    }
    return undefined;
  };

  stored.forEach(entry => remember({ entry }));

  return (entry, source) => {
    const signature = signatureOf(entry);
    const nth = nthInSource(`${source} ${signature}`);
    if (nth <= (copies.get(signature) ?? 0)) {
      return { kind: 'known' };
    }
    // Doses in one summary were separate on the sender's phone. Only an exact repeat there is worth a question.
    const resembles = nearest(minuteOf(entry), other => nth > 1 || other.source !== source);
    remember({ entry, source });
    return resembles ? { kind: 'double', resembles } : { kind: 'new' };
  };
};
