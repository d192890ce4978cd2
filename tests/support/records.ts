import { insertEntries, readEntriesAfter } from '@/entities/entry';
import { insertFocuses, readAllFocuses } from '@/entities/focus';
import { readSettings, settingsSchema, updateSettings } from '@/entities/settings';
import { insertSpaces, readSpaces } from '@/entities/space';
import { insertTasks, readTasksOf } from '@/entities/task';
import { openDatabase, read, write } from '@/shared/db';
import { storePhoto } from '@/shared/platform/photo-store';
import { sharp } from '../phone/outside';
import { aHome } from './sample-home';

/** Puts records straight into the database, as if they had been logged earlier. */
export async function given(records = {}, photos = {}) {
  const home = aHome(records);
  await openDatabase();
  await write(async (tx) => {
    await updateSettings(tx, home.settings);
    await insertSpaces(tx, home.spaces);
    await insertFocuses(tx, home.focuses);
    await insertEntries(tx, home.entries);
    await insertTasks(tx, home.followThroughs);
  });
  for (const [path, bytes] of Object.entries(photos)) await storePhoto(path, bytes);
}

/** Every record, under the names that data.json uses. */
export const stored = () =>
  read(async (sql) => {
    const entries = await readEntriesAfter(sql, null, -1);
    return {
      settings: settingsSchema.parse(await readSettings(sql)),
      spaces: await readSpaces(sql),
      focuses: await readAllFocuses(sql),
      entries,
      followThroughs: await readTasksOf(
        sql,
        entries.map(({ id }) => id),
      ),
    };
  });

export const storedEntries = async () => (await stored()).entries;

export const query = (text, ...values) => read((sql) => sql.all(text, ...values));

export const quietJob = () => ({ signal: new AbortController().signal, report() {} });

export const aJpeg = (background = 'teal', width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
