import { checkpoint, stretchOf, type Job } from '@/shared/lib/job';
import { Refusal } from '@/shared/lib/refusal';
import type { IncomingFile } from '@/shared/platform/transfer.types';
import { listZip, type ZippedFile } from '@/shared/zip/zip-reader';
import { checkRecords, damaged, foreign, type Records } from './check-records';
import { DATA_FILE, MAX_DATA_BYTES, MAX_PHOTO_BYTES, MEGABYTE } from './export-format';

export interface Archive extends Records {
  /** The entries' photos that the ZIP holds, by `photoPath`. */
  photos: Map<string, ZippedFile>;
}

const MAX_UNPACKED_BYTES = 5000 * MEGABYTE;

async function listFiles(file: IncomingFile): Promise<ZippedFile[]> {
  try {
    return (await listZip(file)).filter(({ name }) => !name.startsWith('__MACOSX/'));
  } catch {
    if (file.size === 0) throw damaged('The file is empty.');
    const start = new TextDecoder().decode(await file.read(0, Math.min(2, file.size)));
    throw start === 'PK' ? damaged('It is cut off. Copy it again from where it came.') : foreign();
  }
}

/** Finder and Explorer put everything inside a folder when they zip it again. */
function findDataFile(files: ZippedFile[]): ZippedFile {
  const found = files.filter(({ name }) => `/${name}`.endsWith(`/${DATA_FILE}`));
  if (found.length > 1)
    throw new Refusal('This ZIP holds more than one export. Restore one at a time.');
  if (!found[0]) throw foreign();
  if (found[0].encrypted) throw new Refusal('This ZIP has a password. Zip it again without one.');
  return found[0];
}

function refuseOversize(data: ZippedFile, photos: ZippedFile[]): void {
  const tooLarge = (what: string, limit: number): Refusal =>
    new Refusal(`This export is too large: ${what} can be at most ${limit / MEGABYTE} MB.`);
  const sizeOf = ({ size, packedSize }: ZippedFile): number => Math.max(size, packedSize);
  if (sizeOf(data) > MAX_DATA_BYTES) throw tooLarge('its records', MAX_DATA_BYTES);
  if (photos.some((photo) => sizeOf(photo) > MAX_PHOTO_BYTES))
    throw tooLarge('a photo', MAX_PHOTO_BYTES);
  if (photos.reduce((total, photo) => total + sizeOf(photo), 0) > MAX_UNPACKED_BYTES) {
    throw tooLarge('its photos together', MAX_UNPACKED_BYTES);
  }
}

export const readWhole = (file: ZippedFile): Promise<Uint8Array<ArrayBuffer>> =>
  file.read().catch(() => {
    throw damaged(`${file.name} cannot be read.`);
  });

async function readJson(file: ZippedFile): Promise<unknown> {
  const bytes = await readWhole(file);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw damaged(`${DATA_FILE} is not valid JSON in UTF-8.`);
  }
}

/** Checks all of an export, photos included, and changes nothing. */
export async function openArchive(file: IncomingFile, job: Job): Promise<Archive> {
  const files = await listFiles(file);
  const data = findDataFile(files);
  const folder = data.name.slice(0, -DATA_FILE.length);
  const stored = files.filter(({ name }) => name.startsWith(`${folder}photos/`));
  refuseOversize(data, stored);

  const share = data.size / stored.reduce((total, photo) => total + photo.size / 10, data.size);
  const records = await checkRecords(await readJson(data), stretchOf(job, 0, share));
  const wanted = new Set(records.entries.map((entry) => entry.photoPath));
  const photos = new Map<string, ZippedFile>();
  for (const [index, photo] of stored.entries()) {
    const path = photo.name.slice(folder.length);
    if (!wanted.has(path)) continue;
    await checkpoint(stretchOf(job, share, 1), index / stored.length);
    await readWhole(photo);
    photos.set(path, photo);
  }
  return { ...records, photos };
}
