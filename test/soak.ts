/** `npm run soak` runs the seeded tests at full size. SEED picks another run. */
export const sized = (quick: number, full: number): number => (process.env.SOAK ? full : quick);

export const SEED = Number(process.env.SEED ?? 20270112);
