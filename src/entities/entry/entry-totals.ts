import type { Sql } from '@/shared/db';
import { shiftDay, type Day, type DayRange } from '@/shared/lib/calendar';
import { searchWords } from '@/shared/lib/text';
import { allOf, conditionsFor, type EntryFilter } from './entry-filter';
import type { Outcome } from './outcome';

export interface Totals {
  items: number;
  cents: number;
  /** How many of the items have a value. */
  valued: number;
}

/** The totals of one outcome in one space. */
export interface Tally extends Totals {
  spaceId: string | null;
  outcome: Outcome;
  lastDay: Day;
}

export const sumOf = (tallies: readonly Totals[]): Totals =>
  tallies.reduce(
    (sum, { items, cents, valued }) => ({
      items: sum.items + items,
      cents: sum.cents + cents,
      valued: sum.valued + valued,
    }),
    { items: 0, cents: 0, valued: 0 },
  );

export const sumFor = (tallies: readonly Tally[], outcome: Outcome): Totals =>
  sumOf(tallies.filter((tally) => tally.outcome === outcome));

export function groupBySpace(tallies: readonly Tally[]): Map<string | null, Tally[]> {
  const groups = new Map<string | null, Tally[]>();
  for (const tally of tallies)
    groups.set(tally.spaceId, [...(groups.get(tally.spaceId) ?? []), tally]);
  return groups;
}

export function readTallies(sql: Sql, filter: EntryFilter): Promise<Tally[]> {
  const [where, ...values] = allOf(conditionsFor(filter));
  if (filter.days || searchWords(filter.search).length > 0) {
    // With a range, the plus stops SQLite from walking every space to save itself a sort.
    return sql.all(
      `SELECT space_id AS spaceId, outcome, count(*) AS items, coalesce(sum(value_cents), 0) AS cents,
         count(value_cents) AS valued, max(day) AS lastDay
       FROM entries e WHERE ${where} GROUP BY +space_id, outcome`,
      ...values,
    );
  }
  return sql.all(
    `SELECT space_id AS spaceId, outcome, items, cents, valued,
       (SELECT day FROM entries WHERE space_id IS e.space_id AND outcome = e.outcome
        ORDER BY day DESC LIMIT 1) AS lastDay
     FROM (SELECT nullif(space_id, '') AS space_id, outcome, items, cents, valued FROM space_tallies) e
     WHERE ${where}`,
    ...values,
  );
}

export async function countEntries(sql: Sql, filter: EntryFilter): Promise<number> {
  const [where, ...values] = allOf(conditionsFor(filter));
  const row = await sql.one<{ n: number }>(
    `SELECT count(*) n FROM entries e WHERE ${where}`,
    ...values,
  );
  return row?.n ?? 0;
}

/** All entries in the range, or of all time. */
export async function countLogged(sql: Sql, days?: DayRange): Promise<number> {
  const row = await (days
    ? sql.one<{ n: number | null }>(
        'SELECT sum(items) n FROM day_tallies WHERE day BETWEEN ? AND ?',
        days.from,
        days.to,
      )
    : sql.one<{ n: number | null }>('SELECT sum(items) n FROM space_tallies'));
  return row?.n ?? 0;
}

/** Consecutive days with an entry, ending today or, while today has none, yesterday. */
export async function readStreak(sql: Sql, today: Day): Promise<number> {
  const row = await sql.one<{ days: number }>(
    `WITH RECURSIVE streak (day) AS (
       SELECT max(day) FROM day_tallies WHERE day BETWEEN ? AND ?
       UNION ALL
       SELECT earlier.day FROM streak
       JOIN day_tallies earlier ON earlier.day = date(streak.day, '-1 day')
     ) SELECT count(day) AS days FROM streak`,
    shiftDay(today, -1),
    today,
  );
  return row?.days ?? 0;
}

export async function readYears(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ year: string }>(
    'SELECT DISTINCT substr(day, 1, 4) AS year FROM day_tallies ORDER BY year DESC',
  );
  return rows.map((row) => row.year);
}
