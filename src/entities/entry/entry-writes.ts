import { insertRows, JSON_LIST, type SqlValue, type Transaction } from '@/shared/db';
import { writtenDay } from '@/shared/lib/calendar';
import { foldForSearch } from '@/shared/lib/text';
import type { Entry } from './entry';

const toRow = (entry: Entry): Record<string, SqlValue> => ({
  id: entry.id,
  name: entry.name,
  outcome: entry.outcome,
  space_id: entry.spaceId,
  photo_path: entry.photoPath,
  note: entry.note,
  value_cents: entry.valueCents,
  logged_at: entry.loggedAt,
  created_at: entry.createdAt,
  updated_at: entry.updatedAt,
  focus_id: entry.focusId,
  day: writtenDay(entry.loggedAt),
  logged_ms: Date.parse(entry.loggedAt),
  created_ms: Date.parse(entry.createdAt),
  search_text: foldForSearch(`${entry.name}\n${entry.note}`),
});

export async function insertEntries(tx: Transaction, entries: readonly Entry[]): Promise<void> {
  await insertRows(tx, 'entries', entries, toRow);
  tx.touch(entries.map((entry) => entry.id));
}

export async function updateEntry(tx: Transaction, entry: Entry): Promise<void> {
  const { id: _, ...row } = toRow(entry);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await tx.run(
    `UPDATE entries SET ${assignments.join()} WHERE id = ?`,
    ...Object.values(row),
    entry.id,
  );
  tx.touch([entry.id]);
}

/** Their tasks and drafts go with them. Resolves to the photos that they had. */
export async function removeEntries(tx: Transaction, ids: readonly string[]): Promise<string[]> {
  const rows = await tx.all<{ path: string | null }>(
    `DELETE FROM entries WHERE id IN ${JSON_LIST} RETURNING photo_path AS path`,
    JSON.stringify(ids),
  );
  tx.touch(ids);
  return rows.flatMap((row) => row.path ?? []);
}

export async function removeAllEntries(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM entries');
  tx.touch('everything');
}

export type Placement = Pick<Entry, 'id' | 'spaceId' | 'updatedAt'>;

/** Puts each entry in its space. Resolves to where they were, which is how to undo it. */
export async function placeEntries(tx: Transaction, placements: Placement[]): Promise<Placement[]> {
  const ids = placements.map(({ id }) => id);
  const before = await tx.all<Placement>(
    `SELECT id, space_id AS spaceId, updated_at AS updatedAt FROM entries WHERE id IN ${JSON_LIST}`,
    JSON.stringify(ids),
  );
  await tx.run(
    `UPDATE entries SET space_id = list.value ->> 'spaceId', updated_at = list.value ->> 'updatedAt'
     FROM json_each(?) AS list WHERE entries.id = list.value ->> 'id'`,
    JSON.stringify(placements),
  );
  tx.touch(ids);
  return before;
}
