let counter = 0;

const base36 = (value: number, width: number): string => Math.floor(value).toString(36).padStart(width, '0');

/** Ids sort in the order they were made. Hermes has no `crypto`, and they never leave the phone. */
export const newId = (now: number): string => {
  counter = (counter + 1) % 36 ** 4;
  return base36(now, 9) + base36(counter, 4) + base36(Math.random() * 36 ** 4, 4);
};
