import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { OUTCOMES, readStreak } from '@/entities/entry';
import { eraseEverything } from '@/features/backup';
import { read } from '@/shared/db';
import { shiftDay } from '@/shared/lib/calendar';
import { nameKey, tidyLine, tidyText } from '@/shared/lib/text';
import { everything, exportBytes, restoreBytes } from '../support/backup';
import { given, storedEntries } from '../support/records';
import { aFocus, aHome, anEntry, aSpace, aTask } from '../support/sample-home';
import { SEEDED } from '../support/seeded';
import { unzip } from '../support/zip';

const anyText = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'a "\\,\n=😀'),
    ),
    maxLength,
  });
const anyName = (max) => anyText(max).map(tidyLine).filter(Boolean);
const anyTime = fc
  .tuple(
    fc.date({ min: new Date('2001-01-01'), max: new Date('2026-01-01'), noInvalidDate: true }),
    fc.constantFrom(19, 23),
    fc.constantFrom('Z', '+05:45', '-08:00'),
  )
  .map(([date, length, offset]) => date.toISOString().slice(0, length) + offset);

const anyHome = fc
  .record({
    settings: fc.record({
      currencySymbol: anyName(3),
      weekStart: fc.constantFrom('mon', 'sun'),
      reminderTime: fc.constantFrom(null, '07:05'),
    }),
    spaces: fc.uniqueArray(fc.record({ name: anyName(40), archived: fc.boolean() }), {
      selector: ({ name }) => nameKey(name),
      maxLength: 4,
    }),
    items: fc.array(
      fc.record({
        name: anyName(80),
        note: anyText(60).map(tidyText),
        outcome: fc.constantFrom(...OUTCOMES),
        cents: fc.option(fc.integer({ min: 0, max: 100_000_000 })),
        loggedAt: anyTime,
        place: fc.nat(5),
        photo: fc.option(fc.uint8Array({ minLength: 1, maxLength: 300 }), { freq: 2 }),
        task: fc.option(
          fc.record({
            nextStep: anyText(30).map(tidyLine),
            completedAt: fc.option(anyTime, { freq: 2 }),
          }),
          { freq: 2 },
        ),
      }),
      { maxLength: 12 },
    ),
  })
  .map(({ settings, spaces: named, items }) => {
    const spaces = named.map(({ name, archived }) => aSpace(name, { archived }));
    const focuses = spaces.map((space, index) =>
      aFocus(
        space,
        index === 0 && !space.archived
          ? { targetCount: 9 }
          : { state: 'ended', endedAt: '2021-01-01T00:00:00Z' },
      ),
    );
    const [entries, followThroughs, photos] = [[], [], {}];
    for (const [index, { name, cents, place, photo, task, ...fields }] of items.entries()) {
      const entry = anEntry(name, {
        ...fields,
        valueCents: ['sell', 'donate'].includes(fields.outcome) ? cents : null,
        spaceId: spaces[place]?.id ?? null,
        focusId: focuses[place]?.id ?? null,
        photoPath: photo && `photos/${index}.jpg`,
      });
      entries.push(entry);
      if (photo) photos[entry.photoPath] = photo;
      if (task)
        followThroughs.push(
          aTask(entry, { ...task, status: task.completedAt ? 'completed' : 'todo' }),
        );
    }
    return { records: { settings, spaces, focuses, entries, followThroughs }, photos };
  });

test('export, erase, restore gives back the same records and photo bytes', async () => {
  await given();
  await fc.assert(
    fc.asyncProperty(anyHome, async ({ records, photos }) => {
      await eraseEverything();
      await given(records, photos);
      const before = await everything();
      expect(before.entries).toEqual(records.entries);
      const zip = await exportBytes();
      await eraseEverything();
      await restoreBytes(zip);
      expect(await everything()).toEqual(before);
      await restoreBytes(zip);
      expect(await everything()).toEqual(before);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('730 daily entries keep their streak through two restores', async () => {
  const days = Array.from({ length: 730 }, (_, ago) => shiftDay('2026-06-10', -ago));
  await given({
    entries: days.map((day) => anEntry('Mug', { loggedAt: `${day}T08:00:00+02:00` })),
  });
  const zip = await exportBytes();
  await eraseEverything();
  for (const added of [730, 0]) {
    expect((await restoreBytes(zip)).entries).toHaveLength(added);
    expect(await storedEntries()).toHaveLength(730);
    expect(await read((sql) => readStreak(sql, '2026-06-10'))).toBe(730);
  }
});

test('an export of more than one batch holds every record once', async () => {
  const entries = Array.from({ length: 4100 }, (_, index) => anEntry(`Item ${index}`));
  const followThroughs = [aTask(entries[4099])];
  await given({ entries, followThroughs });
  const files = unzip(await exportBytes());
  expect(JSON.parse(Buffer.from(files['data.json']))).toMatchObject({ entries, followThroughs });
  expect(
    Buffer.from(files['entries.csv'])
      .toString()
      .match(/Item \d+/g),
  ).toEqual(entries.map(({ name }) => name).reverse());
});

test('an independent reader finds each of many photos whole', async () => {
  const entries = Array.from({ length: 120 }, (_, n) =>
    anEntry('Box', { photoPath: `photos/${n}.jpg` }),
  );
  const photos = Object.fromEntries(
    entries.map(({ photoPath }, n) => [photoPath, new Uint8Array(n * 300).fill(n)]),
  );
  await given({ entries }, photos);
  const zip = await exportBytes();
  const files = unzip(zip);
  expect(Object.keys(files)).toHaveLength(122);
  expect(
    Object.keys(photos).filter((path) => !Buffer.from(files[path]).equals(photos[path])),
  ).toEqual([]);
  await eraseEverything();
  expect((await restoreBytes(zip)).photos.size).toBe(120);
});

test('text is exact in JSON, and one text cell each in CSV', async () => {
  const space = aSpace('@home');
  const entries = [
    anEntry('=1+1', { note: '-first\nsecond', spaceId: space.id }),
    anEntry('Тарелки 1/2, "blue"', { note: 'one\ntwo', outcome: 'sell', valueCents: 5 }),
  ];
  const task = aTask(entries[1], {
    nextStep: '+44 123',
    status: 'completed',
    completedAt: '2026-06-10T12:10:00Z',
  });
  const records = { spaces: [space], entries, followThroughs: [task] };
  await given(records);
  const files = unzip(await exportBytes());

  expect(JSON.parse(Buffer.from(files['data.json']))).toEqual(
    aHome({ ...records, exportedAt: expect.stringMatching(/^2026-06-10T12:1/) }),
  );
  expect([...files['entries.csv'].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(
    parse(Buffer.from(files['entries.csv']).toString(), { skipEmptyLines: true }).data.slice(1),
  ).toEqual([
    [
      '2026-06-10',
      '12:10',
      'Тарелки 1/2, "blue"',
      'Sell',
      '',
      '0.05',
      'one\ntwo',
      'Completed',
      "'+44 123",
      '2026-06-10',
    ],
    ['2026-06-10', '12:10', "'=1+1", 'Trash', "'@home", '', "'-first\nsecond", '', '', ''],
  ]);
});
