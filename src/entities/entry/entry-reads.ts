import { JSON_LIST, type Sql } from '@/shared/db';
import { foldForSearch, nameKey, tidyLine } from '@/shared/lib/text';
import type { Entry } from './entry';

const FIELDS = `id, name, outcome, space_id AS spaceId, photo_path AS photoPath, note,
  value_cents AS valueCents, logged_at AS loggedAt, created_at AS createdAt,
  updated_at AS updatedAt, focus_id AS focusId`;

export const readEntry = (sql: Sql, id: string): Promise<Entry | null> =>
  sql.one(`SELECT ${FIELDS} FROM entries WHERE id = ?`, id);

export const readLastSaved = (sql: Sql): Promise<Entry | null> =>
  sql.one(`SELECT ${FIELDS} FROM entries ORDER BY seq DESC LIMIT 1`);

/** Entries in the order they were saved, starting after the one with `afterId`. */
export const readEntriesAfter = (
  sql: Sql,
  afterId: string | null,
  limit: number,
): Promise<Entry[]> =>
  sql.all(
    `SELECT ${FIELDS} FROM entries
     WHERE seq > coalesce((SELECT seq FROM entries WHERE id = ?), 0) ORDER BY seq LIMIT ?`,
    afterId,
    limit,
  );

/** The photos that entries use: all of them, or those `among` the given paths. */
export async function readEntryPhotos(sql: Sql, among?: readonly string[]): Promise<string[]> {
  const rows = await sql.all<{ path: string }>(
    `SELECT DISTINCT photo_path AS path FROM entries
     WHERE photo_path IS NOT NULL ${among ? `AND photo_path IN ${JSON_LIST}` : ''}`,
    ...(among ? [JSON.stringify(among)] : []),
  );
  return rows.map((row) => row.path);
}

export type Suggestion = Pick<Entry, 'name' | 'outcome' | 'spaceId'>;

// Bounded, so that a keystroke costs the same at any size.
const ENTRIES_SEARCHED = 5000;
const MOST_SUGGESTIONS = 5;

/** Past names with a word that starts as typed, latest first, each as it was last logged. */
export async function suggestNames(sql: Sql, typed: string): Promise<Suggestion[]> {
  const start = foldForSearch(tidyLine(typed));
  if (start === '') return [];
  // Scripts without spaces have no word starts to go by.
  const needle = start < '\u0e00' ? ` ${start}` : start;
  const matches = await sql.all<Suggestion>(
    `SELECT name, outcome, space_id AS spaceId FROM entries
     WHERE seq > (SELECT max(seq) FROM entries) - ? AND instr(search_text, ?)
       AND instr(' ' || substr(search_text, 1, instr(search_text, char(10))), ?)
     ORDER BY seq DESC LIMIT 100`,
    ENTRIES_SEARCHED,
    start,
    needle,
  );
  const latest = new Map<string, Suggestion>();
  for (const match of matches) {
    if (!latest.has(nameKey(match.name))) latest.set(nameKey(match.name), match);
  }
  return [...latest.values()].slice(0, MOST_SUGGESTIONS);
}

/** Those of the ids that are stored. */
export async function findEntryIds(sql: Sql, ids: readonly string[]): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM entries WHERE id IN ${JSON_LIST}`,
    JSON.stringify(ids),
  );
  return rows.map((row) => row.id);
}
