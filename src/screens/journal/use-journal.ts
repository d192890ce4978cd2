import {
  countEntries,
  readTallies,
  type EntryFilter,
  type JournalRow,
  type Tally,
} from '@/entities/entry';
import { readSpaces, type Space } from '@/entities/space';
import { useLiveLists, useLiveRead, type LiveLists, type Sql } from '@/shared/db';
import type { Day } from '@/shared/lib/calendar';
import {
  DAY_LIST,
  itemsByDay,
  itemsBySpace,
  planLists,
  sectionsOf,
  type JournalItem,
  type JournalQuery,
} from './journal-items';

export interface Journal extends LiveLists<JournalQuery, JournalRow> {
  /** Undefined until there is something to draw. */
  items: JournalItem[] | undefined;
  /** What the other filters let through, for the outcome chips' counts. */
  allTallies: Tally[] | undefined;
  tallies: Tally[] | undefined;
  spaces: Space[];
}

interface Overview {
  filter: EntryFilter;
  tallies: Tally[];
  spaces: Space[];
}

async function readOverview(sql: Sql, filter: EntryFilter): Promise<Overview> {
  return { filter, tallies: await readTallies(sql, filter), spaces: await readSpaces(sql) };
}

async function countDay(
  sql: Sql,
  filter: EntryFilter | null,
  day: Day | null,
): Promise<{ day: Day; count: number } | null> {
  if (!filter || !day) return null;
  return { day, count: await countEntries(sql, { ...filter, days: { from: day, to: day } }) };
}

export function useJournal(query: JournalQuery): Journal {
  const { outcomes } = query.filter;
  // Reads run in this order, so the first rows never wait for a count.
  const { shown, loadMore } = useLiveLists(planLists, query);
  const overview = useLiveRead(readOverview, { ...query.filter, outcomes: [] });

  const days = shown?.lists[DAY_LIST];
  const cutDay = (days && !days.complete && days.rows[days.rows.length - 1]?.day) || null;
  const cut = useLiveRead(countDay, cutDay ? (shown?.query.filter ?? null) : null, cutDay);

  const tallies = overview?.tallies.filter(
    (tally) => outcomes.length === 0 || outcomes.includes(tally.outcome),
  );
  const items = days
    ? itemsByDay(days, cut?.day === cutDay ? cut.count : undefined)
    : shown &&
      overview &&
      itemsBySpace(
        sectionsOf(overview.spaces, tallies ?? [], { ...overview.filter, outcomes }),
        shown.lists,
      );

  const spaces = overview?.spaces ?? [];
  return { shown, loadMore, items, tallies, allTallies: overview?.tallies, spaces };
}
