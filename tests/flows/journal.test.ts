import { setClock } from '../phone/clock';
import { device } from '../phone/device';
import {
  choose,
  isChecked,
  isShown,
  launch,
  log,
  openRow,
  pickMoment,
  restart,
  row,
  rowNames,
  rows,
  save,
  screen,
  see,
  send,
  tab,
  tap,
  textOf,
  textsOf,
  tick,
  type,
} from '../support/app';
import { given, stored, storedEntries } from '../support/records';
import { aFocus, anEntry, aSpace, aTask } from '../support/sample-home';

const [kitchen, garage, empty] = ['Kitchen', 'Garage', 'Hall'].map((name) => aSpace(name));
const old = aSpace('Old flat', { archived: true, sortOrder: -1 });
const at = (day, time = '09:00') => ({ loggedAt: `${day}T${time}:00Z` });
const coat = anEntry('Coat', {
  outcome: 'donate',
  spaceId: garage.id,
  valueCents: 2500,
  ...at('2026-06-10'),
});
const drill = anEntry('Drill', {
  outcome: 'sell',
  spaceId: garage.id,
  valueCents: 1000,
  ...at('2026-06-09'),
});
const pan = anEntry('Pan', { spaceId: kitchen.id, note: 'Scratched lid', ...at('2026-06-02') });
const rug = anEntry('Rug', { outcome: 'donate', spaceId: old.id, ...at('2025-12-31') });
const pen = anEntry('Pen', { outcome: 'use_up', ...at('2025-03-01') });
const home = {
  spaces: [kitchen, garage, empty, old],
  entries: [coat, drill, pan, rug, pen],
  followThroughs: [aTask(coat), aTask(rug)],
};

async function openJournal(records = home) {
  await given(records);
  await launch('/journal');
}

async function filterSpaces(...names) {
  await tap('Space');
  for (const name of names) await tick(name);
  await tap('Done');
}

describe('views', () => {
  test('by day: headers with counts, and the year on other years', async () => {
    await openJournal();
    expect([...new Set(textsOf('journal-day'))].slice(0, 4)).toEqual([
      'Today1 item',
      'Yesterday1 item',
      'Tuesday, June 21 item',
      'Wednesday, December 31, 20251 item',
    ]);
    expect(rows()[0]).toBe('Coat, Donate, Garage, 9:00 AM, $25.00, To do');
    expect(textOf('journal-summary')).toBe('5 items · $35.00 noted');
  });

  test('a day on which the clocks change is one day', async () => {
    setClock('2025-11-01T12:00', 'Europe/Berlin');
    const times = [
      '25T12:00:00+02:00',
      '26T00:30:00+02:00',
      '26T23:30:00+01:00',
      '27T09:00:00+01:00',
    ];
    await openJournal({
      entries: times.map((time) => anEntry('Mug', { loggedAt: `2025-10-${time}` })),
    });
    expect([...new Set(textsOf('journal-day'))]).toEqual([
      'Monday, October 271 item',
      'Sunday, October 262 items',
      'Saturday, October 251 item',
    ]);
  });

  test('a day’s count includes rows that are not loaded', async () => {
    await openJournal({ entries: Array.from({ length: 130 }, () => anEntry('Sock')) });
    expect(textsOf('journal-day')[0]).toBe('Today130 items');
  });

  test('by space: the user’s order, then archived, then No space; remembered after a restart', async () => {
    await openJournal();
    await choose('By space');
    await restart('/journal');
    expect(isChecked('radio', 'By space')).toBe(true);
    expect(textsOf('journal-space').map((text) => text.split(/\d/)[0])).toEqual([
      'Kitchen',
      'Garage',
      'Hall',
      'Old flat (archived)',
      'No space',
    ]);
    const header = 'Garage, 2 items, Donate 1, Sell 1, Last cleared today · $35.00 noted';
    await tap(header);
    expect(rows()).toEqual([
      'Coat, Donate, Today, 9:00 AM, $25.00, To do',
      'Drill, Sell, Yesterday, 9:00 AM, $10.00',
    ]);
    await tap(header);
    expect(rows()).toEqual([]);
  });
});

describe('filters', () => {
  test('outcomes, spaces and dates combine, and clear in one tap', async () => {
    await openJournal();
    await tick('Donate');
    await tick('Sell');
    expect(rowNames()).toEqual(['Coat', 'Drill', 'Rug']);
    await filterSpaces('Old flat (archived)', 'No space');
    expect(rowNames()).toEqual(['Rug']);
    await see('Donate · Sell · Old flat · No space');
    await tap('Dates');
    await choose('This month');
    await see('No entries match');
    await tap('Clear filters');
    expect(textOf('journal-summary')).toMatch(/^5 items/);
  });

  test('dates: this week, each year with entries, and a range in either order', async () => {
    await openJournal();
    await tap('Dates');
    expect(screen.queryByRole('radio', { name: '2024' })).toBeNull();
    await choose('This week');
    expect(rowNames()).toEqual(['Coat', 'Drill']);
    await tap('Dates');
    await choose('2025');
    expect(rowNames()).toEqual(['Rug', 'Pen']);
    await tap('Dates');
    await choose('Custom range');
    await pickMoment('From', new Date('2026-06-02T12:00'));
    await pickMoment('To', new Date('2025-12-31T12:00'));
    await tap('Done');
    expect(rowNames()).toEqual(['Pan', 'Rug']);
  });

  test('search ignores case and accents, and treats symbols as text', async () => {
    await openJournal({
      entries: ['Чайник', 'Écharpe', '100% wool', 'Kids’ shoes'].map((name) => anEntry(name)),
    });
    const hits = { чай: 'Чайник', echarpe: 'Écharpe', '%': '100% wool', "kids'": 'Kids’ shoes' };
    for (const [search, name] of Object.entries(hits)) {
      await type('Search', search);
      expect(rowNames()).toEqual([name]);
    }
    await type('Search', '_');
    await see('No entries match');
  });

  test('search covers note and space, in any order, and opens the spaces of its hits', async () => {
    await openJournal();
    await choose('By space');
    await type('Search', 'lid  KITCH');
    expect(rowNames()).toEqual(['Pan']);
    expect(textsOf('journal-space')).toHaveLength(1);
  });

  test('filters survive opening and editing', async () => {
    await openJournal();
    await tick('Donate');
    await filterSpaces('Garage');
    await openRow('Coat');
    await tap('Edit');
    await type('Item name', 'Wool coat');
    await save();
    await tap('Back');
    expect(rowNames()).toEqual(['Wool coat']);
  });

  test('the toast says when a filter hides a new entry', async () => {
    await openJournal();
    await tick('Sell');
    await log('Mug', 'Trash');
    await see('Saved, but hidden by Journal filters: “Mug”');
    await log('Saw', 'Sell');
    await see('Saved “Saw”');
    expect(rowNames()).toEqual(['Saw', 'Drill']);
  });

  test('by space, a new entry’s section opens', async () => {
    await openJournal();
    await choose('By space');
    await log('Mug', 'Trash');
    expect(rowNames()).toContain('Mug');
  });
});

describe('actions', () => {
  const holdAndTap = async (name, action) => {
    await send(row(name), 'longPress');
    await tap(action);
  };
  const selectAll = async () => {
    await tap('More actions');
    await tap('Select all');
  };

  test('the long-press menu edits, repeats, deletes and selects', async () => {
    await openJournal();
    await holdAndTap('Coat', 'Edit');
    await see('Edit item');
    await tap('Cancel');
    await holdAndTap('Drill', 'Log another like this');
    await save();
    await holdAndTap('Coat', 'Delete');
    await tap('Delete');
    expect(rowNames().slice(0, 3)).toEqual(['Drill', 'Drill', 'Pan']);
    await holdAndTap('Pan', 'Select');
    await see('1 selected');
  });

  test('a selection ends on leaving the Journal', async () => {
    await openJournal();
    await selectAll();
    await see('5 selected');
    await tab('Today');
    await tab('Journal');
    expect(isShown('5 selected')).toBe(false);
  });

  test('a day or a space is selected whole, then moved, with Undo', async () => {
    await openJournal();
    await tap('More actions');
    await tap('Select');
    await tick('Select Yesterday');
    await see('1 selected');
    await choose('By space');
    await tick('Select Garage');
    await tick('Select No space');
    await tap('Move');
    expect(screen.queryByRole('button', { name: /^Old flat$/ })).toBeNull();
    await tap('Hall');
    await see('Moved 3 items to Hall');
    expect((await storedEntries()).filter((entry) => entry.spaceId === empty.id)).toHaveLength(3);
    await tap('Undo');
    expect(await storedEntries()).toEqual(home.entries);
  });

  test('everything that matches is marked done, loaded or not, and Undo reopens only those', async () => {
    const entries = Array.from({ length: 250 }, () => anEntry('Shirt', { outcome: 'donate' }));
    const done = { status: 'completed', completedAt: '2026-06-10T12:10:00Z' };
    const followThroughs = [...entries, drill].map((entry, index) =>
      aTask(entry, index === 0 ? done : {}),
    );
    await openJournal({ spaces: [garage], entries: [...entries, drill], followThroughs });
    await tick('Donate');
    await selectAll();
    await tap('Mark done');
    await see('Completed 249 follow-throughs');
    expect((await stored()).followThroughs.filter((task) => task.status === 'todo')).toMatchObject([
      { entryId: drill.id },
    ]);
    expect(rows()[0]).not.toContain('To do');
    await tap('Undo');
    expect((await stored()).followThroughs).toEqual(followThroughs);
  });

  test('deleting a selection confirms with the count, and a failure deletes nothing', async () => {
    await openJournal();
    await tick('Donate');
    await selectAll();
    device.failOn(/COMMIT/);
    await tap('Delete');
    await see('Delete 2 items?');
    await tap('Delete');
    await see(/Nothing was changed/);
    expect(await storedEntries()).toHaveLength(5);
    device.before = null;
    await tap('Delete');
    await tap('Delete');
    await see('Deleted 2 items');
    expect(await stored()).toMatchObject({ entries: [drill, pan, pen], followThroughs: [] });
  });
});

describe('Entry detail', () => {
  test('shows every field, completes and reopens, and opens its space', async () => {
    const focus = aFocus(garage, { startedAt: '2026-06-01T10:00:00Z' });
    const entry = { ...coat, note: 'Too small', focusId: focus.id };
    await given({
      ...home,
      focuses: [focus],
      entries: [entry, drill, pan],
      followThroughs: [aTask(entry, { nextStep: 'Drop off' })],
    });
    await launch(`/entry/${coat.id}`);
    for (const text of [
      'Coat',
      'Donate',
      /Wednesday, June 10, 9:00/,
      '$25.00',
      'Garage, from Jun 1',
      'Too small',
      'Drop off',
    ]) {
      await see(text);
    }
    await tap('Complete');
    await see(/Completed · Today, 12:10/);
    await tap('Reopen');
    expect(isShown(/Completed · /)).toBe(false);
    await tap('Space: Garage');
    expect(rowNames()).toEqual(['Coat', 'Drill']);
  });

  test.each(['/entry/gone', '/log?edit=gone'])(
    '%s says that the entry no longer exists',
    async (path) => {
      await launch(path);
      await see('This entry no longer exists');
    },
  );
});
