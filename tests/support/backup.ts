import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { exportArchive } from '@/features/backup/export-files';
import { applyRestore, prepareRestore } from '@/features/backup/restore';
import { pickZipFile } from '@/shared/platform/transfer';
import { device } from '../phone/device';
import { transfers } from '../phone/transfers';
import { quietJob, stored } from './records';

export async function exportBytes() {
  const { handOver } = await exportArchive({ now: new Date(), withPhotos: true }, quietJob());
  await handOver();
  return readFileSync(fileURLToPath(transfers.shared.uri));
}

export async function restoreBytes(bytes, job = quietJob(), now = new Date()) {
  transfers.toPick = bytes;
  const file = await pickZipFile();
  try {
    const plan = await prepareRestore(file, now, quietJob());
    await applyRestore(plan, job);
    return plan;
  } finally {
    file.close();
  }
}

/** Every record and the bytes of every photo. */
export async function everything() {
  const photos = device
    .photos()
    .map((path) => [path, readFileSync(device.path('Documents', path), 'base64')]);
  return { ...(await stored()), photos: Object.fromEntries(photos) };
}
