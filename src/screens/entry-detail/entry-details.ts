import { readEntry, type Entry } from '@/entities/entry';
import { readFocus, type FocusSummary } from '@/entities/focus';
import { readSpaces, type Space } from '@/entities/space';
import { readTaskOf, type Task } from '@/entities/task';
import type { Sql } from '@/shared/db';

export interface EntryDetails {
  entry: Entry;
  space: Space | undefined;
  task: Task | null;
  focus: FocusSummary | null;
}

export async function readEntryDetails(sql: Sql, id: string): Promise<EntryDetails | null> {
  const entry = await readEntry(sql, id);
  return (
    entry && {
      entry,
      space: (await readSpaces(sql)).find((space) => space.id === entry.spaceId),
      task: await readTaskOf(sql, id),
      focus: entry.focusId === null ? null : await readFocus(sql, entry.focusId),
    }
  );
}
