import type * as z from 'zod/mini';
import { entrySchema, type Entry } from '@/entities/entry';
import { focusSchema, type Focus } from '@/entities/focus';
import { settingsSchema } from '@/entities/settings';
import { spaceSchema, type Space } from '@/entities/space';
import { taskSchema, type Task } from '@/entities/task';
import { checkpoint, stretchOf, type Job } from '@/shared/lib/job';
import { formatCount } from '@/shared/lib/number-words';
import { Refusal } from '@/shared/lib/refusal';
import { FORMAT_NAME, FORMAT_VERSION } from './export-format';

export interface Records {
  settings: z.infer<typeof settingsSchema>;
  spaces: Space[];
  focuses: Focus[];
  entries: Entry[];
  tasks: Task[];
}

export const damaged = (cause: string): Refusal => new Refusal(`This export is damaged. ${cause}`);
export const foreign = (): Refusal =>
  new Refusal('This file is not an export of this app. Pick the ZIP that “Export all data” made.');

function parsed<T>(schema: z.ZodMiniType<T>, value: unknown, where: () => string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0] === undefined ? '' : `, ${String(issue.path[0])}`;
  const cause =
    issue?.code === 'invalid_type' ? 'It is missing or of the wrong type.' : issue?.message;
  throw damaged(`${where()}${field}: ${cause}`);
}

interface ListRules<T> {
  /** Names a record in a message. */
  noun: string;
  schema: z.ZodMiniType<T>;
  /** What is wrong between this record and the others, if anything. */
  conflict?: (record: T) => string | false;
}

async function checkList<T extends { id: string }>(
  list: unknown,
  { noun, schema, conflict }: ListRules<T>,
  job: Job,
): Promise<[records: T[], ids: Set<string>]> {
  if (!Array.isArray(list)) throw damaged(`Its ${noun.toLowerCase()} list is missing.`);
  const ids = new Set<string>();
  for (let index = 0; index < list.length; index += 1) {
    if (index % 500 === 0) await checkpoint(job, index / list.length);
    const where = (): string => `${noun} ${formatCount(index + 1)}`;
    const record = parsed(schema, list[index], where);
    const problem = ids.has(record.id) ? 'Its id is used twice.' : conflict?.(record);
    if (problem) throw damaged(`${where()}: ${problem}`);
    ids.add(record.id);
    // In place, so that a large export is held once.
    list[index] = record;
  }
  return [list as T[], ids];
}

/** Holds parsed data.json to the same rules as the forms, and checks every reference in it. */
export async function checkRecords(json: unknown, job: Job): Promise<Records> {
  const data = (json ?? {}) as Record<string, unknown>;
  if (data.format !== FORMAT_NAME) throw foreign();
  if (typeof data.schemaVersion === 'number' && data.schemaVersion > FORMAT_VERSION) {
    throw new Refusal(
      'A newer version of the app made this export. Update the app, then try again.',
    );
  }
  if (data.schemaVersion !== FORMAT_VERSION) throw damaged('Its version is missing or unknown.');

  const brief = stretchOf(job, 0, 0);
  const lacks = (ids: Set<string>, id: string | null, what: string): string | false =>
    id !== null && !ids.has(id) && `Its ${what} is not in the export.`;

  const settings = parsed(settingsSchema, data.settings, () => 'Settings');
  const [spaces, spaceIds] = await checkList(
    data.spaces,
    { noun: 'Space', schema: spaceSchema },
    brief,
  );
  const [focuses, focusIds] = await checkList(
    data.focuses,
    {
      noun: 'Focus',
      schema: focusSchema,
      conflict: (focus) => lacks(spaceIds, focus.spaceId, 'space'),
    },
    brief,
  );
  const [entries, entriesWithoutTask] = await checkList(
    data.entries,
    {
      noun: 'Entry',
      schema: entrySchema,
      conflict: (entry) =>
        lacks(spaceIds, entry.spaceId, 'space') || lacks(focusIds, entry.focusId, 'focus'),
    },
    stretchOf(job, 0, 0.8),
  );
  const [tasks] = await checkList(
    data.followThroughs,
    {
      noun: 'Follow-through',
      schema: taskSchema,
      conflict: (task) =>
        !entriesWithoutTask.delete(task.entryId) &&
        'Its entry is not in the export, or has another.',
    },
    stretchOf(job, 0.8, 1),
  );
  return { settings, spaces, focuses, entries, tasks };
}
