import * as z from 'zod/mini';
import { daysBetween, localDay, type Day, type Timestamp } from '@/shared/lib/calendar';
import { idRule, textRule, timestampRule } from '@/shared/lib/field-rules';

export const nextStepRule = textRule({ subject: 'The next step', max: 120 });

export const taskSchema = z
  .object({
    id: idRule,
    entryId: idRule,
    nextStep: nextStepRule,
    status: z.enum(['todo', 'completed'], 'The status must be todo or completed.'),
    createdAt: timestampRule,
    completedAt: z.nullable(timestampRule),
  })
  .check(
    z.refine(
      (task) => (task.status === 'todo') === (task.completedAt === null),
      'The status and the completion time disagree.',
    ),
  );

/** The spec's FollowThrough. */
export type Task = z.infer<typeof taskSchema>;
export type TaskStatus = Task['status'];

export const daysWaited = (createdAt: Timestamp, until: Day): number =>
  Math.max(0, daysBetween(localDay(new Date(createdAt)), until));
