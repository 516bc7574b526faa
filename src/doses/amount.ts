import { LARGEST_AMOUNT } from '../constants/limits';
import type { Checked } from '../utils/checks';
import { oneLine, plainDigits } from '../utils/text';

const NOT_ABOVE_ZERO = 'Enter an amount above 0';

const whyNotANumber = (text: string): string => {
  if (/\d ?[/⁄] ?\d|[¼-¾⅐-⅞]/.test(text)) {
    return 'Write the fraction as a decimal number';
  }
  if (!/^[.,]?\d/.test(text)) {
    return NOT_ABOVE_ZERO;
  }
  return /^[\d.,' ]+$/.test(text)
    ? 'Use one decimal mark at most, with no spaces or thousands marks'
    : 'Use only digits and a decimal mark, with no letters or unit';
};

/** Checks the whole text, so that nothing typed is ever read as some other number. */
export const checkAmount = (typed: string): Checked<number> => {
  const text = plainDigits(oneLine(typed));
  const parts = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!parts) {
    return { error: whyNotANumber(text) };
  }
  const [, whole, decimals = ''] = parts;
  const value = Number(`0${whole}.${decimals}0`);
  if (value === 0) {
    return { error: NOT_ABOVE_ZERO };
  }
  if (decimals.length > 2) {
    const likeThousands = decimals.length === 3 && Number(whole) > 0;
    return { error: `Use 2 decimal places or fewer${likeThousands ? ', and no thousands mark' : ''}` };
  }
  return value > LARGEST_AMOUNT ? { error: `This field takes numbers up to ${LARGEST_AMOUNT}` } : { value };
};
