import { readDraftPhotos } from '@/entities/draft';
import { readEntryPhotos } from '@/entities/entry';
import { read } from '@/shared/db';
import { encodeSquareJpeg } from '@/shared/platform/photo-encoder';
import { deletePhotos } from '@/shared/platform/photo-files';
import { newPhotoPath } from '@/shared/platform/photo-rules';
import { storePhoto, sweepPhotos } from '@/shared/platform/photo-store';

const readPhotosInUse = (among?: string[]): Promise<Set<string>> =>
  read(
    async (sql) =>
      new Set([...(await readEntryPhotos(sql, among)), ...(await readDraftPhotos(sql))]),
  );

/** Stores a picked photo, and resolves to its path. */
export async function importPhoto(uri: string): Promise<string> {
  const path = newPhotoPath();
  await storePhoto(path, await encodeSquareJpeg(uri));
  return path;
}

/** Deletes those of the photos that no entry or draft uses. It never fails: a sweep follows it. */
export async function releasePhotos(paths: readonly (string | null | undefined)[]): Promise<void> {
  const candidates = paths.flatMap((path) => path ?? []);
  if (candidates.length === 0) return;
  await readPhotosInUse(candidates)
    .then((used) => deletePhotos(candidates.filter((path) => !used.has(path))))
    .catch(() => undefined);
}

/** Deletes photos that a crash left behind. */
export const sweepStrayPhotos = (): Promise<void> => sweepPhotos(readPhotosInUse);
