import { countLogged, readEntriesAfter } from '@/entities/entry';
import { readAllFocuses } from '@/entities/focus';
import { readSettings, settingsSchema } from '@/entities/settings';
import { readSpaces } from '@/entities/space';
import { readTasksOf } from '@/entities/task';
import { BATCH_SIZE, type Sql } from '@/shared/db';
import { localTimestamp } from '@/shared/lib/calendar';
import { checkpoint, type Job } from '@/shared/lib/job';
import { FORMAT_NAME, FORMAT_VERSION } from './export-format';

interface DataOptions {
  now: Date;
  withPhotos: boolean;
}

/** Every record as UTF-8 chunks, written a batch at a time so that no giant string is built. */
export async function dataJson(
  sql: Sql,
  { now, withPhotos }: DataOptions,
  job: Job,
): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const append = (list: Uint8Array[], records: unknown[]): void => {
    if (records.length === 0) return;
    list.push(encoder.encode((list.length > 0 ? ',' : '') + JSON.stringify(records).slice(1, -1)));
  };

  const total = await countLogged(sql);
  const entries: Uint8Array[] = [];
  const tasks: Uint8Array[] = [];
  let afterId: string | null = null;
  for (let done = 0; ; done += BATCH_SIZE) {
    const batch = await readEntriesAfter(sql, afterId, BATCH_SIZE);
    const ids = batch.map((entry) => entry.id);
    if (ids.length === 0) break;
    append(entries, withPhotos ? batch : batch.map((entry) => ({ ...entry, photoPath: null })));
    append(tasks, await readTasksOf(sql, ids));
    afterId = ids[ids.length - 1] ?? null;
    await checkpoint(job, done / total);
  }

  const opening = JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: FORMAT_VERSION,
    exportedAt: localTimestamp(now),
    settings: settingsSchema.parse(await readSettings(sql)),
    spaces: await readSpaces(sql),
    focuses: await readAllFocuses(sql),
  }).slice(0, -1);
  return [
    encoder.encode(`${opening},"entries":[`),
    ...entries,
    encoder.encode('],"followThroughs":['),
    ...tasks,
    encoder.encode(']}\n'),
  ];
}
