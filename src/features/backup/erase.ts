import { removeAllDrafts } from '@/entities/draft';
import { removeAllEntries } from '@/entities/entry';
import { resetSettings } from '@/entities/settings';
import { removeAllSpaces } from '@/entities/space';
import { scrubDatabase, write } from '@/shared/db';
import { Refusal } from '@/shared/lib/refusal';
import { clearPhotoCaches } from '@/shared/platform/photo-encoder';
import { deleteAllPhotos } from '@/shared/platform/photo-files';
import { reminderScheduler } from '@/shared/platform/reminders';
import { transfer } from './on-demand';

export async function eraseEverything(): Promise<void> {
  await write(async (tx) => {
    await removeAllDrafts(tx);
    await removeAllEntries(tx);
    await removeAllSpaces(tx);
    await resetSettings(tx);
  });

  // Each runs whatever became of the others. The files go first, to make room for the rewrite.
  const cleanUps = [
    deleteAllPhotos,
    clearPhotoCaches,
    () => transfer().clearTransfers(),
    () => reminderScheduler?.cancel(),
    scrubDatabase,
  ];
  let unfinished = false;
  for (const cleanUp of cleanUps) {
    try {
      await cleanUp();
    } catch {
      unfinished = true;
    }
  }
  if (unfinished)
    throw new Refusal('The records are erased, but some traces remain. Erase once more.');
}
