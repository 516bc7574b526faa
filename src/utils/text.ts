/** Control characters, halves of surrogate pairs, and the invisible marks that come along with pasted text. */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u0084\u0086-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ud800-\udfff]/gu;

export const cleanText = (text: string): string => text.replace(INVISIBLE, '').trim();

export const oneLine = (text: string): string =>
  cleanText(text)
    .replace(/[\s\u0085]+/g, ' ')
    .trim();

/** Two names, of medicines or of people, are the same when their keys are equal. */
export const nameKey = (name: string): string => oneLine(name.normalize('NFKC').replace(/[‘’‛ʼ]/g, "'")).toLowerCase();

/** Number pads type the region's own digits and decimal mark. NFKC is no use here: it reads 5² as 52. */
export const plainDigits = (text: string): string =>
  text
    .replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९০-৯]/g, digit => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',');

export const withThousands = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, noun: string): string =>
  `${withThousands(count)} ${noun}${count === 1 ? '' : 's'}`;

export const listed = (words: string[]): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words.join('');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
