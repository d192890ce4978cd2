import sharp from 'sharp';
import { sidewaysJpeg } from '../tests/support/images';
import { aHome, anEntry } from '../tests/support/sample-home';
import { expect, test } from './support/fixtures';

const OUTCOMES = ['Donate', 'Sell', 'Recycle', 'Trash', 'Relocate', 'Use up'];
// What a 640-high screen has left under its status bar and above a keyboard.
const ABOVE_KEYBOARD = { width: 360, height: 330 };

test('an item takes three taps', async ({ user, page }) => {
  await user.open();
  await user.tap('Log item');
  await expect(user.field('Item name')).toBeFocused();
  await page.keyboard.type('Mug');
  await user.choose('Trash');
  await user.save();
  await expect(user.byId('today-count')).toHaveText('1');
  expect(user.taps).toBe(3);
});

test('60 things from a closet take at most 63 taps', async ({ user, page }) => {
  await user.open();
  await user.tap('Log item');
  await user.choose('Donate');
  await user.choose('Closet');
  for (let item = 1; item <= 60; item += 1) {
    await expect(user.field('Item name')).toBeFocused();
    await page.keyboard.type(`Shirt ${item}`);
    await user.tap(item < 60 ? 'Save & next' : 'Save');
    if (item < 60) await expect(user.text(`${item} logged`)).toBeVisible();
  }
  await expect(user.byId('today-count')).toHaveText('60');
  expect(user.taps).toBeLessThanOrEqual(63);
  await user.tab('Journal');
  await user.choose('By space');
  await expect(
    user.page.getByRole('button', { name: /^Closet, 60 items, Donate 60/ }),
  ).toBeVisible();
});

test('name, outcomes and Save stay in view above the keyboard, and suggestions move nothing', async ({
  user,
  page,
}) => {
  await user.moveIn(aHome({ entries: [anEntry('Desk lamp')] }), '/log');
  await page.setViewportSize(ABOVE_KEYBOARD);
  const controls = [
    user.field('Item name'),
    ...OUTCOMES.map((name) => user.control('radio', name)),
    user.button('Save'),
  ];
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
  const boxes = () => Promise.all(controls.map((control) => control.boundingBox()));
  const before = await boxes();
  await page.keyboard.type('de');
  await expect(user.button('Desk lamp')).toBeVisible();
  expect(await boxes()).toEqual(before);
});

test('with the cursor in Next step, the field and Save are in view, and the first tap saves', async ({
  user,
  page,
}) => {
  await page.setViewportSize(ABOVE_KEYBOARD);
  await user.open('/log');
  await user.field('Item name').fill('Coat');
  await user.choose('Donate');
  await user.field('Next step').click();
  await page.keyboard.type('Drop off');
  await expect(user.field('Next step')).toBeInViewport({ ratio: 0.95 });
  await expect(user.button('Save')).toBeInViewport({ ratio: 1 });
  await user.save();
});

test('an error out of sight is scrolled into view', async ({ user, page }) => {
  await page.setViewportSize(ABOVE_KEYBOARD);
  await user.open('/log');
  await user.choose('Sell');
  await user.field('Estimated value').fill('12abc');
  await user.field('Item name').fill('Lamp');
  await user.field('Item name').scrollIntoViewIfNeeded();
  await user.tap('Save');
  await expect(user.text(/not an amount/)).toBeInViewport({ ratio: 1 });

  await user.field('Estimated value').fill('12');
  await user.choose('Pick time');
  await page.getByLabel('Date and time').fill('2999-01-01T10:00');
  await user.field('Note').click();
  await user.tap('Save');
  await expect(user.text('The time cannot be in the future.')).toBeInViewport({ ratio: 1 });
});

test('browser back asks before discarding', async ({ user, page }) => {
  await user.open();
  await user.tap('Log item');
  await user.field('Item name').fill('Lamp');
  await page.goBack();
  await user.answer('Keep editing');
  await expect(user.field('Item name')).toHaveValue('Lamp');
  await expect(page).toHaveURL(/\/log$/);
  await page.goBack();
  await user.answer('Discard');
  await expect(user.field('Item name')).toBeHidden();
  await expect(page).toHaveURL(/\/$/);
});

test('a photo is stored square, upright and without tags, and survives a reload in its draft', async ({
  user,
  page,
}) => {
  await user.open('/log');
  await user.field('Item name').fill('Desk lamp');
  await user.choose('Sell');
  await user.attachPhoto(await sidewaysJpeg(sharp));
  await expect(user.button('Remove photo')).toBeVisible();
  const stored = sharp((await user.storedPhotos())[0]);
  const { format, width, height, exif } = await stored.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1600, height: 1600 });
  expect(
    (await stored.extract({ left: 1500, top: 100, width: 1, height: 1 }).raw().toBuffer())[0],
  ).toBeGreaterThan(200);

  await user.attachPhoto(
    await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
    'png',
  );
  const sides = async () =>
    Promise.all(
      (await user.storedPhotos()).map(async (bytes) => (await sharp(bytes).metadata()).height),
    );
  await expect.poll(sides).toEqual([200]);

  await page.reload();
  await expect(user.field('Item name')).toHaveValue('Desk lamp');
  await user.save();
  await user.open('/journal');
  await expect(user.byId('journal-row').locator('img')).toHaveJSProperty('naturalWidth', 200);
});

test('a file that is no photo is refused by name', async ({ user }) => {
  await user.open('/log');
  await user.attachPhoto(Buffer.from('not a photo'));
  await expect(user.text(/could not be read as a photo/)).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('1.200 is twelve hundred, and is shown back that way', async ({ user }) => {
    await user.open('/log');
    await user.choose('Sell');
    await user.field('Estimated value').fill('1.200');
    await user.field('Item name').click();
    await expect(user.field('Estimated value')).toHaveValue('1.200,00');
  });
});
