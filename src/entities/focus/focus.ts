import * as z from 'zod/mini';
import { daysBetween, localDay, type Day } from '@/shared/lib/calendar';
import { idRule, timestampRule } from '@/shared/lib/field-rules';
import { counted, formatCount } from '@/shared/lib/number-words';

const BAD_TARGET = 'The target must be a whole number from 1 to 999.';

export const targetRule = z.nullable(
  z.int(BAD_TARGET).check(z.gte(1, BAD_TARGET), z.lte(999, BAD_TARGET)),
);

export const focusSchema = z
  .object({
    id: idRule,
    spaceId: idRule,
    targetCount: targetRule,
    startedAt: timestampRule,
    endedAt: z.nullable(timestampRule),
    state: z.enum(['active', 'ended'], 'The state must be active or ended.'),
  })
  .check(
    z.refine(
      (focus) => (focus.state === 'active') === (focus.endedAt === null),
      'The state and the end time disagree.',
    ),
  );

export type Focus = z.infer<typeof focusSchema>;

export interface FocusSummary extends Focus {
  spaceName: string;
  items: number;
}

/** "14 of 30 items", or "14 items" without a target. */
export const focusTally = ({ items, targetCount }: FocusSummary): string =>
  targetCount === null
    ? counted(items, 'item')
    : `${formatCount(items)} of ${counted(targetCount, 'item')}`;

/** Calendar days, counting the first and the last. */
export function focusDays({ startedAt, endedAt }: Focus, today: Day): number {
  const last = endedAt === null ? today : localDay(new Date(endedAt));
  return Math.max(0, daysBetween(localDay(new Date(startedAt)), last)) + 1;
}
