import * as fc from 'fast-check';
import {
  EVERY_ENTRY,
  journalSource,
  OUTCOMES,
  readEntryMarks,
  readTallies,
  sumOf,
  updateEntry,
} from '@/entities/entry';
import { queueSource } from '@/entities/task';
import { completeTasks, deleteEntries, moveEntries } from '@/features/entry-actions';
import { read, write } from '@/shared/db';
import { onCommit } from '@/shared/db/commits';
import { ListFeed } from '@/shared/db/list-feed';
import { readOn } from '@/shared/db/paging';
import { device } from '../phone/device';
import { given, query, storedEntries } from '../support/records';
import { anEntry, aSpace, aTask, sampleHome, seededRandom } from '../support/sample-home';
import { SEEDED } from '../support/seeded';

const spaces = ['Kitchen', 'Garage', 'Lamp room'].map((name) => aSpace(name));
const spaceIds = [...spaces.map(({ id }) => id), null];
const DAYS = ['2025-12-31', '2026-01-01', '2026-01-02', '2026-06-09'];

// Few distinct times, in several offsets, so that ties and day order are both tried.
function tangledEntries(count) {
  const random = seededRandom(SEEDED.seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  return Array.from({ length: count }, () => {
    const outcome = pick(OUTCOMES);
    return anEntry(pick(['Red lamp', 'Red mug', 'Mug']), {
      outcome,
      valueCents: outcome === 'sell' ? pick([null, 0, 250]) : null,
      spaceId: pick(spaceIds),
      note: pick(['', 'chipped']),
      loggedAt: `${pick(DAYS)}T${pick(['00:30', '23:30'])}:00${pick(['Z', '+13:00', '-08:00'])}`,
      createdAt: pick(['2026-06-09T10:00:00Z', '2026-06-09T11:00:00+02:00']),
    });
  });
}

function plainly(entries, { outcomes, spaceIds: wanted, days, search }) {
  const day = (entry) => entry.loggedAt.slice(0, 10);
  const text = (entry) =>
    [entry.name, entry.note, spaces.find(({ id }) => id === entry.spaceId)?.name]
      .join(' ')
      .toLowerCase();
  return entries
    .filter((entry) => outcomes.length === 0 || outcomes.includes(entry.outcome))
    .filter((entry) => wanted.length === 0 || wanted.includes(entry.spaceId))
    .filter((entry) => !days || (day(entry) >= days.from && day(entry) <= days.to))
    .filter((entry) => search.split(' ').every((word) => text(entry).includes(word)))
    .sort(
      (a, b) =>
        day(a).localeCompare(day(b)) ||
        Date.parse(a.loggedAt) - Date.parse(b.loggedAt) ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    )
    .reverse();
}

const anyFilter = fc.record({
  outcomes: fc.subarray([...OUTCOMES]),
  spaceIds: fc.subarray(spaceIds),
  days: fc.option(
    fc.record({
      from: fc.constantFrom(...DAYS.slice(0, 3)),
      to: fc.constantFrom(...DAYS.slice(1)),
    }),
    { freq: 2 },
  ),
  search: fc
    .subarray(['lamp', 'red', 'chip', 'gara'], { maxLength: 2 })
    .map((words) => words.join(' ')),
});
const idsOf = (rows) => rows.map(({ id }) => id);

const pageThrough = (source, limit) =>
  read(async (sql) => {
    let list = { rows: [], complete: false };
    while (!list.complete) list = await readOn(sql, source, list.rows, limit);
    return list.rows;
  });

test('paging, totals and selection under any filter equal a plain filter and sort', async () => {
  const entries = tangledEntries(300);
  await given({ spaces, entries });
  await fc.assert(
    fc.asyncProperty(anyFilter, fc.integer({ min: 1, max: 50 }), async (filter, limit) => {
      const expected = plainly(entries, filter);
      expect(idsOf(await pageThrough(journalSource(filter), limit))).toEqual(idsOf(expected));
      expect(idsOf(await read((sql) => readEntryMarks(sql, filter))).sort()).toEqual(
        idsOf(expected).sort(),
      );

      const tallies = await read((sql) => readTallies(sql, filter));
      const values = expected.flatMap((entry) => entry.valueCents ?? []);
      expect(sumOf(tallies)).toEqual({
        items: expected.length,
        valued: values.length,
        cents: values.reduce((a, b) => a + b, 0),
      });
      expect(
        tallies
          .map((tally) => tally.lastDay)
          .sort()
          .at(-1),
      ).toBe(expected[0]?.loggedAt.slice(0, 10));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('500 entries and tasks with the same time each come once', async () => {
  const entries = Array.from({ length: 500 }, () => anEntry('Sock'));
  await given({ entries, followThroughs: entries.map((entry) => aTask(entry)) });
  const queued = async (status) =>
    (await pageThrough(queueSource(status), 40)).map((task) => task.entryId);
  expect(idsOf(await pageThrough(journalSource(EVERY_ENTRY), 40))).toEqual(
    idsOf(entries).reverse(),
  );
  expect(await queued('todo')).toEqual(idsOf(entries));
  await completeTasks(idsOf(entries), new Date());
  expect(await queued('completed')).toEqual(idsOf(entries).reverse());
});

function watch(filter) {
  const watched = { list: null };
  const feed = new ListFeed(
    async (_, asked) => ({ all: journalSource(asked) }),
    ({ lists }) => (watched.list = lists.all),
  );
  const stop = onCommit((change) => void feed.absorb(change));
  return Object.assign(watched, { feed, stop, ready: feed.show(filter) });
}

test('after any writes, the loaded rows are still the start of the true list', async () => {
  const anyStep = fc.record({
    kind: fc.constantFrom('more', 'delete', 'move', 'redate', 'add'),
    picks: fc.array(fc.nat(), { minLength: 1, maxLength: 45, size: 'max' }),
  });
  await given({ spaces });
  await fc.assert(
    fc.asyncProperty(anyFilter, fc.array(anyStep, { maxLength: 8 }), async (filter, steps) => {
      await query('DELETE FROM entries');
      await given({ entries: tangledEntries(400) });
      const watched = watch(filter);
      await watched.ready;
      for (const { kind, picks } of steps) {
        const all = await storedEntries();
        const shown = watched.list.rows;
        const ids = [
          ...new Set(
            picks.map(
              (n) => (n % 3 && shown.length ? shown[n % shown.length] : all[n % all.length]).id,
            ),
          ),
        ];
        const loggedAt = `${DAYS[picks[0] % DAYS.length]}T12:00:00Z`;
        if (kind === 'more') await watched.feed.extend('all', shown.length);
        if (kind === 'delete') await deleteEntries(ids);
        if (kind === 'move') await moveEntries(ids, spaceIds[picks[0] % 4], new Date());
        if (kind === 'redate')
          await write((tx) =>
            updateEntry(tx, { ...all.find(({ id }) => id === ids[0]), loggedAt }),
          );
        if (kind === 'add') await given({ entries: tangledEntries(picks.length) });

        const expected = idsOf(plainly(await storedEntries(), filter));
        const { rows, complete } = watched.list;
        expect(idsOf(rows)).toEqual(
          complete ? expected : expected.slice(0, Math.max(rows.length, 1)),
        );
      }
      watched.stop();
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('a write reads the changed row again, not everything scrolled so far', async () => {
  await given({ entries: Array.from({ length: 900 }, () => anEntry('Sock')) });
  const watched = watch(EVERY_ENTRY);
  await watched.ready;
  await watched.feed.extend('all', 40, 760);
  const before = watched.list.rows;
  await moveEntries([before[500].id], null, new Date());
  await read(async () => {});
  watched.stop();
  expect(watched.list.rows.filter((row, index) => row !== before[index])).toEqual([before[500]]);
});

test('pages need no sorting, and counts never read the table, under any filter', async () => {
  const home = sampleHome(50);
  await given(home);
  const [after] = await pageThrough(journalSource(EVERY_ENTRY), 50);
  const plansOf = async (run) => {
    const statements = [];
    device.before = (_, sql) => void statements.push(sql);
    await read(run);
    device.before = null;
    const steps = await query(`EXPLAIN QUERY PLAN ${statements[0]}`);
    return steps.map((step) => step.detail).join('\n');
  };
  await fc.assert(
    fc.asyncProperty(anyFilter, async (filter) => {
      const page = await plansOf((sql) => journalSource(filter).read(sql, { after, limit: 40 }));
      expect(page).toMatch(/^SEARCH e USING INDEX entries_by_(time|space)/m);
      expect(page).not.toContain('TEMP B-TREE');
      const totals = await plansOf((sql) => readTallies(sql, filter));
      expect(totals).not.toMatch(/(SCAN|SEARCH) (e|entries)( USING INDEX|$)/m);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
