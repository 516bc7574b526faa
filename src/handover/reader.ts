import { LONGEST_PASTE } from '../constants/limits';
import { checkDose, type DoseDraft } from '../doses/doseForm';
import type { DoseEntry, Moment } from '../types';
import type { Checked } from '../utils/checks';
import { createTally } from '../utils/lists';
import { nameKey, withThousands } from '../utils/text';
import { dateLine, type Dating, type Surroundings } from './dating';
import { readDoseWords } from './doseWords';
import { classifyLine, looksLikeDose, tidyLine, type Line } from './lines';

interface Place {
  line: number;
  text: string;
}

export interface NamedChild {
  name: string;
  note: string;
}

export interface ReadDose extends Place, Omit<Dating, 'at'> {
  /** Stays the same when other lines are edited, so that the parent's answers stay with their lines. */
  id: string;
  entry: DoseEntry;
  /** Undefined if the text does not say whose dose it is. */
  child?: NamedChild;
  /** Equal for the lines of one summary, which were separate doses on the phone that wrote it. */
  source: string;
}

export interface Problem extends Place {
  cause: string;
}

export interface Reading {
  doses: ReadDose[];
  problems: Problem[];
}

type FoundDose = Omit<ReadDose, 'entry'> & { draft: DoseDraft };

const NO_TIME = "Can't read a time. Start the line with the day and time, then the medicine, amount and unit";

/** One pass over the lines, each read in the light of those above it. */
const findDoses = (pasted: string, moment: Moment): { found: FoundDose[]; problems: Problem[] } => {
  const found: FoundDose[] = [];
  const problems: Problem[] = [];
  const timesSeen = createTally();
  let around: Surroundings = {};
  let summaryId: string | undefined;
  let child: NamedChild | undefined;
  let noted: { note: string } | undefined;

  /** Returns what a note below the line belongs to. */
  const takeDose = (place: Place, { time, words }: Extract<Line, { kind: 'dose' }>): { note: string } => {
    const dating = dateLine(time, around, moment);
    const dose = readDoseWords(words);
    if (!dating.value || !dose.value) {
      problems.push({ ...place, cause: String(dating.error ?? dose.error) });
      return { note: '' };
    }
    const { at, offset, typed } = dating.value;
    const draft: DoseDraft = { ...dose.value, unit: 'other', unitCustom: dose.value.unit, givenAt: at, note: '' };
    // A line added to a summary is not the sending phone's, and need not be about the child named above it.
    const added = typed && summaryId !== undefined;
    const id = `${place.text} ${timesSeen(place.text)}`;
    const source = added || !summaryId ? id : summaryId;
    found.push({ ...place, id, draft, offset, typed, source, child: added ? undefined : child });
    around.previousAt = typed ? around.previousAt : at;
    return draft;
  };

  pasted.split(/\r\n|[\n\r\u0085\u2028\u2029]/).forEach((raw, index) => {
    const place = { line: index + 1, text: tidyLine(raw) };
    if (!place.text) {
      return;
    }
    const line = classifyLine(place.text);
    const { summary, zoneLost } = around;
    const above = noted;
    noted = undefined;
    switch (line.kind) {
      case 'header':
        around = { summary: line };
        summaryId = `${nameKey(line.title)} ${timesSeen(nameKey(place.text))}`;
        child = undefined;
        break;
      case 'brokenHeader':
        around = { zoneLost: true };
        break;
      case 'child':
        around = { summary, zoneLost };
        child = line.name ? { name: line.name, note: '' } : undefined;
        noted = child;
        break;
      case 'date':
        around = { summary, zoneLost, midnight: line.midnight };
        break;
      case 'reminders':
        around = { summary, zoneLost };
        break;
      case 'note':
        if (!above && looksLikeDose(line.note)) {
          problems.push({ ...place, cause: NO_TIME });
        }
        noted = above && Object.assign(above, { note: `${above.note} ${line.note}` });
        break;
      case 'dose':
        noted = takeDose(place, line);
        break;
      case 'doseLike':
        problems.push({ ...place, cause: NO_TIME });
        break;
      case 'prose':
        around.interrupted = true;
    }
  });
  return { found, problems };
};

/** Reads pasted text. Each line that looks like a dose ends up in `doses` or, with the cause, in `problems`. */
export const readSummary = (pasted: string, moment: Moment): Checked<Reading> => {
  if (pasted.length > LONGEST_PASTE) {
    const [length, limit] = [pasted.length, LONGEST_PASTE].map(withThousands);
    return {
      error: `This text is too long: ${length} characters, and the limit is ${limit}. Paste one part at a time`,
    };
  }
  const { found, problems } = findDoses(pasted, moment);
  const doses: ReadDose[] = [];
  for (const { draft, ...dose } of found) {
    const { value, errors } = checkDose(draft, moment.now);
    if (value) {
      doses.push({ ...dose, entry: value });
    } else {
      problems.push({ line: dose.line, text: dose.text, cause: Object.values(errors).join('. ') });
    }
  }
  return { value: { doses, problems: problems.sort((a, b) => a.line - b.line) } };
};
