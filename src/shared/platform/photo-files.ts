import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_FOLDER } from './photo-rules';

const folder = (): Directory => new Directory(Paths.document, PHOTO_FOLDER);
const fileAt = (path: string): File => new File(Paths.document, path);

export function deleteIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Deletes a picker's or encoder's copy. Work that has succeeded must not fail over a cached file. */
export function dropCacheCopy(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) deleteIfThere(new File(uri));
  } catch {
    // Erase clears it, if the next launch or export has not.
  }
}

/** A failed write leaves no partial file. */
export async function writePhoto(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  try {
    folder().create({ idempotent: true });
    await fileAt(path).write(bytes);
  } catch (error) {
    deleteIfThere(fileAt(path));
    throw error;
  }
}

export const readPhoto = (path: string): Promise<Uint8Array> => fileAt(path).bytes();

/** Null when the file is missing. */
export async function photoSize(path: string): Promise<number | null> {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

export const deleteAllPhotos = async (): Promise<void> => deleteIfThere(folder());

export async function deletePhotos(paths: readonly string[]): Promise<void> {
  for (const [index, path] of paths.entries()) {
    deleteIfThere(fileAt(path));
    // Deleting blocks the thread, so a long run lets the screen draw in between.
    if (index % 50 === 49) await new Promise((resolve) => setTimeout(resolve));
  }
}

export async function listPhotos(): Promise<string[]> {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name }) => `${PHOTO_FOLDER}/${name}`);
}

/** An address to show the photo from. The browser's is undefined while it loads. */
export const usePhotoUri = (path: string): string | undefined => fileAt(path).uri;
