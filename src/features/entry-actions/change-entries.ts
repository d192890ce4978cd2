import { readDraftPhotos } from '@/entities/draft';
import { placeEntries, removeEntries } from '@/entities/entry';
import { setCompletion } from '@/entities/task';
import { write } from '@/shared/db';
import { releasePhotos } from './photos';

export interface Undoable {
  changed: number;
  undo: () => Promise<unknown>;
}

/** Removes entries with their tasks, drafts and photos. */
export async function deleteEntries(ids: readonly string[]): Promise<void> {
  const photos = await write(async (tx) => [
    ...(await readDraftPhotos(tx)),
    ...(await removeEntries(tx, ids)),
  ]);
  await releasePhotos(photos);
}

export async function moveEntries(
  ids: readonly string[],
  spaceId: string | null,
  now: Date,
): Promise<Undoable> {
  const updatedAt = now.toISOString();
  const placements = ids.map((id) => ({ id, spaceId, updatedAt }));
  const before = await write((tx) => placeEntries(tx, placements));
  return { changed: before.length, undo: () => write((tx) => placeEntries(tx, before)) };
}

export async function completeTasks(entryIds: readonly string[], now: Date): Promise<Undoable> {
  const completed = await write((tx) => setCompletion(tx, entryIds, now.toISOString()));
  return { changed: completed.length, undo: () => reopenTasks(completed) };
}

export const reopenTasks = (entryIds: readonly string[]): Promise<unknown> =>
  write((tx) => setCompletion(tx, entryIds, null));
