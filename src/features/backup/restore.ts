import { insertEntries } from '@/entities/entry';
import { insertFocuses } from '@/entities/focus';
import { updateSettings } from '@/entities/settings';
import { insertSpaces } from '@/entities/space';
import { insertTasks } from '@/entities/task';
import { BATCH_SIZE, read, write, type Transaction } from '@/shared/db';
import { checkpoint, stretchOf, type Job } from '@/shared/lib/job';
import { deletePhotos } from '@/shared/platform/photo-files';
import { storePhoto } from '@/shared/platform/photo-store';
import type { IncomingFile } from '@/shared/platform/transfer.types';
import { openArchive, readWhole } from './open-archive';
import { planRestore, type RestorePlan } from './restore-plan';

/** Checks the file and works out what it would add. The file stays open for `applyRestore`. */
export async function prepareRestore(
  file: IncomingFile,
  now: Date,
  job: Job,
): Promise<RestorePlan> {
  const archive = await openArchive(file, job);
  return read((sql) => planRestore(sql, archive, now));
}

async function insertInSteps<T>(
  tx: Transaction,
  records: T[],
  insert: (tx: Transaction, batch: T[]) => Promise<void>,
  job: Job,
): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    await checkpoint(job, start / records.length);
    await insert(tx, records.slice(start, start + BATCH_SIZE));
  }
}

/** All or nothing: photos first, then every record in one transaction. */
export async function applyRestore(plan: RestorePlan, job: Job): Promise<void> {
  // A photo takes about as long as a hundred records.
  const photoShare = plan.photos.size / (plan.photos.size + plan.entries.length / 100 + 1);
  const records = stretchOf(job, photoShare, 1);
  const written: string[] = [];
  try {
    for (const [path, photo] of plan.photos) {
      await checkpoint(job, (photoShare * written.length) / plan.photos.size);
      written.push(path);
      await storePhoto(path, await readWhole(photo));
    }
    await write(async (tx) => {
      if (plan.settings) await updateSettings(tx, plan.settings);
      await insertSpaces(tx, plan.spaces);
      await insertFocuses(tx, plan.focuses);
      await insertInSteps(tx, plan.entries, insertEntries, stretchOf(records, 0, 0.85));
      await insertInSteps(tx, plan.tasks, insertTasks, stretchOf(records, 0.85, 1));
      await checkpoint(job, 1);
    });
  } catch (error) {
    await deletePhotos(written);
    throw error;
  }
}
