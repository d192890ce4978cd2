import { AccessibilityInfo } from 'react-native';
import { setClock } from '../phone/clock';
import { device } from '../phone/device';
import {
  addSpace,
  choose,
  field,
  formIsOpen,
  goBackNatively,
  textOf,
  isChecked,
  isShown,
  launch,
  log,
  openRow,
  pickMoment,
  restart,
  save,
  screen,
  see,
  send,
  settle,
  startLogging,
  tab,
  tap,
  tick,
  type,
} from '../support/app';
import { given, query, stored, storedEntries } from '../support/records';
import { aFocus, anEntry, aSpace, aTask } from '../support/sample-home';

const typed = (name) => field(name).props.value;
const followsThrough = () => isChecked('switch', 'Needs follow-through');

describe('input', () => {
  test('a name must have 1 to 80 characters, counted as people count them', async () => {
    await launch();
    await startLogging('   ', 'Trash');
    await tap('Save');
    await see('Enter a name for the item.');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a name for the item.',
      { queue: true },
    );
    await type('Item name', 'x'.repeat(81));
    await tap('Save');
    await see('The name can have up to 80 characters. This one has 81.');
    await type('Item name', '😀'.repeat(80));
    await save();
    expect(await storedEntries()).toMatchObject([{ name: '😀'.repeat(80) }]);
  });

  test('a bad value names its cause and saves nothing; a good one is shown back formatted', async () => {
    await launch();
    await startLogging('Lamp', 'Sell');
    for (const [value, cause] of [
      ['1.200', /two decimal/],
      ['-3', /negative/],
      ['12abc', /not an amount/],
      ['1000000.01', /at most 1,000,000.00/],
    ]) {
      await type('Estimated value', value);
      await tap('Save');
      await see(cause);
    }
    expect(await storedEntries()).toEqual([]);
    await type('Estimated value', '1.234,5');
    await send(field('Estimated value'), 'blur');
    expect(typed('Estimated value')).toBe('1,234.50');
    await save();
    expect(await storedEntries()).toMatchObject([{ valueCents: 123450 }]);
  });

  test('the value comes back with Sell, and a hidden bad value does not block saving', async () => {
    await launch();
    await startLogging('Lamp', 'Sell');
    await type('Estimated value', '8x');
    await choose('Trash');
    await choose('Donate');
    expect(typed('Estimated value')).toBe('8x');
    await choose('Recycle');
    await save();
    expect(await storedEntries()).toMatchObject([{ outcome: 'recycle', valueCents: null }]);
  });

  test('a long note and next step are refused by name', async () => {
    await launch();
    await startLogging('Lamp', 'Sell');
    await type('Note', 'n'.repeat(501));
    await type('Next step', 's'.repeat(121));
    await tap('Save');
    await see(/The note can have up to 500/);
    await see(/The next step can have up to 120/);
  });

  test('follow-through follows the outcome until it is set', async () => {
    await launch();
    await startLogging('Lamp', 'Donate');
    expect(followsThrough()).toBe(true);
    await choose('Trash');
    expect(followsThrough()).toBe(false);
    await tap('Needs follow-through', 'switch');
    await choose('Recycle');
    expect(followsThrough()).toBe(true);
    await type('Next step', ' Take to the depot ');
    await save();
    expect((await stored()).followThroughs).toMatchObject([
      { nextStep: 'Take to the depot', status: 'todo' },
    ]);
  });

  test('editing never flips follow-through or reopens a completed task', async () => {
    const coat = anEntry('Coat', { outcome: 'donate' });
    const task = aTask(coat, { status: 'completed', completedAt: '2026-06-10T12:10:00Z' });
    await given({ entries: [coat], followThroughs: [task] });
    await launch(`/log?edit=${coat.id}`);
    await choose('Trash');
    expect(followsThrough()).toBe(true);
    await save();
    expect((await stored()).followThroughs).toEqual([task]);
  });
});

describe('saving', () => {
  test.each(['Save', 'Save & next'])(
    '%s tapped twice during a slow write saves once',
    async (button) => {
      await launch();
      await startLogging('Mug', 'Donate');
      let finishWrite;
      const slow = new Promise((resolve) => (finishWrite = resolve));
      device.before = (_, sql) => (sql.includes('INSERT INTO entries') ? slow : undefined);
      await tap(button);
      await tap(button);
      finishWrite();
      await see('Saved “Mug”');
      await settle();
      expect(isShown('Enter a name for the item.')).toBe(false);
      expect(await stored()).toMatchObject({ entries: [{ name: 'Mug' }], followThroughs: [{}] });

      if (formIsOpen()) await tap('Cancel');
      await log('Mug', 'Donate');
      expect(await storedEntries()).toHaveLength(2);
    },
  );

  test('a failed write shows a toast and keeps the form, which can then be saved', async () => {
    await launch();
    await startLogging('Lamp', 'Sell');
    await type('Note', 'Brass');
    device.failOn(/INSERT INTO tasks/);
    await tap('Save');
    await see(/could not be saved/);
    expect([typed('Item name'), typed('Note')]).toEqual(['Lamp', 'Brass']);
    expect(await storedEntries()).toEqual([]);
    device.before = null;
    await save();
    expect(await storedEntries()).toMatchObject([{ name: 'Lamp', note: 'Brass' }]);
  });

  test('Save & next keeps outcome, space, toggle and time, and clears the rest', async () => {
    await launch();
    await startLogging('Shirt', 'Donate');
    await choose('Closet');
    await choose('Yesterday');
    await type('Estimated value', '4');
    await type('Next step', 'Bag it');
    await type('Note', 'Blue');
    await tap('Save & next');
    await see('1 logged');
    expect(['Item name', 'Estimated value', 'Next step', 'Note'].map(typed)).toEqual([
      '',
      '',
      '',
      '',
    ]);
    await type('Item name', 'Scarf');
    await send(field('Item name'), 'submitEditing');
    await see('2 logged');
    await tap('Cancel');
    expect(formIsOpen()).toBe(false);

    const { entries, spaces, followThroughs } = await stored();
    const kept = {
      outcome: 'donate',
      spaceId: spaces[0].id,
      loggedAt: expect.stringMatching(/^2026-06-09T12:1/),
    };
    expect(entries).toMatchObject([
      { ...kept, valueCents: 400 },
      { ...kept, name: 'Scarf', valueCents: null, note: '' },
    ]);
    expect(followThroughs.map((task) => task.nextStep)).toEqual(['Bag it', '']);
    expect(await query('SELECT * FROM drafts')).toEqual([]);
  });

  test('what is typed while Save & next is writing belongs to the next item', async () => {
    await launch();
    await startLogging('Shirt', 'Trash');
    let finishWrite;
    const slow = new Promise((resolve) => (finishWrite = resolve));
    device.before = (_, sql) => (sql.includes('INSERT INTO entries') ? slow : undefined);
    await tap('Save & next');
    await type('Item name', 'ShirtSca');
    finishWrite();
    await see('1 logged');
    await restart('/log');
    expect(typed('Item name')).toBe('Sca');
    expect(await storedEntries()).toMatchObject([{ name: 'Shirt' }]);
  });

  test('Undo removes a new entry, after either kind of save', async () => {
    await launch();
    await startLogging('Shirt', 'Donate');
    await tap('Save & next');
    await tap('Undo');
    expect(isShown('1 logged')).toBe(false);
    await type('Item name', 'Scarf');
    await save();
    expect(textOf('today-count')).toBe('1');
    await tap('Undo');
    expect(textOf('today-count')).toBe('0');
    expect(await stored()).toMatchObject({ entries: [], followThroughs: [] });
  });

  test('Save with nothing new after Save & next just closes', async () => {
    await launch();
    await startLogging('Shirt', 'Trash');
    await tap('Save & next');
    await save();
    await see('1 item logged');
  });
});

describe('time', () => {
  test('Now is the moment of saving', async () => {
    setClock('2026-06-10T23:58', 'Europe/Berlin');
    await launch();
    await startLogging('Mug', 'Trash');
    setClock('2026-06-11T00:02');
    await save();
    expect((await storedEntries())[0].loggedAt).toMatch(/^2026-06-11T00:02:.*\+02:00$/);
  });

  test('Yesterday is the same clock time, across a change of the clocks', async () => {
    setClock('2026-03-29T12:00', 'Europe/Berlin');
    await launch();
    await startLogging('Mug', 'Trash');
    await choose('Yesterday');
    await save();
    expect((await storedEntries())[0].loggedAt).toMatch(/^2026-03-28T12:00:.*\+01:00$/);
  });

  test('a picked time is kept, and a future one is refused', async () => {
    await launch();
    await startLogging('Mug', 'Trash');
    await choose('Pick time');
    await pickMoment('Date and time', new Date('2026-06-10T18:00'));
    await tap('Save');
    await see('The time cannot be in the future.');
    await pickMoment('Date and time', new Date('2025-12-24T18:30'));
    await save();
    expect((await storedEntries())[0].loggedAt).toBe('2025-12-24T18:30:00.000Z');
  });

  test.each(['Australia/Sydney', 'America/Los_Angeles'])(
    'editing the note in %s never moves the time',
    async (zone) => {
      setClock('2026-07-02T09:00', zone);
      const loggedAt = '2026-07-01T00:30:00+10:00';
      await given({ entries: [anEntry('Mug', { loggedAt })] });
      await launch('/journal');
      await openRow('Mug');
      for (const note of ['one', 'two', 'three']) {
        await tap('Edit');
        await type('Note', note);
        await save();
      }
      expect(await storedEntries()).toMatchObject([{ loggedAt, note: 'three' }]);
      await tap('Back');
      await tab('Progress');
      expect(textOf('count-month')).toBe('1');
    },
  );
});

describe('space', () => {
  const spaceNames = async () => (await stored()).spaces.map((space) => space.name);

  test('a common space is created only when picked, and a second tap clears it', async () => {
    await launch();
    await startLogging('Mug', 'Trash');
    expect(await spaceNames()).toEqual([]);
    await choose('Garage');
    expect(isChecked('radio', 'Garage')).toBe(true);
    await choose('Garage');
    await save();
    expect(await spaceNames()).toEqual(['Garage']);
    expect(await storedEntries()).toMatchObject([{ spaceId: null }]);
  });

  test('adding a space that exists selects it', async () => {
    await given({ spaces: [aSpace('Кухня')] });
    await launch('/log');
    await addSpace(' кухня ');
    expect(isChecked('radio', 'Кухня')).toBe(true);
    expect(await spaceNames()).toEqual(['Кухня']);
  });

  test('a name typed under Add space is not lost when Save is tapped in place of Add', async () => {
    await launch();
    await startLogging('Rake', 'Trash');
    await tap('Add space');
    await tap('Add');
    await see('Enter a name for the space.');
    await type('Space name', 'Shed');
    await tap('Save & next');
    expect(isChecked('radio', 'Shed')).toBe(true);
    const { entries, spaces } = await stored();
    expect(entries).toMatchObject([{ spaceId: spaces[0].id }]);
  });

  test('recently used spaces come first, and the rest can be searched', async () => {
    const spaces = Array.from({ length: 9 }, (_, index) => aSpace(`Room ${index}`));
    await given({
      spaces,
      entries: [anEntry('Mug', { spaceId: spaces[7].id, createdAt: '2026-01-01T00:00:00Z' })],
    });
    await launch('/log');
    const offered = screen.getAllByRole('radio', { name: /Room/ });
    expect(offered).toHaveLength(6);
    expect(offered[0]).toHaveAccessibleName('Room 7');
    await tap('All spaces');
    await type('Find a space', '8 room');
    await choose('Room 8');
    expect(isChecked('radio', 'Room 8')).toBe(true);
  });

  test('the default is the Journal’s one space, else one used in the last 30 minutes, else none', async () => {
    const [attic, shed] = [aSpace('Attic'), aSpace('Shed')];
    await given({
      spaces: [attic, shed],
      entries: [anEntry('Mug', { spaceId: attic.id, createdAt: '2026-06-10T11:45:00Z' })],
    });
    await launch('/journal');
    const defaultSpace = async () => {
      await tap('Log item');
      const chosen = ['Attic', 'Shed'].find((name) => isChecked('radio', name));
      await tap('Cancel');
      return chosen;
    };
    expect(await defaultSpace()).toBe('Attic');
    setClock('2026-06-10T12:16');
    expect(await defaultSpace()).toBeUndefined();
    await tap('Space');
    await tick('Shed');
    await tap('Done');
    expect(await defaultSpace()).toBe('Shed');
  });

  test('editing keeps an archived space and the focus id', async () => {
    const old = aSpace('Old flat', { archived: true });
    const closet = aSpace('Closet');
    const past = aFocus(old, { state: 'ended', endedAt: '2021-01-01T00:00:00Z' });
    const mug = anEntry('Mug', { spaceId: old.id, focusId: past.id });
    await given({ spaces: [old, closet], focuses: [past, aFocus(closet)], entries: [mug] });
    await launch(`/log?edit=${mug.id}`);
    expect(isChecked('radio', 'Old flat (archived)')).toBe(true);
    await type('Note', 'Chipped');
    await save();
    expect(await storedEntries()).toMatchObject([{ spaceId: old.id, focusId: past.id }]);
  });
});

describe('suggestions and "Log another like this"', () => {
  const [office, closet, old] = [
    aSpace('Office'),
    aSpace('Closet'),
    aSpace('Old flat', { archived: true }),
  ];
  const lamp = anEntry('Desk lamp', {
    outcome: 'sell',
    spaceId: office.id,
    valueCents: 800,
    note: 'Brass',
  });
  const ladder = anEntry('Ladder', { spaceId: old.id, note: 'by the lamp' });
  const home = { spaces: [office, closet, old], entries: [lamp, ladder, anEntry('Clamp')] };

  test('a suggestion matches the start of a word, and fills outcome and space', async () => {
    await given(home);
    await launch('/log');
    await type('Item name', 'LAM');
    expect(screen.queryByRole('button', { name: /Clamp|Ladder/ })).toBeNull();
    await tap('Desk lamp');
    expect([typed('Item name'), isChecked('radio', 'Sell'), isChecked('radio', 'Office')]).toEqual([
      'Desk lamp',
      true,
      true,
    ]);
  });

  test('a suggestion leaves what the user has set', async () => {
    await given(home);
    await launch();
    await startLogging('desk', 'Donate');
    await choose('Closet');
    await tap('Desk lamp');
    await save();
    expect((await storedEntries()).at(-1)).toMatchObject({
      name: 'Desk lamp',
      outcome: 'donate',
      spaceId: closet.id,
    });
  });

  test.each([
    ['replaces the focus space', [aFocus(closet)], lamp, closet.id],
    ['picks an archived space', [], ladder, null],
  ])('neither %s', async (_, focuses, past, spaceId) => {
    await given({ ...home, focuses });
    await launch('/log');
    await type('Item name', past.name.slice(0, 3));
    await tap(past.name);
    await save();
    await restart(`/entry/${past.id}`);
    await tap('Log another like this');
    await save();
    const expected = { name: past.name, outcome: past.outcome, spaceId, note: '' };
    expect((await storedEntries()).slice(3)).toMatchObject([expected, expected]);
  });
});

describe('leaving', () => {
  test('Cancel asks only when something would be lost', async () => {
    await launch();
    await tap('Log item');
    await tap('Cancel');
    expect(formIsOpen()).toBe(false);

    await startLogging('Lamp', 'Sell');
    await tap('Cancel');
    await tap('Keep editing');
    expect(typed('Item name')).toBe('Lamp');
    await tap('Cancel');
    await tap('Discard');
    expect(formIsOpen()).toBe(false);
    await tap('Log item');
    expect(typed('Item name')).toBe('');
  });

  test('the platform’s own way back asks too', async () => {
    await launch();
    await startLogging('Lamp', 'Sell');
    await goBackNatively();
    await see('Discard this item?');
    await tap('Discard');
    expect(formIsOpen()).toBe(false);
  });

  test('a draft survives the app being killed, and can be discarded', async () => {
    await launch();
    await startLogging('Desk lamp', 'Sell');
    await type('Estimated value', '8.00');
    await restart();
    await tap('Log item');
    expect([typed('Item name'), isChecked('radio', 'Sell'), typed('Estimated value')]).toEqual([
      'Desk lamp',
      true,
      '8.00',
    ]);
    expect(await storedEntries()).toEqual([]);
    await tap('Discard draft');
    expect(typed('Item name')).toBe('');
    await restart('/log');
    expect(typed('Item name')).toBe('');
  });

  test('an edit’s draft holds only what was changed, apart from a new entry’s', async () => {
    const mug = anEntry('Mug');
    await given({ entries: [mug] });
    await launch(`/log?edit=${mug.id}`);
    await type('Note', 'Chipped');
    await restart('/log');
    expect(typed('Note')).toBe('');
    await query(`UPDATE entries SET name = 'Cup'`);
    await restart(`/log?edit=${mug.id}`);
    await save();
    expect(await storedEntries()).toMatchObject([{ name: 'Cup', note: 'Chipped' }]);
  });
});
