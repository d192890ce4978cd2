import {
  countLogged,
  EVERY_ENTRY,
  groupBySpace,
  readTallies,
  sumOf,
  type Tally,
} from '@/entities/entry';
import { readSpaces, spaceLabel } from '@/entities/space';
import type { Sql } from '@/shared/db';
import { monthSoFar, weekSoFar, type Day, type WeekStart } from '@/shared/lib/calendar';

export interface ProgressFigures {
  week: number;
  month: number;
  tallies: Tally[];
  /** Spaces with entries, busiest first. */
  touched: { id: string; name: string; items: number }[];
}

export async function readProgress(
  sql: Sql,
  today: Day,
  weekStart: WeekStart,
): Promise<ProgressFigures> {
  const tallies = await readTallies(sql, EVERY_ENTRY);
  const bySpace = groupBySpace(tallies);
  const touched = (await readSpaces(sql))
    .map((space) => ({
      id: space.id,
      name: spaceLabel(space),
      items: sumOf(bySpace.get(space.id) ?? []).items,
    }))
    .filter((space) => space.items > 0)
    .sort((a, b) => b.items - a.items);
  return {
    week: await countLogged(sql, weekSoFar(today, weekStart)),
    month: await countLogged(sql, monthSoFar(today)),
    tallies,
    touched,
  };
}
