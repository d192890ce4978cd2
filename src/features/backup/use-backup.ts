import type { ReactElement } from 'react';
import type { EntryFilter } from '@/entities/entry';
import { saveSettings } from '@/entities/settings';
import { Cancelled } from '@/shared/lib/job';
import { counted } from '@/shared/lib/number-words';
import { explain } from '@/shared/lib/refusal';
import type { IncomingFile } from '@/shared/platform/transfer.types';
import { ask, tell, toast, toastProblem, useJobDialog, type RunJob } from '@/shared/ui';
import { TooManyPhotos } from './export-format';
import { exporting, restoring, transfer } from './on-demand';
import type { RestorePlan } from './restore-plan';

const CANCELLABLE = { cancellable: true };
const NO_ROOM = 'Your device may be out of space.';

const missingNote = (count: number): string => `${counted(count, 'photo')} missing`;

function reportExportFailure(error: unknown): void {
  if (error instanceof Cancelled) toast('Export cancelled');
  else toastProblem(explain(error, `The export could not be made. ${NO_ROOM}`));
}

async function exportEverything(runJob: RunJob, withPhotos: boolean): Promise<void> {
  try {
    const now = new Date();
    const { handOver, missingPhotos } = await runJob(
      'Exporting',
      (job) => exporting().exportArchive({ now, withPhotos }, job),
      CANCELLABLE,
    );
    await handOver();
    // The share sheet does not tell whether the file went anywhere, so this never says "saved".
    if (missingPhotos === 0) toast('Export made');
    else toastProblem(`Export made, with ${missingNote(missingPhotos)}`);
    await saveSettings({ lastExportAt: now.toISOString() }).catch(() => undefined);
  } catch (error) {
    if (!(error instanceof TooManyPhotos)) return reportExportFailure(error);
    const message = `${error.message} You can export the records without their photos.`;
    if (
      await ask({ title: 'Too much for one export', message, confirm: 'Export without photos' })
    ) {
      await exportEverything(runJob, false);
    }
  }
}

function describe(plan: RestorePlan): string {
  const added = [
    counted(plan.entries.length, 'entry', 'entries'),
    counted(plan.photos.size, 'photo'),
    counted(plan.tasks.length, 'follow-through'),
    counted(plan.spaces.length, 'space'),
    counted(plan.focuses.length, 'focus', 'focuses'),
  ];
  return [
    `This adds ${added.join(', ')}.`,
    plan.missingPhotos > 0 && `${missingNote(plan.missingPhotos)} from the export.`,
    plan.entriesAlreadyHere > 0 &&
      `Already here: ${counted(plan.entriesAlreadyHere, 'entry', 'entries')}.`,
    'Nothing on this device is deleted or replaced.',
  ]
    .filter(Boolean)
    .join('\n');
}

async function restoreFrom(file: IncomingFile, runJob: RunJob): Promise<void> {
  const plan = await runJob(
    'Checking the export',
    (job) => restoring().prepareRestore(file, new Date(), job),
    CANCELLABLE,
  );
  if (!(await ask({ title: 'Restore this export?', message: describe(plan), confirm: 'Restore' })))
    return;
  await runJob('Restoring', (job) => restoring().applyRestore(plan, job), CANCELLABLE);
  const missing = plan.missingPhotos > 0 ? `, ${missingNote(plan.missingPhotos)}` : '';
  toast(`Restored ${counted(plan.entries.length, 'entry', 'entries')}${missing}`);
}

async function restore(runJob: RunJob): Promise<void> {
  try {
    const file = await transfer().pickZipFile();
    if (file) await restoreFrom(file, runJob).finally(() => file.close());
  } catch (error) {
    if (error instanceof Cancelled) return toast('Restore cancelled. Nothing was changed.');
    await tell(
      'Nothing was restored',
      explain(error, `The export could not be copied in. ${NO_ROOM}`),
    );
  }
}

interface Backup {
  exportAll: () => void;
  restoreAll: () => void;
  exportCsv: (filter: EntryFilter) => void;
  /** Render this: it shows the progress. */
  dialog: ReactElement | null;
}

export function useBackup(): Backup {
  const [runJob, dialog] = useJobDialog();
  return {
    dialog,
    exportAll: () => void exportEverything(runJob, true),
    restoreAll: () => void restore(runJob),
    exportCsv: (filter) =>
      void runJob('Exporting', (job) => exporting().exportCsv(filter, new Date(), job), CANCELLABLE)
        .then((handOver) => handOver())
        .catch(reportExportFailure),
  };
}
