/** An error whose message is written for the user. */
export class Refusal extends Error {}

export const explain = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise;
