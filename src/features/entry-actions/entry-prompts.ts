import type { Entry } from '@/entities/entry';
import { playHaptic } from '@/shared/platform/haptics';
import { ask, attempt, toast } from '@/shared/ui';
import { completeTasks, deleteEntries, reopenTasks } from './change-entries';

type Named = Pick<Entry, 'id' | 'name'>;

/** Resolves to whether the entry was deleted. */
export async function confirmAndDelete({ id, name }: Named): Promise<boolean> {
  const confirmed = await ask({
    title: `Delete “${name}”?`,
    message: 'Its photo and follow-through go with it. This cannot be undone.',
    confirm: 'Delete',
    destructive: true,
  });
  return (
    confirmed &&
    attempt(async () => {
      await deleteEntries([id]);
      toast(`Deleted “${name}”`);
    }, 'The entry could not be deleted.')
  );
}

export const completeWithUndo = ({ id, name }: Named): Promise<boolean> =>
  attempt(async () => {
    const { changed, undo } = await completeTasks([id], new Date());
    if (changed === 0) return;
    playHaptic('success');
    toast(`Completed “${name}”`, undo);
  });

export const reopenAndTell = ({ id, name }: Named): Promise<boolean> =>
  attempt(async () => {
    await reopenTasks([id]);
    toast(`“${name}” is back in To do`);
  });
