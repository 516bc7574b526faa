import { doseText, listedUnit, unitText } from '../doses/units';
import type { DoseEntry } from '../types';
import type { Checked } from '../utils/checks';

/** The part of a line after its time, split up but not yet validated. */
export interface DoseWords {
  medicineName: string;
  amount: string;
  unit: string;
  givenBy: string;
}

const QUOTED = /^["“](.+?)["”] (\S+) ["“](.+?)["”](?: \(given by (.+)\))?$/i;
const QUOTED_JOINTS = [/["”](?= \S+ ["“])/g, /["”] \(given by /gi];

const GIVEN_BY = / ?\((?:given )?by:? (.+)\)$|[ ,–-]* (?:given )?by (\D+)$/i;
const NAME_FIRST = /^(?:gave (?:her |him |them )?)?(.*\S) (\S*[\d¼-¾]) ?([^\d¼-¾]*)$/i;
const AMOUNT_FIRST = /^(?:gave (?:her |him |them )?)?([\d.,/]+) ?([a-z]+) (?:of )?(\D+)$/i;
const SHORT_UNIT = /^[\p{L}\p{M}]+(?:[ -][\p{L}\p{M}]+)?$/u;

/** Ends of a name that may really be the start of the amount: "2 x", "5 or", "2,", "250 mg per". */
const RUNS_INTO_AMOUNT = /(?:^| )[\d.,]+ ?(?:[.,x×*/–-]|to|or|and)$|\d \+$|\d ?\p{L}+ ?(?:\/| per| in| x)$/iu;
/** A name that holds a whole other dose: "ibuprofen 5ml and paracetamol". */
const HOLDS_A_DOSE = /(?:^| )[\d.,]+ ?(?:\p{L}+(?:[,;]| and| then| plus| [&+])|ml) \p{L}/iu;

const UNCLEAR = { error: "Can't tell which number is the amount. Write one medicine, amount and unit on each line" };

const readPlain = (line: string): Checked<DoseWords> => {
  const text = line.replace(/[ .,;!"”]+$/, '');
  const by = GIVEN_BY.exec(text);
  const givenBy = by?.[1] ?? by?.[2] ?? '';
  const dose = text.slice(0, by?.index);

  const reversed = AMOUNT_FIRST.exec(dose);
  if (reversed && listedUnit(reversed[2])) {
    return { value: { medicineName: reversed[3], amount: reversed[1], unit: reversed[2], givenBy } };
  }
  const [, name, amount, unit] = NAME_FIRST.exec(dose) ?? [];
  if (!name || !unit) {
    return { error: name ? 'There is no unit after the amount' : 'It needs a medicine name, an amount and a unit' };
  }
  const splitThousands = / \d$/.test(name) && /^\d{3}$/.test(amount);
  if (RUNS_INTO_AMOUNT.test(name) || HOLDS_A_DOSE.test(name) || splitThousands || /\p{L}/u.test(amount)) {
    return UNCLEAR;
  }
  if (!SHORT_UNIT.test(unit) || (unit.includes(' ') && listedUnit(unit.split(' ')[0]))) {
    return { error: `Can't tell what “${unit}” means. End the line with the unit` };
  }
  return { value: { medicineName: name.replace(/ ?[,:–-]$/, ''), amount, unit, givenBy } };
};

/** Reads "Paracetamol syrup 5 mL (given by Dad)". The amount is the last number, so a name may hold its strength. */
export const readDoseWords = (text: string): Checked<DoseWords> => {
  const quoted = QUOTED.exec(text);
  if (!quoted) {
    return readPlain(text);
  }
  const [, medicineName, amount, unit, givenBy = ''] = quoted;
  const splitsOneWay = QUOTED_JOINTS.every(joint => (text.match(joint) ?? []).length <= 1);
  return splitsOneWay ? { value: { medicineName, amount, unit, givenBy } } : UNCLEAR;
};

/** Writes a dose plainly, unless that would read back as anything else: then its name and unit go in quotes. */
export const writeDoseWords = (dose: DoseEntry): string => {
  const { medicineName, amount, givenBy } = dose;
  const unit = unitText(dose, amount);
  const by = givenBy ? ` (given by ${givenBy})` : '';
  const plain = doseText(dose) + by;
  const read = readDoseWords(plain).value;
  const readsBack =
    read?.medicineName === medicineName &&
    read.amount === String(amount) &&
    read.unit === unit &&
    read.givenBy === (givenBy ?? '');
  return readsBack ? plain : `"${medicineName}" ${amount} "${unit}"${by}`;
};
