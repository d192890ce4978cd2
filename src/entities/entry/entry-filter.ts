import { JSON_LIST, type SqlValue } from '@/shared/db';
import type { DayRange } from '@/shared/lib/calendar';
import { searchWords } from '@/shared/lib/text';
import type { Outcome } from './outcome';

/** Each part narrows the result; an empty one lets everything through. */
export interface EntryFilter {
  outcomes: readonly Outcome[];
  /** Null stands for "No space". */
  spaceIds: readonly (string | null)[];
  days: DayRange | null;
  search: string;
}

export const EVERY_ENTRY: EntryFilter = { outcomes: [], spaceIds: [], days: null, search: '' };

export type Condition = [sql: string, ...values: SqlValue[]];

export const allOf = (conditions: Condition[]): Condition => [
  conditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
  ...conditions.flatMap(([, ...values]) => values),
];

/** Conditions on `e`, which is the entries table or, without days and search, its tallies. */
export function conditionsFor({ outcomes, spaceIds, days, search }: EntryFilter): Condition[] {
  const conditions: Condition[] = [];
  if (outcomes.length > 0) conditions.push([`e.outcome IN ${JSON_LIST}`, JSON.stringify(outcomes)]);
  if (spaceIds.length === 1) conditions.push(['e.space_id IS ?', spaceIds[0] ?? null]);
  if (spaceIds.length > 1) {
    // The expression keeps SQLite on the time index, which is already in order.
    const keys = JSON.stringify(spaceIds.map((id) => id ?? ''));
    conditions.push([`coalesce(e.space_id, '') IN ${JSON_LIST}`, keys]);
  }
  if (days) conditions.push(['e.day BETWEEN ? AND ?', days.from, days.to]);
  for (const word of searchWords(search)) {
    const inSpace = 'e.space_id IN (SELECT id FROM spaces WHERE instr(search_text, ?))';
    conditions.push([`(instr(e.search_text, ?) OR ${inSpace})`, word, word]);
  }
  return conditions;
}

export const narrows = ({ outcomes, spaceIds, days, search }: EntryFilter): boolean =>
  outcomes.length > 0 || spaceIds.length > 0 || days !== null || search !== '';
