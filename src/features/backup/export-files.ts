import { EVERY_ENTRY, readEntryPhotos, type EntryFilter } from '@/entities/entry';
import { read } from '@/shared/db';
import { localDay } from '@/shared/lib/calendar';
import { checkpoint, stretchOf, type Job } from '@/shared/lib/job';
import { Refusal } from '@/shared/lib/refusal';
import { photoSize, readPhoto } from '@/shared/platform/photo-files';
import { createOutgoingFile } from '@/shared/platform/transfer';
import type { FileKind, OutgoingFile } from '@/shared/platform/transfer.types';
import {
  MAX_ZIP_BYTES,
  MAX_ZIP_FILES,
  writeZip,
  zipSize,
  type ZipSource,
} from '@/shared/zip/zip-writer';
import { dataJson } from './data-json';
import { entriesCsv } from './entries-csv';
import { CSV_FILE, DATA_FILE, MAX_DATA_BYTES, MEGABYTE, TooManyPhotos } from './export-format';

const ZIP: FileKind = { mimeType: 'application/zip', uti: 'public.zip-archive' };
const CSV: FileKind = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' };

type HandOver = () => Promise<void>;
type SizedSource = ZipSource & { size: number };

async function produce(
  name: string,
  kind: FileKind,
  fill: (file: OutgoingFile) => Promise<void>,
): Promise<HandOver> {
  const file = createOutgoingFile(name, kind);
  try {
    await fill(file);
    return await file.finish();
  } catch (error) {
    file.abandon();
    throw error;
  }
}

const inMemory = (name: string, chunks: Uint8Array[]): SizedSource => ({
  name,
  size: chunks.reduce((size, chunk) => size + chunk.length, 0),
  load: async () => chunks.splice(0),
});

function refuseOversize(files: SizedSource[], fileCount = files.length): void {
  if (fileCount > MAX_ZIP_FILES) throw new TooManyPhotos('A ZIP file holds at most 65,535 files.');
  if (zipSize(files) > MAX_ZIP_BYTES) throw new TooManyPhotos('A ZIP file holds at most 4 GB.');
}

async function findPhotos(paths: string[], job: Job): Promise<SizedSource[]> {
  refuseOversize([], paths.length + 2);
  const photos: SizedSource[] = [];
  for (const [index, name] of paths.entries()) {
    await checkpoint(job, index / paths.length);
    const size = await photoSize(name);
    if (size !== null) photos.push({ name, size, load: async () => [await readPhoto(name)] });
  }
  refuseOversize(photos);
  return photos;
}

export interface Exported {
  handOver: HandOver;
  missingPhotos: number;
}

export async function exportArchive(
  options: { now: Date; withPhotos: boolean },
  job: Job,
): Promise<Exported> {
  // One turn in the queue, so nothing is written between the reads.
  const { files, missingPhotos, recordsShare } = await read(async (sql) => {
    const paths = options.withPhotos ? await readEntryPhotos(sql) : [];
    const share = paths.length > 100 ? 0.2 : 0.9;
    const photos = await findPhotos(paths, stretchOf(job, 0, share * 0.1));
    const data = inMemory(
      DATA_FILE,
      await dataJson(sql, options, stretchOf(job, share * 0.1, share * 0.6)),
    );
    if (data.size > MAX_DATA_BYTES) {
      throw new Refusal(
        `The records exceed the ${MAX_DATA_BYTES / MEGABYTE} MB that Restore can read.`,
      );
    }
    const csv = inMemory(
      CSV_FILE,
      await entriesCsv(sql, EVERY_ENTRY, stretchOf(job, share * 0.6, share)),
    );
    return {
      files: [data, csv, ...photos],
      missingPhotos: paths.length - photos.length,
      recordsShare: share,
    };
  });
  refuseOversize(files);

  const writing = stretchOf(job, recordsShare, 1);
  const total = zipSize(files);
  let written = 0;
  const handOver = await produce(`decluttering-${localDay(options.now)}.zip`, ZIP, (file) =>
    writeZip(files, async (bytes) => {
      await checkpoint(writing, (written += bytes.length) / total);
      await file.write(bytes);
    }),
  );
  return { handOver, missingPhotos };
}

export async function exportCsv(filter: EntryFilter, now: Date, job: Job): Promise<HandOver> {
  const chunks = await read((sql) => entriesCsv(sql, filter, job));
  return produce(`decluttering-${localDay(now)}.csv`, CSV, async (file) => {
    for (const chunk of chunks) await file.write(chunk);
  });
}
