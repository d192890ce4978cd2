import type { Space } from '@/entities/space';
import { chooseInJournal, useJournalState } from '@/features/journal-filter';
import { archiveSpace, deleteSpace, readSpaceUse } from '@/features/space-actions';
import { read } from '@/shared/db';
import { counted } from '@/shared/lib/number-words';
import { ask, tell, toast } from '@/shared/ui';

const ENDS_FOCUS = 'Archiving it ends the focus on it.';

async function archive(space: Space): Promise<void> {
  await archiveSpace(space, new Date());
  toast(`Archived “${space.name}”`);
}

export async function offerArchive(space: Space): Promise<void> {
  const { inFocus } = await read((sql) => readSpaceUse(sql, space.id));
  const question = { title: `Archive “${space.name}”?`, message: ENDS_FOCUS, confirm: 'Archive' };
  if (!inFocus || (await ask(question))) await archive(space);
}

export async function offerDelete(space: Space): Promise<void> {
  const { entries, focuses, inFocus } = await read((sql) => readSpaceUse(sql, space.id));
  if (entries > 0) {
    const title = `“${space.name}” cannot be deleted`;
    const used = `It is used by ${counted(entries, 'entry', 'entries')}.`;
    if (space.archived) return void (await tell(title, `${used} It stays archived.`));
    const message = `${used} Archive it to keep its history and stop offering it for new entries.${inFocus ? ` ${ENDS_FOCUS}` : ''}`;
    if (await ask({ title, message, confirm: 'Archive' })) await archive(space);
    return;
  }

  const alsoFocuses =
    focuses > 0 ? ` This also deletes its ${counted(focuses, 'focus', 'focuses')}.` : '';
  const message = `No entry uses it.${alsoFocuses}`;
  if (
    !(await ask({
      title: `Delete “${space.name}”?`,
      message,
      confirm: 'Delete',
      destructive: true,
    }))
  )
    return;
  await deleteSpace(space.id);
  const { spaceIds } = useJournalState.getState().choices;
  chooseInJournal({ spaceIds: spaceIds.filter((id) => id !== space.id) });
  toast(`Deleted “${space.name}”`);
}
