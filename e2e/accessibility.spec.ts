import { AxeBuilder } from '@axe-core/playwright';
import { aHome, anEntry, sampleHome } from '../tests/support/sample-home';
import { expect, test } from './support/fixtures';
import { doubleTextSize, tour } from './support/tour';

const settled = (page) => page.waitForTimeout(400);

/** Controls too small for a thumb, and text that is cut or runs off the screen. */
const layoutFaults = (page) =>
  page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = (selector) =>
      [...front.querySelectorAll(selector)].filter(
        (element) => !element.closest('[inert]') && element.checkVisibility(),
      );
    const small = shown(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    )
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `small: ${control.ariaLabel}`);
    const cut = shown('[dir=auto]:not(input, textarea, [aria-hidden=true])')
      .filter((text) => !text.closest('[role=group], [role=status]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const cutOnPurpose = text.textContent.startsWith('Focus:');
        return (
          left < 0 ||
          right > innerWidth + 1 ||
          (text.scrollWidth > text.clientWidth + 1 && !cutOnPurpose)
        );
      })
      .map((text) => `cut: ${text.textContent}`);
    return [...small, ...cut];
  });

test('axe finds no violation on any screen, sheet or dialog', async ({ user, page }) => {
  test.slow();
  await tour(user, async (name) => {
    await settled(page);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(found, name).toEqual([]);
  });
});

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [820, 1180, 1],
]) {
  test(`at ${width}×${height} and ${textScale * 100}% text, targets are 44 pt and nothing is cut`, async ({
    user,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    if (textScale === 2) await doubleTextSize(page);
    await tour(user, async (name) => {
      await settled(page);
      expect.soft(await layoutFaults(page), name).toEqual([]);
    });
  });
}

test('at 320 pt and 200% text, an 80-character name can be saved, and its row grows', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await user.open('/journal');
  await user.log('Mug', 'Use up');
  await user.log('W'.repeat(80), 'Relocate');
  const tallest = await user.row('WWW').boundingBox();
  expect(tallest.height).toBeGreaterThan(200);
  expect(await layoutFaults(page)).toEqual([]);
});

async function tabTo(page, name) {
  for (let presses = 0; presses < 120; presses += 1) {
    if (name.test(await page.evaluate(() => document.activeElement.ariaLabel ?? ''))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${name}`);
}

test('Log and Journal work by keyboard alone', async ({ user, page }) => {
  const activate = async (name, key = 'Enter') => {
    await tabTo(page, name);
    await page.keyboard.press(key);
  };
  await user.moveIn(aHome({ entries: [anEntry('Mug')] }));
  await activate(/^Log item$/);
  await expect(user.field('Item name')).toBeFocused();
  await page.keyboard.type('Coat');
  await activate(/^Donate$/, 'Space');
  await activate(/^Needs follow-through$/, 'Space');
  await activate(/^Save$/);
  await expect(user.field('Item name')).toBeHidden();
  await expect(user.button('Log item')).toBeFocused();

  await activate(/^Journal$/);
  await activate(/^Donate$/, 'Space');
  await expect(user.byId('journal-row')).toHaveCount(1);
  await expect(user.byId('journal-row')).toHaveAccessibleName(/^Coat, Donate, [\d:]+\s[AP]M$/);
  await activate(/^Dates$/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await activate(/^Coat, /);
  await activate(/^Delete$/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await activate(/^Cancel$/);
  await activate(/^Back$/);
  await expect(user.row('Coat')).toBeFocused();
});

test('Tab walks the Journal’s rows in order, also once they are recycled', async ({
  user,
  page,
}) => {
  const names = Array.from({ length: 60 }, (_, n) => `Sock ${n}`);
  await user.moveIn(
    aHome({ entries: names.toReversed().map((name) => anEntry(name)) }),
    '/journal',
  );
  await tabTo(page, /^Sock/);
  for (const name of names) {
    await expect(page.locator(':focus')).toHaveAccessibleName(new RegExp(`^${name},`));
    await page.waitForTimeout(40);
    await page.keyboard.press('Tab');
  }
});

test('under Reduce Motion, a sheet and the tab indicator are in place at once', async ({
  user,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await user.moveIn(sampleHome(5), '/');
  const placesWhile = async (act, selector) => {
    const watching = page.evaluate(async (target) => {
      const places = new Set();
      for (let frame = 0; frame < 60; frame += 1) {
        await new Promise(requestAnimationFrame);
        const box = document.querySelector(target)?.getBoundingClientRect();
        if (box && box.top < innerHeight - 20) places.add(`${box.left},${box.top}`);
      }
      return places.size;
    }, selector);
    await act();
    return watching;
  };
  expect(
    await placesWhile(() => user.tab('Journal'), '[role=tablist] > :first-child'),
  ).toBeLessThanOrEqual(2);
  expect(await placesWhile(() => user.tap('Space'), '[aria-label=Done]')).toBeLessThanOrEqual(1);
});
