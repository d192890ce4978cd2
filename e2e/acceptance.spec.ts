import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const WEDNESDAY = new Date('2026-06-10T12:10:00Z');

// Check 9 is a phone's alone: a browser's file picker asks for no permission.
const CHECKS = {
  async '1. a fresh install shows zeros and empty states'(user) {
    await expect(user.byId('today-count')).toHaveText('0');
    await expect(user.byId('today-streak')).toHaveText('0');
    await expect(user.text('Clear one thing to get started')).toBeVisible();
    await user.tab('Journal');
    await expect(user.text('No entries yet')).toBeVisible();
    await user.tab('Follow-through');
    await expect(user.text('Nothing waiting — nice')).toBeVisible();
    await user.tab('Progress');
    await expect(user.text('No progress to show yet')).toBeVisible();
    await expect(user.byId('count-all')).toHaveText('0');
  },

  async '2. a logged sale reaches the Journal, To do and Progress'(user) {
    await user.log('Old blender', 'Sell', { space: 'Kitchen', value: '15.00' });
    await user.tab('Journal');
    await expect(user.byId('journal-row')).toHaveAccessibleName(
      /^Old blender, Sell, Kitchen, 12:1\d\sPM, \$15.00, To do$/,
    );
    await user.tab('Follow-through');
    await expect(user.byId('task-row')).toHaveCount(1);
    await user.tab('Progress');
    await expect(user.byId('outcome-sell')).toContainText('1 · 100%');
    await expect(user.byId('value-total')).toHaveText('$15.00');
  },

  async '3. saving with no name or outcome is blocked, with inline errors'(user) {
    await user.tap('Log an item');
    await user.tap('Save');
    await expect(user.page.getByRole('alert')).toContainText([
      'Enter a name for the item.',
      'Choose an outcome.',
    ]);
    await user.tap('Cancel');
    await expect(user.byId('today-count')).toHaveText('0');
  },

  async '4. leaving Sell hides the value, warns, and clears it on save'(user) {
    await user.tap('Log item');
    await user.field('Item name').fill('Lamp');
    await user.choose('Sell');
    await user.field('Estimated value').fill('8.00');
    await user.choose('Trash');
    await expect(user.field('Estimated value')).toBeHidden();
    await expect(user.text(/8.00 will be cleared/)).toBeVisible();
    await user.save();
    await user.tab('Journal');
    await expect(user.byId('journal-row')).toHaveAccessibleName(/^Lamp, Trash, [\d:]+\sPM$/);
  },

  async '5. the Journal filters by outcome, and clears the filter'(user) {
    for (const outcome of ['Donate', 'Sell', 'Trash']) await user.log(`To ${outcome}`, outcome);
    await user.tab('Journal');
    await user.tick('Donate');
    await expect(user.byId('journal-row')).toContainText(['To Donate']);
    await expect(user.byId('journal-row')).toHaveCount(1);
    await user.tap('Clear filters');
    await expect(user.byId('journal-row')).toHaveCount(3);
  },

  async '6. a ticked task moves to Completed with its time, and Undo brings it back'(user) {
    await user.log('Coat', 'Donate');
    await user.tab('Follow-through');
    await user.tick('Complete Coat');
    await user.choose('Completed');
    await expect(user.byId('task-row')).toContainText(/Completed: Today, 12:1\d/);
    await user.tap('Undo');
    await expect(user.byId('task-row')).toHaveCount(0);
    await user.choose('To do');
    await expect(user.byId('task-row')).toContainText('Coat');
  },

  async '7. a focus sets the space, counts the item and shows on Today'(user) {
    await user.tap('Start a focus');
    await user.choose('Closet');
    await expect(user.control('radio', 'Closet')).toBeChecked();
    await user.tap('Start focus');
    await user.tap('Back');
    await user.tap('Log an item');
    await expect(user.control('radio', 'Closet')).toBeChecked();
    await user.field('Item name').fill('Belts');
    await user.choose('Donate');
    await user.save();
    await expect(user.button('Focus: Closet, 1 item')).toBeVisible();
  },

  async '8. the week starts on Monday'(user) {
    for (const time of ['2026-06-07T23:59', '2026-06-08T00:00']) {
      await user.tap('Log item');
      await user.field('Item name').fill('Mug');
      await user.choose('Trash');
      await user.choose('Pick time');
      await user.page.getByLabel('Date and time').fill(time);
      await user.save();
    }
    await user.tab('Progress');
    await expect(user.byId('count-week')).toHaveText('1');
    await expect(user.byId('count-all')).toHaveText('2');
  },

  async '10. deleting an entry removes it everywhere, with its photo file'(user) {
    const photo = await sharp({
      create: { width: 90, height: 60, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
    await user.log('Coat', 'Donate', { photo });
    expect(await user.storedPhotos()).toHaveLength(1);
    await user.tab('Journal');
    await user.row('Coat').click();
    await user.tap('Delete');
    await user.answer('Delete');
    await expect(user.text('No entries yet')).toBeVisible();
    await user.tab('Follow-through');
    await expect(user.text('Nothing waiting — nice')).toBeVisible();
    await user.tab('Progress');
    await expect(user.byId('count-all')).toHaveText('0');
    expect(await user.storedPhotos()).toEqual([]);
  },

  async '11. a space in use cannot be deleted, and Archive is offered'(user) {
    await user.log('Drill', 'Sell', { space: 'Shed' });
    await user.tap('Settings');
    await user.tap('Spaces');
    await user.tap('Actions for Shed');
    await user.answer('Delete');
    await expect(user.text('“Shed” cannot be deleted')).toBeVisible();
    await user.answer('Archive');
    await expect(user.byId('space-row')).toContainText('Shed (archived)');
  },
};

test.beforeEach(async ({ user, page }) => {
  await page.clock.setSystemTime(WEDNESDAY);
  await user.open();
});

for (const [name, check] of Object.entries(CHECKS)) {
  test(`acceptance check ${name}`, ({ user }) => check(user));

  test(`acceptance check 12. offline after loading: ${name}`, async ({ user, context }) => {
    await context.setOffline(true);
    await check(user);
  });
}

test('the main job: log, restart the browser tab, edit and delete', async ({ user }) => {
  await user.log('Old blender', 'Sell', { space: 'Kitchen', value: '15.00' });
  await user.open('/journal');
  await user.row('Old blender').click();
  await user.tap('Edit');
  await user.field('Item name').fill('Glass blender');
  await user.save();
  await user.tap('Back');
  await expect(user.byId('journal-row')).toHaveAccessibleName(
    /^Glass blender, Sell, Kitchen, .*\$15.00, To do$/,
  );
  await user.row('Glass blender').click();
  await user.tap('Delete');
  await user.answer('Delete');
  await expect(user.text('No entries yet')).toBeVisible();
});
