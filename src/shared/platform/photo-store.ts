import { deletePhotos, listPhotos, writePhoto } from './photo-files';

// A photo is written before the row that names it, so a sweep must spare this launch's files.
const writtenThisLaunch = new Set<string>();

export const markLaunch = (): void => writtenThisLaunch.clear();

export function storePhoto(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  writtenThisLaunch.add(path);
  return writePhoto(path, bytes);
}

/** Deletes the files from earlier launches that nothing uses. */
export async function sweepPhotos(readUsed: () => Promise<Set<string>>): Promise<void> {
  const stored = await listPhotos();
  if (stored.length === 0) return;
  const used = await readUsed();
  for (const path of stored) {
    if (!used.has(path) && !writtenThisLaunch.has(path)) await deletePhotos([path]);
  }
}
