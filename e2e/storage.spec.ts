import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { photosOf, sampleHome, seededRandom } from '../tests/support/sample-home';
import { SEEDED } from '../tests/support/seeded';
import { unzip } from '../tests/support/zip';
import { launchOptions, PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { User } from './support/user';

async function exported(user) {
  const download = await user.download(() => user.tap('Export all data'));
  expect(download.suggestedFilename()).toMatch(/^decluttering-\d{4}-\d\d-\d\d\.zip$/);
  const zip = readFileSync(await download.path());
  const { 'data.json': json, 'entries.csv': _, ...photos } = unzip(zip);
  const { exportedAt, ...data } = JSON.parse(Buffer.from(json));
  return { zip, contents: { data, photos } };
}

test('export, erase and restore work offline, and give back the same records and photos', async ({
  user,
  context,
}) => {
  const { exportedAt, ...home } = sampleHome(60, { photoEvery: 7 });
  const photos = photosOf(home, (entry) => new TextEncoder().encode(entry.id.repeat(900)));
  await user.moveIn(home, '/settings', photos);
  await context.setOffline(true);
  await expect(user.text('Reminders need the phone app.')).toBeVisible();
  const { zip, contents } = await exported(user);
  expect(contents).toEqual({ data: home, photos });

  await user.tap('Erase all data');
  await user.field('Type ERASE').fill('ERASE');
  await user.answer('Erase');
  await expect(user.text('All data erased')).toBeVisible();
  expect(await user.storedPhotos()).toEqual([]);

  await user.offerExport(zip);
  await user.confirmRestore();
  expect((await exported(user)).contents).toEqual(contents);
});

test('Erase leaves no readable trace in the browser’s database files', async ({ user, page }) => {
  const readFiles = async () => {
    await page.goto('/metadata.json');
    return page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      const files = await Array.fromAsync(folder.values(), async (file) =>
        (await file.getFile()).text(),
      );
      return files.join();
    });
  };
  await user.open();
  await user.log('Secret coat', 'Donate', { space: 'Secret shed' });
  expect(await readFiles()).toContain('Secret coat');
  await user.open('/settings');
  await user.tap('Erase all data');
  await user.field('Type ERASE').fill('ERASE');
  await user.answer('Erase');
  await expect(user.text('All data erased')).toBeVisible();
  expect(await readFiles()).not.toMatch(/secret/i);
});

test('a second tab says so, and works once the first is closed', async ({ user, context }) => {
  await user.open();
  await user.log('Mug', 'Trash');
  const second = new User(await context.newPage());
  await second.open();
  await expect(second.text(/open in another tab/)).toBeVisible();
  await user.page.close();
  await second.tap('Try again');
  await expect(second.byId('today-count')).toHaveText('1');
});

test('records survive closing the browser', async ({ baseURL }, info) => {
  for (const count of ['1', '2']) {
    const browser = await chromium.launchPersistentContext(info.outputPath('profile'), {
      ...PHONE,
      ...launchOptions,
      baseURL,
    });
    const user = new User(await browser.newPage());
    await user.open();
    await user.log('Mug', 'Trash');
    await expect(user.byId('today-count')).toHaveText(count);
    await browser.close();
  }
});

test('when the page is killed at random moments, every confirmed entry is there afterwards', async ({
  context,
}) => {
  const kills = Number(process.env.KILLS ?? 6);
  test.setTimeout(120_000 + kills * 15_000);
  const random = seededRandom(SEEDED.seed);
  const confirmed = new Set();
  await context.exposeFunction('confirmed', (name) => confirmed.add(name));

  for (let round = 0; round < kills; round += 1) {
    const user = new User(await context.newPage());
    await user.open('/log');
    await user.choose('Donate');
    const known = confirmed.size;
    // Saves run inside the page, back to back, so that the kill lands in one.
    await user.page.evaluate((prefix) => {
      const named = (label) => document.querySelector(`[aria-label="${label}"]`);
      void (async () => {
        for (let item = 0; ; item += 1) {
          const name = `${prefix}-${item}`;
          named('Item name').select();
          document.execCommand('insertText', false, name);
          named('Save & next').click();
          while (!document.body.textContent.includes(`Saved “${name}”`))
            await new Promise((next) => setTimeout(next));
          void window.confirmed(name);
        }
      })();
    }, `Item ${round}`);
    await expect.poll(() => confirmed.size, { intervals: [10] }).toBeGreaterThan(known);
    await user.page.waitForTimeout(random() * 300);
    const crashed = user.page.waitForEvent('crash');
    void (await context.newCDPSession(user.page)).send('Page.crash').catch(() => {});
    await crashed;
    await user.page.close();
  }

  const user = new User(await context.newPage());
  await user.open('/settings');
  const { entries, followThroughs } = (await exported(user)).contents.data;
  const names = entries.map((entry) => entry.name);
  expect(names).toEqual(expect.arrayContaining([...confirmed]));
  expect(new Set(names).size).toBe(names.length);
  expect(followThroughs.map((task) => task.entryId)).toEqual(entries.map((entry) => entry.id));
  console.log(`${kills} kills, ${confirmed.size} entries confirmed, ${entries.length} stored`);
});
