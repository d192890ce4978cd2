import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar day, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** ISO 8601 with the offset it was written in. */
export type Timestamp = string;
export type WeekStart = 'mon' | 'sun';
/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const localDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const localTimestamp = (date: Date): Timestamp => formatRFC3339(date, { fractionDigits: 3 });

/** The day written in a timestamp, wherever it is read. */
export const writtenDay = (timestamp: Timestamp): Day => timestamp.slice(0, 10);

/** A date on this device whose clock reads as the timestamp is written. */
export const writtenClock = (timestamp: Timestamp): Date => new Date(timestamp.slice(0, 16));

/** Noon, because some zones skip midnight when their clocks change. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00`);

export const shiftDay = (day: Day, days: number): Day => localDay(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

export const weekSoFar = (today: Day, weekStart: WeekStart): DayRange => ({
  from: localDay(startOfWeek(noonOf(today), { weekStartsOn: weekStart === 'mon' ? 1 : 0 })),
  to: today,
});

export const monthSoFar = (today: Day): DayRange => ({ from: `${today.slice(0, 8)}01`, to: today });

export const wholeYear = (year: string): DayRange => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});
