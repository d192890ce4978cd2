import { insertRows, type Sql, type Transaction } from '@/shared/db';
import { checked } from '@/shared/lib/field-rules';
import { newId } from '@/shared/lib/new-id';
import { formatCount } from '@/shared/lib/number-words';
import { Refusal } from '@/shared/lib/refusal';
import { foldForSearch, nameKey } from '@/shared/lib/text';
import { MAX_SPACES, spaceNameRule, type Space } from './space';

async function selectSpaces(sql: Sql, rest: string, ...values: string[]): Promise<Space[]> {
  const rows = await sql.all<Omit<Space, 'archived'> & { archived: number }>(
    `SELECT id, name, sort_order AS sortOrder, archived, created_at AS createdAt FROM spaces ${rest}`,
    ...values,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** In the user's order, archived ones last. */
export const readSpaces = (sql: Sql): Promise<Space[]> =>
  selectSpaces(sql, 'ORDER BY archived, sort_order, rowid');

/** The spaces that a picker offers, most recently used first. */
export const readSpacesByUse = (sql: Sql): Promise<Space[]> =>
  selectSpaces(
    sql,
    `WHERE archived = 0 ORDER BY coalesce(
       (SELECT max(last_used_ms) FROM space_tallies WHERE space_id = spaces.id),
       unixepoch(created_at, 'subsec') * 1000) DESC, sort_order`,
  );

export const findSpaceNamed = async (sql: Sql, name: string): Promise<Space | undefined> =>
  (await selectSpaces(sql, 'WHERE archived = 0 AND name_key = ?', nameKey(name)))[0];

export const insertSpaces = (tx: Transaction, spaces: readonly Space[]): Promise<void> =>
  insertRows(tx, 'spaces', spaces, (space) => ({
    id: space.id,
    name: space.name,
    sort_order: space.sortOrder,
    archived: Number(space.archived),
    created_at: space.createdAt,
    name_key: nameKey(space.name),
    search_text: foldForSearch(space.name),
  }));

/** The space with this name, which is added if there is none. */
export async function ensureSpace(tx: Transaction, typedName: string, now: Date): Promise<Space> {
  const name = checked(spaceNameRule, typedName);
  const existing = await findSpaceNamed(tx, name);
  if (existing) return existing;

  const { total = 0, sortOrder = 0 } =
    (await tx.one<{ total: number; sortOrder: number }>(
      'SELECT count(*) AS total, coalesce(max(sort_order) + 1, 0) AS sortOrder FROM spaces',
    )) ?? {};
  if (total >= MAX_SPACES) {
    throw new Refusal(`There can be up to ${formatCount(MAX_SPACES)} spaces. Delete one first.`);
  }
  const space = { id: newId(), name, sortOrder, archived: false, createdAt: now.toISOString() };
  await insertSpaces(tx, [space]);
  return space;
}

export class NameTaken extends Refusal {}

/** Renames, archives or un-archives. A name must be free among the spaces that are not archived. */
export async function updateSpace(
  tx: Transaction,
  { id, name: typedName, archived }: Pick<Space, 'id' | 'name' | 'archived'>,
): Promise<void> {
  const name = checked(spaceNameRule, typedName);
  const rival = archived ? undefined : await findSpaceNamed(tx, name);
  if (rival && rival.id !== id)
    throw new NameTaken(`A space called “${rival.name}” already exists.`);
  await tx.run(
    'UPDATE spaces SET name = ?, name_key = ?, search_text = ?, archived = ? WHERE id = ?',
    name,
    nameKey(name),
    foldForSearch(name),
    Number(archived),
    id,
  );
  tx.touch('everything');
}

/** Swaps a space with the one above (-1) or below (1) it. */
export async function nudgeSpace(tx: Transaction, id: string, step: -1 | 1): Promise<void> {
  const ids = (await readSpaces(tx)).filter((space) => !space.archived).map((space) => space.id);
  const from = ids.indexOf(id);
  if (from < 0 || ids[from + step] === undefined) return;
  ids.splice(from + step, 0, ...ids.splice(from, 1));
  await tx.run(
    'UPDATE spaces SET sort_order = list.key FROM json_each(?) AS list WHERE spaces.id = list.value',
    JSON.stringify(ids),
  );
}

/** The schema refuses while an entry uses it, and removes its focuses with it. */
export async function removeSpace(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM spaces WHERE id = ?', id);
}

export async function removeAllSpaces(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM spaces');
}
