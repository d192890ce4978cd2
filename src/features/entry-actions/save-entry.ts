import { removeDraft } from '@/entities/draft';
import {
  entrySchema,
  insertEntries,
  passesOn,
  readEntry,
  updateEntry,
  type Entry,
} from '@/entities/entry';
import { readActiveFocus } from '@/entities/focus';
import { ensureSpace } from '@/entities/space';
import { nextStepRule, setNextStep } from '@/entities/task';
import { write } from '@/shared/db';
import { checked } from '@/shared/lib/field-rules';
import { newId } from '@/shared/lib/new-id';
import { Refusal } from '@/shared/lib/refusal';
import { releasePhotos } from './photos';

export interface EntryInput extends Omit<Entry, 'id' | 'createdAt' | 'updatedAt' | 'focusId'> {
  /** A space to add, or find, in place of `spaceId`. */
  newSpaceName?: string;
  /** Null when the entry needs no follow-through. */
  nextStep: string | null;
}

/** Writes the entry and its task and drops its draft, all or nothing. */
export async function saveEntry(
  input: EntryInput,
  editedId: string | null,
  now: Date,
): Promise<Entry> {
  const { newSpaceName, nextStep, ...fields } = input;
  const { entry, before } = await write(async (tx) => {
    const before = editedId === null ? null : await readEntry(tx, editedId);
    if (editedId !== null && !before) throw new Refusal('This entry no longer exists.');

    const entry = checked(entrySchema, {
      ...fields,
      id: before?.id ?? newId(),
      spaceId: newSpaceName ? (await ensureSpace(tx, newSpaceName, now)).id : fields.spaceId,
      valueCents: passesOn(fields.outcome) ? fields.valueCents : null,
      createdAt: before?.createdAt ?? now.toISOString(),
      updatedAt: now.toISOString(),
      focusId: before ? before.focusId : ((await readActiveFocus(tx))?.id ?? null),
    });
    await (before ? updateEntry(tx, entry) : insertEntries(tx, [entry]));
    if (before || nextStep !== null) {
      await setNextStep(tx, entry.id, nextStep && checked(nextStepRule, nextStep), now);
    }
    await removeDraft(tx, editedId);
    return { entry, before };
  });
  if (before?.photoPath !== entry.photoPath) await releasePhotos([before?.photoPath]);
  return entry;
}
