import * as z from 'zod/mini';
import { Refusal } from './refusal';
import { countCodePoints, tidyLine, tidyText } from './text';

interface TextRule {
  /** Starts the message: "The name". */
  subject: string;
  max: number;
  /** The message for a blank value; without it, blank is allowed. */
  whenBlank?: string;
  multiline?: boolean;
}

export function textRule({
  subject,
  max,
  whenBlank,
  multiline,
}: TextRule): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(multiline ? tidyText : tidyLine),
    z.refine((text) => whenBlank === undefined || text !== '', whenBlank),
    z.refine((text) => text.length <= max || countCodePoints(text) <= max, {
      error: ({ input }) =>
        `${subject} can have up to ${max} characters. This one has ${countCodePoints(String(input))}.`,
    }),
  );
}

export const idRule = z.guid('An id is not a UUID.');

export const timestampRule = z.iso.datetime({
  offset: true,
  error: 'A time is not in ISO 8601 form.',
});

export const problemWith = (rule: z.ZodMiniType, value: unknown): string | undefined =>
  rule.safeParse(value).error?.issues[0]?.message;

/** The value as the rule tidies it. Throws the rule's own message otherwise. */
export function checked<T>(rule: z.ZodMiniType<T>, value: unknown): T {
  const result = rule.safeParse(value);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
