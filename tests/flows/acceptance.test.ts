import { Linking } from 'react-native';
import { camera } from '../phone/camera';
import { setClock } from '../phone/clock';
import { device } from '../phone/device';
import {
  addSpace,
  allById,
  choose,
  eventually,
  formIsOpen,
  isChecked,
  isShown,
  launch,
  log,
  openRow,
  restart,
  rowNames,
  rows,
  save,
  screen,
  see,
  startLogging,
  tab,
  tap,
  textOf,
  textsOf,
  tick,
  type,
} from '../support/app';
import { aJpeg, given, stored, storedEntries } from '../support/records';
import { anEntry, aSpace, aTask } from '../support/sample-home';

const CHECKS = {
  async '1. a fresh install shows zeros and empty states'() {
    await launch();
    expect([textOf('today-count'), textOf('today-streak')]).toEqual(['0', '0']);
    await see('Clear one thing to get started');
    await tab('Journal');
    await see('No entries yet');
    await tab('Follow-through');
    await see('Nothing waiting — nice');
    await tab('Progress');
    await see('No progress to show yet');
    expect(['count-week', 'count-month', 'count-all', 'value-total'].map(textOf)).toEqual([
      '0',
      '0',
      '0',
      '$0.00',
    ]);
  },

  async '2. a logged sale reaches the Journal, To do and Progress'() {
    await launch();
    await startLogging('Old blender', 'Sell');
    await addSpace('Kitchen');
    await type('Estimated value', '15.00');
    expect(isChecked('switch', 'Needs follow-through')).toBe(true);
    await save();
    await see('Saved “Old blender”');
    await tab('Journal');
    expect(rows()).toEqual(['Old blender, Sell, Kitchen, 12:10 PM, $15.00, To do']);
    await tab('Follow-through');
    expect(allById('task-row')).toHaveLength(1);
    await tab('Progress');
    expect(textOf('outcome-sell')).toContain('Sell1 · 100%');
    expect(textOf('value-total')).toBe('$15.00');
  },

  async '3. saving with no name or outcome is blocked, with inline errors'() {
    await launch();
    await tap('Log an item');
    await tap('Save');
    await see('Enter a name for the item.');
    await see('Choose an outcome.');
    await type('Item name', 'Mug');
    await tap('Save');
    expect(isShown('Enter a name for the item.')).toBe(false);
    await see('Choose an outcome.');
    expect(formIsOpen()).toBe(true);
    expect(await storedEntries()).toEqual([]);
  },

  async '4. leaving Sell hides the value, warns, and clears it on save'() {
    await launch();
    await startLogging('Lamp', 'Sell');
    await type('Estimated value', '8.00');
    await choose('Trash');
    expect(screen.queryByLabelText('Estimated value')).toBeNull();
    await see(/8.00 will be cleared when you save/);
    await save();
    expect(await storedEntries()).toMatchObject([{ outcome: 'trash', valueCents: null }]);
  },

  async '5. the Journal filters by outcome, and clears the filter'() {
    await given({
      entries: ['donate', 'sell', 'trash'].map((outcome) => anEntry(outcome, { outcome })),
    });
    await launch('/journal');
    await tick('Donate');
    expect(rowNames()).toEqual(['donate']);
    await tap('Clear filters');
    expect(rowNames()).toEqual(['trash', 'sell', 'donate']);
  },

  async '6. a ticked task moves to Completed with its time, and Undo brings it back'() {
    const coat = anEntry('Coat', { outcome: 'donate' });
    await given({ entries: [coat], followThroughs: [aTask(coat)] });
    await launch('/follow-through');
    await tick('Complete Coat');
    await see('Nothing waiting — nice');
    await choose('Completed');
    expect(textsOf('task-row')).toEqual([
      expect.stringMatching(/Coat.*Completed: Today, 12:10\sPM/),
    ]);
    await tap('Undo');
    expect(textsOf('task-row')).toEqual([]);
    await choose('To do');
    expect(textsOf('task-row')).toEqual([expect.stringContaining('Coat')]);
    expect(await storedEntries()).toEqual([coat]);
  },

  async '7. a focus sets the space, counts the item and shows on Today'() {
    await launch();
    await tap('Start a focus');
    await choose('Closet');
    await tap('Start focus');
    await tap('Back');
    await startLogging('Belts', 'Donate');
    expect(isChecked('radio', 'Closet')).toBe(true);
    await see('Focus: Closet · 0 items');
    await save();
    expect(screen.getByRole('button', { name: 'Focus: Closet, 1 item' })).toBeOnTheScreen();
    const { entries, focuses } = await stored();
    expect(entries).toMatchObject([{ focusId: focuses[0].id, spaceId: focuses[0].spaceId }]);
  },

  async '8. the week starts on Monday'() {
    setClock('2026-06-10T12:00');
    await given({
      entries: ['2026-06-07T23:59:59Z', '2026-06-08T00:00:00Z'].map((loggedAt) =>
        anEntry('Mug', { loggedAt }),
      ),
    });
    await launch('/progress');
    expect([textOf('count-week'), textOf('count-all')]).toEqual(['1', '2']);
  },

  async '9. a refused camera is explained, and the entry saves without a photo'() {
    camera.allowed = false;
    await launch();
    await startLogging('Vase', 'Trash');
    await tap('Take photo');
    await see(/Camera access is off/);
    await tap('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await save();
    expect(camera.launches).toBe(0);
    expect(await storedEntries()).toMatchObject([{ name: 'Vase', photoPath: null }]);
  },

  async '10. deleting an entry removes it everywhere, with its photo file'() {
    camera.photo = await aJpeg();
    await launch();
    await startLogging('Coat', 'Donate');
    await tap('Take photo');
    await save();
    expect(device.photos()).toHaveLength(1);
    await tab('Follow-through');
    await tab('Progress');
    await tab('Journal');
    await openRow('Coat');
    await tap('Delete');
    await tap('Delete');
    await see('No entries yet');
    await tab('Follow-through');
    await see('Nothing waiting — nice');
    await tab('Progress');
    expect(textOf('count-all')).toBe('0');
    await eventually(() => expect(device.photos()).toEqual([]));
  },

  async '11. a space in use cannot be deleted, and Archive is offered'() {
    const garage = aSpace('Garage');
    await given({ spaces: [garage], entries: [anEntry('Drill', { spaceId: garage.id })] });
    await launch('/settings/spaces');
    await tap('Actions for Garage');
    await tap('Delete');
    await see('“Garage” cannot be deleted');
    await tap('Archive');
    expect((await stored()).spaces).toEqual([{ ...garage, archived: true }]);
  },
};

describe('acceptance check', () => {
  test.each(Object.entries(CHECKS))('%s', (_, check) => check());

  describe('12. in airplane mode', () => {
    const ways = ['fetch', 'XMLHttpRequest', 'WebSocket'];
    test.each(Object.entries(CHECKS))('%s', async (_, check) => {
      const real = ways.map((way) => Object.getOwnPropertyDescriptor(globalThis, way));
      const network = jest.fn(() => {
        throw new Error('Network request failed');
      });
      for (const way of ways)
        Object.defineProperty(globalThis, way, { value: network, configurable: true });
      try {
        await check();
      } finally {
        ways.forEach(
          (way, index) => real[index] && Object.defineProperty(globalThis, way, real[index]),
        );
      }
      expect(network).not.toHaveBeenCalled();
    });
  });
});

test('the main job: log, restart, edit and delete', async () => {
  await CHECKS['2. a logged sale reaches the Journal, To do and Progress']();
  await restart('/journal');
  expect(rows()).toEqual(['Old blender, Sell, Kitchen, 12:10 PM, $15.00, To do']);

  await openRow('Old blender');
  await tap('Edit');
  await type('Item name', 'Glass blender');
  await tap('Needs follow-through', 'switch');
  await save();
  await see('Not needed');
  await tap('Back');
  expect(rows()).toEqual(['Glass blender, Sell, Kitchen, 12:10 PM, $15.00']);
  expect((await stored()).followThroughs).toEqual([]);

  await log('Mug', 'Trash');
  await openRow('Glass blender');
  await tap('Delete');
  await tap('Delete');
  expect(rowNames()).toEqual(['Mug']);
});
