import { localTimestamp, shiftDay, writtenDay, type Day, type Timestamp } from './calendar';

// Written clock times are formatted as UTC, so that no zone, old or new, can move them.
function formatter(options: Intl.DateTimeFormatOptions): (written: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (written) => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return format.format(new Date(`${written}Z`));
  };
}

function dayFormatter(options: Intl.DateTimeFormatOptions): (day: Day, today?: Day) => string {
  const thisYear = formatter(options);
  const otherYear = formatter({ ...options, year: 'numeric' });
  return (day, today) =>
    (today?.startsWith(day.slice(0, 4)) ? thisYear : otherYear)(`${day}T12:00`);
}

const clock = formatter({ hour: 'numeric', minute: '2-digit' });

/** "Monday 4 January". The year is left out when it is today's. */
export const longDate = dayFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** "4 Jan". The year is left out when it is today's. */
export const shortDate = dayFormatter({ day: 'numeric', month: 'short' });

export const clockTime = (timestamp: Timestamp): string => clock(timestamp.slice(0, 16));

export function nearbyDayName(day: Day, today: Day): 'Today' | 'Yesterday' | undefined {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : undefined;
}

/** "Today, 6:42 PM" or "2 Jan, 10:03 AM", as the timestamp is written. */
export function dateAndTime(timestamp: Timestamp, today: Day): string {
  const day = writtenDay(timestamp);
  return `${nearbyDayName(day, today) ?? shortDate(day, today)}, ${clockTime(timestamp)}`;
}

/** The same for an instant, such as a completion, read in this device's zone. */
export const localDateAndTime = (instant: Timestamp, today: Day): string =>
  dateAndTime(localTimestamp(new Date(instant)), today);
