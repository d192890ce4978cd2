/** How long work reports its progress and learns that it should stop. */
export interface Job {
  signal: AbortSignal;
  /** `share` runs from 0 to 1. */
  report(share: number): void;
}

export class Cancelled extends Error {}

/** The same job, for a step that fills only part of the progress bar. */
export const stretchOf = (job: Job, from: number, to: number): Job => ({
  signal: job.signal,
  report: (share) => job.report(from + share * (to - from)),
});

const LONGEST_BLOCK_MS = 40;
let lastBreath = 0;

/** Call often: it reports, lets the screen draw now and then, and throws once cancelled. */
export async function checkpoint(job: Job, share: number): Promise<void> {
  job.report(share);
  if (performance.now() - lastBreath > LONGEST_BLOCK_MS) {
    // setImmediate is a microtask in React Native, and would not let a tap through.
    await new Promise((resolve) => setTimeout(resolve));
    lastBreath = performance.now();
  }
  if (job.signal.aborted) throw new Cancelled();
}
