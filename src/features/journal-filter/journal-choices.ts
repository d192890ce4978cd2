import type { EntryFilter } from '@/entities/entry';
import {
  monthSoFar,
  weekSoFar,
  wholeYear,
  type Day,
  type DayRange,
  type WeekStart,
} from '@/shared/lib/calendar';
import { shortDate } from '@/shared/lib/date-words';

export type DateChoice =
  | { kind: 'any' | 'week' | 'month' }
  | { kind: 'year'; year: string }
  | ({ kind: 'range' } & DayRange);

/** The filter as the user set it: "This week" stays this week as the days pass. */
export interface JournalChoices extends Omit<EntryFilter, 'days'> {
  dates: DateChoice;
}

export const NO_CHOICES: JournalChoices = {
  outcomes: [],
  spaceIds: [],
  dates: { kind: 'any' },
  search: '',
};

const inOrder = ({ from, to }: DayRange): DayRange =>
  from <= to ? { from, to } : { from: to, to: from };

function daysOf(dates: DateChoice, today: Day, weekStart: WeekStart): DayRange | null {
  switch (dates.kind) {
    case 'any':
      return null;
    case 'week':
      return weekSoFar(today, weekStart);
    case 'month':
      return monthSoFar(today);
    case 'year':
      return wholeYear(dates.year);
    case 'range':
      return inOrder(dates);
  }
}

export function filterFor(choices: JournalChoices, today: Day, weekStart: WeekStart): EntryFilter {
  const { outcomes, spaceIds, dates, search } = choices;
  return { outcomes, spaceIds, days: daysOf(dates, today, weekStart), search: search.trim() };
}

export function describeDates(dates: DateChoice, today: Day): string {
  if (dates.kind === 'year') return dates.year;
  if (dates.kind !== 'range') {
    return { any: 'Any time', week: 'This week', month: 'This month' }[dates.kind];
  }
  const { from, to } = inOrder(dates);
  return `${shortDate(from, today)} – ${shortDate(to, today)}`;
}
