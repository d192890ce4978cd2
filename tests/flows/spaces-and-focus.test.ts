import { setClock } from '../phone/clock';
import { device } from '../phone/device';
import {
  addSpace,
  choose,
  field,
  launch,
  log,
  resume,
  screen,
  see,
  tap,
  textsOf,
  type,
} from '../support/app';
import { given, stored } from '../support/records';
import { aFocus, anEntry, aSpace } from '../support/sample-home';

const names = async () =>
  (await stored()).spaces.map(({ name, archived }) => (archived ? `(${name})` : name));

async function act(space, action) {
  await tap(`Actions for ${space}`);
  await tap(action);
}

describe('spaces', () => {
  test('are added, renamed and reordered, and a taken name is refused', async () => {
    await launch('/settings/spaces');
    for (const name of ['Hall', 'Shed', ' HALL']) {
      await type('Space name', name);
      await tap('Add');
    }
    await see('A space called “Hall” already exists.');
    await tap('Move Shed up');
    await act('Hall', 'Rename');
    await type('New name', 'shed');
    await tap('Save');
    await see('A space called “Shed” already exists.');
    await type('New name', 'Front hall');
    await tap('Save');
    expect(await names()).toEqual(['Shed', 'Front hall']);
  });

  test('a failed write keeps the typed name', async () => {
    await launch('/settings/spaces');
    device.failOn(/INSERT INTO spaces/);
    await type('Space name', 'Hall');
    await tap('Add');
    await see('The space could not be added.');
    expect(field('Space name').props.value).toBe('Hall');
  });

  test('un-archiving into a taken name asks for a new one', async () => {
    await given({ spaces: [aSpace('Shed', { archived: true }), aSpace('shed')] });
    await launch('/settings/spaces');
    await act('Shed (archived)', 'Un-archive');
    await type('New name', 'Old shed');
    await tap('Save');
    expect(await names()).toEqual(['Old shed', 'shed']);
  });

  test('archiving the focus space ends the focus, and Log no longer offers it', async () => {
    const shed = aSpace('Shed');
    await given({ spaces: [shed], focuses: [aFocus(shed)] });
    await launch('/settings/spaces');
    await act('Shed', 'Archive');
    await see(/ends the focus/);
    await tap('Archive');
    expect((await stored()).focuses).toMatchObject([{ state: 'ended' }]);
    await tap('Back');
    await tap('Log item');
    expect(screen.queryByRole('radio', { name: /Shed/ })).toBeNull();
  });

  test('deleting an unused space says that its focuses go too, and clears their id on entries', async () => {
    const shed = aSpace('Shed');
    const focus = aFocus(shed);
    await given({
      spaces: [shed],
      focuses: [focus],
      entries: [anEntry('Mug', { focusId: focus.id })],
    });
    await launch('/settings/spaces');
    await act('Shed', 'Delete');
    await see(/also deletes its 1 focus/);
    await tap('Delete');
    expect(await stored()).toMatchObject({ spaces: [], focuses: [], entries: [{ focusId: null }] });
  });
});

describe('focus', () => {
  test('needs a space and a sound target, counts days, and ends with a summary', async () => {
    await launch('/focus');
    await type('Target count', '1000');
    await tap('Start focus');
    await see('Choose a space to focus on.');
    await see('The target must be a whole number from 1 to 999.');
    await addSpace('Loft');
    await type('Target count', ' 30 ');
    await tap('Start focus');
    await tap('Back');
    await log('Skis', 'Sell');

    setClock('2026-06-12T08:00');
    await resume();
    await tap('Focus: Loft, 1 of 30 items');
    await see('Running · day 3');
    await tap('End focus');
    await see(/You cleared 1 of 30 items in 3 days/);
    await tap('End focus');
    expect(textsOf('past-focus')).toEqual(['Loft1 of 30 items in 3 daysJun 10 – Jun 12']);
  });

  test('starting another asks to end the running one first', async () => {
    const shed = aSpace('Shed');
    await given({ spaces: [shed], focuses: [aFocus(shed)] });
    await launch('/focus');
    const states = async () => (await stored()).focuses.map((focus) => focus.state);
    await choose('Kitchen');
    await tap('Start focus');
    await tap('Keep going');
    expect(await states()).toEqual(['active']);
    await tap('Start focus');
    await tap('End focus');
    expect(await states()).toEqual(['ended', 'active']);
  });
});
