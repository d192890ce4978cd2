import sharp from 'sharp';
import { aFocus, anEntry, aSpace, aTask, sampleHome } from '../../tests/support/sample-home';

/** A usual home, plus the longest name, space and value that the app allows. */
async function crowdedHome() {
  const home = sampleHome(120);
  const space = aSpace('The cupboard under the stairs, left side');
  const focus = aFocus(space, { targetCount: 30, startedAt: new Date().toISOString() });
  const longest = anEntry(
    'Grandmother’s hand-painted porcelain soup tureen with matching ladle and platter',
    {
      outcome: 'sell',
      valueCents: 100_000_000,
      spaceId: space.id,
      focusId: focus.id,
      photoPath: 'photos/tureen.jpg',
      note: 'Ask the auction house.\nOne handle was glued.',
      loggedAt: new Date().toISOString(),
    },
  );
  home.spaces.push(space, aSpace('Old flat', { archived: true }));
  home.focuses.push(
    aFocus(home.spaces[0], { state: 'ended', endedAt: '2020-01-09T10:00:00Z' }),
    focus,
  );
  home.entries.push(longest);
  home.followThroughs.push(
    aTask(longest, { nextStep: 'Photograph it in daylight', createdAt: '2020-01-01T00:00:00Z' }),
  );
  const photo = await sharp({
    create: { width: 64, height: 64, channels: 3, background: '#7a5c44' },
  })
    .jpeg()
    .toBuffer();
  return { home, longest, photos: { [longest.photoPath]: photo } };
}

/** Opens every screen, sheet and dialog, empty and crowded, and calls `look` on each. */
export async function tour(user, look) {
  const inDialog = async (name, close) => {
    await user.page
      .getByRole('dialog')
      .getByRole('button', { name: close, exact: true })
      .click({ trial: true });
    await look(name);
    await user.answer(close);
  };

  for (const path of [
    '',
    'journal',
    'follow-through',
    'progress',
    'focus',
    'settings/spaces',
    'log',
    'entry/gone',
  ]) {
    await user.open(`/${path}`);
    await look(`empty ${path.replace('/', ' ') || 'today'}`);
  }

  const { home, longest, photos } = await crowdedHome();
  await user.moveIn(home, '/', photos);
  await look('today');
  await user.tap('End focus');
  await inDialog('end focus', 'Keep going');

  await user.tap('Log item');
  await user.tap('Save');
  await look('log with errors');
  await user.field('Item name').fill('old');
  await user.choose('Sell');
  await look('log with suggestions');
  await user.tap('All spaces');
  await user.choose('Pick time');
  await user.field('Note').click();
  await look('log, lower half');
  await user.tap('Save & next');
  await user.button('Undo').waitFor();
  await look('log after Save & next');
  await user.tap('Undo');
  await user.tap('Cancel');

  await user.open('/journal');
  await look('journal');
  await user.tap('Space');
  await inDialog('space filter', 'Done');
  await user.tap('Dates');
  await user.choose('Custom range');
  await inDialog('dates filter', 'Done');
  await user.choose('By space');
  await user.byId('journal-space').first().click();
  await look('journal by space');
  await user.choose('By day');
  await user.tap('More actions');
  await inDialog('journal menu', 'Cancel');
  await user.row('Grandmother').click({ delay: 900 });
  await user.answer('Select');
  await look('selection');
  await user.tap('Move');
  await inDialog('move', 'Cancel');

  await user.open(`/entry/${longest.id}`);
  await look('entry');
  await user.tap('View photo full-screen');
  await inDialog('photo', 'Close photo');
  await user.tap('Delete');
  await inDialog('delete', 'Cancel');

  await user.open('/follow-through');
  await look('to do');
  await user.choose('Completed');
  await look('completed');
  for (const path of ['progress', 'focus', 'settings']) {
    await user.open(`/${path}`);
    await look(path);
  }
  await user.tap('Erase all data');
  await inDialog('erase', 'Cancel');
  await user.tap('Spaces');
  await look('spaces');
  await user.tap('Actions for Kitchen');
  await user.answer('Rename');
  await inDialog('rename', 'Cancel');
}

/** Doubles the browser's text size, as its settings would. */
export const doubleTextSize = async (page) =>
  (await page.context().newCDPSession(page)).send('Page.setFontSizes', {
    fontSizes: { standard: 32, fixed: 26 },
  });
