/** Property tests repeat exactly. Set SEED to try others. */
export const SEEDED = { seed: Number(process.env.SEED ?? 20260610) };
