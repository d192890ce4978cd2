import type { Entry } from '@/entities/entry';
import { useSettings } from '@/entities/settings';
import { deleteEntries } from '@/features/entry-actions';
import { endReveal, revealInJournal } from '@/features/journal-filter';
import { counted } from '@/shared/lib/number-words';
import { playHaptic } from '@/shared/platform/haptics';
import { attempt, toast } from '@/shared/ui';
import type { LogSession } from './log-session';
import type { LogValues } from './log-values';
import { useLeaving } from './use-leaving';

const NOT_SAVED = 'The item could not be saved. Everything you entered is still here.';

/** Returns what Save and "Save & next" do. */
export function useSaving(
  session: LogSession,
  showProblems: (fields: (keyof LogValues)[]) => void,
): (another: boolean) => void {
  const { weekStart } = useSettings();
  const leave = useLeaving(session);

  const confirmationFor = async ({ id, name }: Entry): Promise<() => void> => {
    if (session.opening.edited) return () => toast(`Saved “${name}”`);
    // The entry is saved whether or not this read works.
    const visible = await revealInJournal(id, weekStart).catch(() => true);
    const undo = async (): Promise<void> => {
      await deleteEntries([id]);
      endReveal();
      session.countUndo();
      toast(`Removed “${name}”`);
    };
    const message = visible ? `Saved “${name}”` : `Saved, but hidden by Journal filters: “${name}”`;
    return () => toast(message, undo);
  };

  return (another) => {
    if (another) session.form.setFocus('name');
    void attempt(async () => {
      const result = await session.save({ another });
      if (result.kind === 'invalid') showProblems(result.fields);
      if (result.kind === 'nothing new') {
        leave(() => toast(`${counted(session.state.getState().logged, 'item')} logged`));
      }
      if (result.kind !== 'saved') return;
      playHaptic('success');
      const confirm = await confirmationFor(result.entry);
      if (another) confirm();
      else leave(confirm);
    }, NOT_SAVED);
  };
}
