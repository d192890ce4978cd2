import { aHome, anEntry, aSpace, aTask, sampleHome } from '../tests/support/sample-home';
import { expect, test } from './support/fixtures';

const scrollTop = (user) => user.byId('journal-list').evaluate((list) => list.scrollTop);

async function scrollUntil(user, done) {
  await expect(async () => {
    for (let screen = 0; screen < 200 && !(await done()); screen += 1) {
      await user.byId('journal-list').evaluate(async (list) => {
        list.scrollTop += 400;
        await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
      });
    }
    expect(await done()).toBe(true);
  }).toPass();
}

test('filters and position survive opening, editing and deleting', async ({ user }) => {
  const garage = aSpace('Garage');
  const entries = Array.from({ length: 300 }, (_, n) =>
    anEntry(`Thing ${n}.`, {
      outcome: n % 2 ? 'sell' : 'donate',
      spaceId: n % 3 ? garage.id : null,
      loggedAt: new Date(Date.UTC(2026, 5, 1) - n * 3 * 3_600_000).toISOString(),
    }),
  );
  await user.moveIn(aHome({ spaces: [garage], entries }), '/journal');
  await user.tick('Donate');
  await user.tap('Space');
  await user.tick('Garage');
  await user.answer('Done');
  await expect(user.byId('journal-summary')).toHaveText('100 items');

  const [row49, row50] = [user.row('Thing 146.'), user.row('Thing 148.')];
  await scrollUntil(user, () => row50.isVisible());
  await row50.evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await row50.hover();
  // The list measures the rows that have just come into view.
  await user.page.waitForTimeout(500);
  const top = async (row) => Math.round((await row.boundingBox()).y);
  const before = [await top(row49), await top(row50)];

  await row50.click();
  await user.tap('Edit');
  await user.field('Note').fill('Changed');
  await user.save();
  await user.tap('Back');
  await expect(user.byId('journal-summary')).toHaveText('100 items');
  expect([await top(row49), await top(row50)]).toEqual(before);

  await row50.click();
  await user.tap('Delete');
  await user.answer('Delete');
  await expect(user.byId('journal-summary')).toHaveText('99 items');
  await user.tab('Progress');
  await user.tab('Journal');
  await expect.poll(() => top(row49)).toBe(before[0]);
});

test('scrolling shows each of 500 entries with the same time once, under a sticky header', async ({
  user,
}) => {
  await user.moveIn(
    aHome({ entries: Array.from({ length: 500 }, (_, n) => anEntry(`Sock ${n}`)) }),
    '/journal',
  );
  const seen = new Set();
  await scrollUntil(user, async () => {
    const drawn = await user
      .byId('journal-row')
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    expect(new Set(drawn).size).toBe(drawn.length);
    for (const label of drawn) seen.add(label);
    return drawn.some((label) => label.startsWith('Sock 0,'));
  });
  expect(seen.size).toBe(500);
  await expect(user.byId('journal-day').last()).toBeInViewport();
  await expect(user.byId('journal-day').last()).toContainText('500 items');
});

test('a new filter starts at the top, and a new entry is brought into view wherever it falls', async ({
  user,
  page,
}) => {
  await user.moveIn(sampleHome(600), '/journal');
  await scrollUntil(user, async () => (await scrollTop(user)) > 3000);
  await user.tick('Trash');
  await expect.poll(() => scrollTop(user)).toBe(0);

  await scrollUntil(user, async () => (await scrollTop(user)) > 2000);
  await user.log('Newest', 'Trash');
  await expect(user.row('Newest')).toBeInViewport({ ratio: 1 });

  await user.tick('All');
  await user.tap('Log item');
  await user.field('Item name').fill('Backdated');
  await user.choose('Trash');
  await user.choose('Pick time');
  await page
    .getByLabel('Date and time')
    .fill(new Date(Date.now() - 100 * 86_400_000).toISOString().slice(0, 16));
  await user.save();
  await expect(user.row('Backdated')).toBeInViewport({ ratio: 1 });
});

test('a 40-item charity drop-off takes at most six taps', async ({ user }) => {
  const entries = Array.from({ length: 45 }, (_, n) =>
    anEntry('Shirt', { outcome: n < 40 ? 'donate' : 'sell' }),
  );
  await user.moveIn(aHome({ entries, followThroughs: entries.map((entry) => aTask(entry)) }));
  user.taps = 0;
  await user.tab('Journal');
  await user.tick('Donate');
  await user.tap('More actions');
  await user.answer('Select all');
  await expect(user.text('40 selected')).toBeVisible();
  await user.tap('Mark done');
  await expect(user.text('Completed 40 follow-throughs')).toBeVisible();
  expect(user.taps).toBeLessThanOrEqual(6);
  await user.tab('Today');
  await expect(user.button('To do: 5 waiting')).toBeVisible();
});

test('a long press opens the row’s menu', async ({ user }) => {
  await user.moveIn(aHome({ entries: [anEntry('Mug')] }), '/journal');
  await user.row('Mug').click({ delay: 900 });
  await user.answer('Log another like this');
  await expect(user.field('Item name')).toHaveValue('Mug');
});

test('a swipe completes a task, and does not open it', async ({ user, page }) => {
  const coat = anEntry('Coat', { outcome: 'donate' });
  await user.moveIn(aHome({ entries: [coat], followThroughs: [aTask(coat)] }), '/follow-through');
  const { x, y } = await user.byId('task-row').boundingBox();
  await page.mouse.move(x + 100, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 300, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(user.text('Nothing waiting — nice')).toBeVisible();
  await user.tap('Undo');
  await expect(user.control('checkbox', 'Complete Coat')).toBeInViewport({ ratio: 1 });
});
