import {
  groupBySpace,
  journalSource,
  narrows,
  type EntryFilter,
  type JournalRow,
  type Tally,
} from '@/entities/entry';
import type { JournalView } from '@/entities/settings';
import { NO_SPACE, type Space } from '@/entities/space';
import type { ListPlan, Loaded } from '@/shared/db';
import type { Day } from '@/shared/lib/calendar';

export const DAY_LIST = 'days';
/** Names a space's list and its group in a selection. */
export const spaceKey = (spaceId: string | null): string => spaceId ?? 'none';

export interface JournalQuery {
  view: JournalView;
  filter: EntryFilter;
  /** The sections that the user opened or closed. */
  toggles: { spaceId: string | null; open: boolean }[];
}

// A search opens the spaces of its latest hits, since the hits are what was asked for.
const HITS_OPENED = 8;

export const planLists: ListPlan<JournalQuery, JournalRow> = async (sql, query) => {
  const { view, filter, toggles } = query;
  if (view === 'day') return { [DAY_LIST]: journalSource(filter) };

  const hits = filter.search ? await journalSource(filter).read(sql, { limit: HITS_OPENED }) : [];
  const open = new Set(
    filter.spaceIds.length === 1 ? filter.spaceIds : hits.map((hit) => hit.spaceId),
  );
  for (const toggle of toggles) {
    if (toggle.open) open.add(toggle.spaceId);
    else open.delete(toggle.spaceId);
  }
  return Object.fromEntries(
    [...open].map((id) => [spaceKey(id), journalSource({ ...filter, spaceIds: [id] })]),
  );
};

export interface SpaceSection {
  spaceId: string | null;
  name: string;
  archived: boolean;
  tallies: Tally[];
}

/** Where a list ends for now, given to its last rows so that drawing one reads on. */
export interface ListEnd {
  list: string;
  length: number;
}

export type JournalItem =
  | { kind: 'day'; key: string; day: Day; count: number | undefined }
  | { kind: 'space'; key: string; section: SpaceSection; open: boolean }
  | { kind: 'row'; key: string; row: JournalRow; end?: ListEnd };

const READ_AHEAD_ROWS = 20;

function rowItems(name: string, { rows, complete }: Loaded<JournalRow>): JournalItem[] {
  const end = complete ? undefined : { list: name, length: rows.length };
  return rows.map((row, index) => ({
    kind: 'row',
    key: row.id,
    row,
    end: index >= rows.length - READ_AHEAD_ROWS ? end : undefined,
  }));
}

/** Every day but the last is loaded whole, so only the last needs its count from SQL. */
export function itemsByDay(
  list: Loaded<JournalRow>,
  lastDayCount: number | undefined,
): JournalItem[] {
  const items: JournalItem[] = [];
  let header: Extract<JournalItem, { kind: 'day' }> | undefined;
  for (const [index, item] of rowItems(DAY_LIST, list).entries()) {
    const day = list.rows[index]?.day ?? '';
    if (header?.day !== day) items.push((header = { kind: 'day', key: day, day, count: 0 }));
    header.count = (header.count ?? 0) + 1;
    items.push(item);
  }
  if (header && !list.complete) header.count = lastDayCount;
  return items;
}

/** The user's order, then archived spaces, then "No space". A filter hides what it empties. */
export function sectionsOf(spaces: Space[], tallies: Tally[], filter: EntryFilter): SpaceSection[] {
  const bySpace = groupBySpace(tallies);
  const showEmpty = tallies.length > 0 && !narrows(filter);
  return [...spaces, { id: null, name: NO_SPACE, archived: false }]
    .filter(({ id, archived }) => bySpace.has(id) || (showEmpty && id !== null && !archived))
    .map(({ id, name, archived }) => ({
      spaceId: id,
      name,
      archived,
      tallies: bySpace.get(id) ?? [],
    }));
}

export function itemsBySpace(
  sections: SpaceSection[],
  lists: Record<string, Loaded<JournalRow>>,
): JournalItem[] {
  return sections.flatMap((section): JournalItem[] => {
    const key = spaceKey(section.spaceId);
    const list = lists[key];
    const header = { kind: 'space', key, section, open: list !== undefined } as const;
    return list ? [header, ...rowItems(key, list)] : [header];
  });
}
