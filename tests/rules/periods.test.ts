import * as fc from 'fast-check';
import { countLogged, readStreak } from '@/entities/entry';
import { read } from '@/shared/db';
import { localDay, localTimestamp, monthSoFar, weekSoFar } from '@/shared/lib/calendar';
import { setZone } from '../phone/clock';
import { given, query } from '../support/records';
import { anEntry } from '../support/sample-home';
import { SEEDED } from '../support/seeded';

const HOUR = 3_600_000;
// Among them: half-hour and 45-minute offsets, a half-hour clock change, and a skipped midnight.
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const CLOCK_CHANGES = [
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-09-06',
  '2026-10-04',
  '2026-10-25',
  '2027-01-01',
  '2028-02-29',
];

/** The naive version knows only Intl and whole day numbers. */
function naiveCounts(instants, now, timeZone, weekStart) {
  const format = new Intl.DateTimeFormat('en-CA', { timeZone });
  const dayNumber = (instant) => Date.parse(format.format(instant)) / (24 * HOUR);
  const days = instants.map(dayNumber);
  const today = dayNumber(now);
  const asDate = (day) => new Date(day * 24 * HOUR);

  let weekFirst = today;
  while (asDate(weekFirst).getUTCDay() !== (weekStart === 'mon' ? 1 : 0)) weekFirst -= 1;
  const since = (first) => days.filter((day) => day >= first).length;
  let streak = 0;
  for (let day = days.includes(today) ? today : today - 1; days.includes(day); day -= 1)
    streak += 1;
  return {
    streak,
    today: since(today),
    week: since(weekFirst),
    month: since(today + 1 - asDate(today).getUTCDate()),
  };
}

test.each(ZONES)('streak and period counts equal a naive count in %s', async (zone) => {
  setZone(zone);
  await given();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...CLOCK_CHANGES),
      fc.integer({ min: -48, max: 120 }),
      fc.array(fc.integer({ min: 0, max: 9 * 96 }), { maxLength: 25, size: 'max' }),
      fc.constantFrom('mon', 'sun'),
      async (around, hoursOn, quartersAgo, weekStart) => {
        const now = Date.parse(around) + hoursOn * HOUR;
        const instants = quartersAgo.map((quarters) => now - (quarters * HOUR) / 4);
        await query('DELETE FROM entries');
        await given({
          entries: instants.map((at) => anEntry('Mug', { loggedAt: localTimestamp(new Date(at)) })),
        });

        const today = localDay(new Date(now));
        const counts = await read(async (sql) => ({
          streak: await readStreak(sql, today),
          today: await countLogged(sql, { from: today, to: today }),
          week: await countLogged(sql, weekSoFar(today, weekStart)),
          month: await countLogged(sql, monthSoFar(today)),
        }));
        expect(counts).toEqual(naiveCounts(instants, now, zone, weekStart));
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});
