import { JSON_LIST, type ListSource, type PageRequest, type Sql } from '@/shared/db';
import type { Day, Timestamp } from '@/shared/lib/calendar';
import type { Entry } from './entry';
import { allOf, conditionsFor, type EntryFilter } from './entry-filter';

export interface JournalRow extends Pick<
  Entry,
  'id' | 'name' | 'outcome' | 'spaceId' | 'photoPath' | 'valueCents' | 'loggedAt'
> {
  spaceName: string | null;
  taskStatus: 'todo' | 'completed' | null;
  day: Day;
  loggedMs: number;
  createdMs: number;
  seq: number;
}

export function newestFirst(a: JournalRow, b: JournalRow): number {
  if (a.day !== b.day) return a.day < b.day ? 1 : -1;
  return b.loggedMs - a.loggedMs || b.createdMs - a.createdMs || b.seq - a.seq;
}

const NEWEST_FIRST = 'ORDER BY e.day DESC, e.logged_ms DESC, e.created_ms DESC, e.seq DESC';

export const journalSource = (filter: EntryFilter): ListSource<JournalRow> => ({
  key: JSON.stringify(filter),
  read: (sql, page) => readJournal(sql, filter, page),
  compare: newestFirst,
  idOf: (row) => row.id,
});

export interface FullRow extends JournalRow {
  note: string;
  nextStep: string | null;
  completedAt: Timestamp | null;
}

/** Journal rows with the fields that the list leaves out. */
export const readJournalInFull = (
  sql: Sql,
  filter: EntryFilter,
  page: PageRequest<JournalRow>,
): Promise<FullRow[]> =>
  readJournal(
    sql,
    filter,
    page,
    ', e.note, t.next_step AS nextStep, t.completed_at AS completedAt',
  );

function readJournal<Row = JournalRow>(
  sql: Sql,
  filter: EntryFilter,
  page: PageRequest<JournalRow>,
  moreFields = '',
): Promise<Row[]> {
  const { after, onlyIds, limit } = page;
  // The key below is the tighter bound, and SQLite would start from the range's end in its place.
  const days = filter.days && after ? null : filter.days;
  const conditions = conditionsFor({ ...filter, days });
  if (after) {
    if (filter.days) conditions.push(['e.day >= ?', filter.days.from]);
    const key = '(e.day, e.logged_ms, e.created_ms, e.seq) < (?, ?, ?, ?)';
    conditions.push([key, after.day, after.loggedMs, after.createdMs, after.seq]);
  }
  if (onlyIds) {
    const named = `e.seq IN (SELECT seq FROM entries WHERE id IN ${JSON_LIST})`;
    conditions.push([named, JSON.stringify(onlyIds)]);
  }
  const [where, ...values] = allOf(conditions);
  return sql.all(
    `SELECT e.id, e.name, e.outcome, e.space_id AS spaceId, e.photo_path AS photoPath,
       e.value_cents AS valueCents, e.logged_at AS loggedAt, e.day, e.logged_ms AS loggedMs,
       e.created_ms AS createdMs, e.seq, t.status AS taskStatus,
       (SELECT name FROM spaces WHERE id = e.space_id) AS spaceName ${moreFields}
     FROM entries e ${onlyIds ? 'NOT INDEXED' : ''} LEFT JOIN tasks t ON t.entry_id = e.id
     WHERE ${where} ${NEWEST_FIRST} LIMIT ?`,
    ...values,
    limit,
  );
}

export type EntryMark = Pick<JournalRow, 'id' | 'day' | 'spaceId'>;

/** Everything that matches, loaded or not, with just enough to select it. */
export async function readEntryMarks(sql: Sql, filter: EntryFilter): Promise<EntryMark[]> {
  const [where, ...values] = allOf(conditionsFor(filter));
  // One text crosses from SQLite several times faster than thousands of rows.
  const result = await sql.one<{ marks: string }>(
    `SELECT json_group_array(json_array(id, day, space_id)) AS marks FROM entries e WHERE ${where}`,
    ...values,
  );
  const marks = JSON.parse(result?.marks ?? '[]') as [string, Day, string | null][];
  return marks.map(([id, day, spaceId]) => ({ id, day, spaceId }));
}
