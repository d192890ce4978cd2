// Draws docs/screens.png from the web build, with a generated home.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, PHONE } from '../e2e/support/browser';
import { serveBuild } from '../e2e/support/server';
import { User } from '../e2e/support/user';
import { aFocus, sampleHome } from '../tests/support/sample-home';

const NOW = Date.parse('2027-01-06T19:30:00Z');
const SCALE = 1.5;
const GAP = 24;

async function capture(user) {
  const home = sampleHome(148, { now: NOW, seed: 4 });
  const focus = aFocus(home.spaces[2], { targetCount: 30 });
  home.focuses.push(focus);
  for (const entry of home.entries.slice(-14)) entry.focusId = focus.id;

  const shots = [];
  const shoot = async () => {
    await user.page.waitForTimeout(600);
    shots.push(await user.page.screenshot());
  };
  await user.page.clock.setSystemTime(NOW);
  await user.moveIn(home);
  await shoot();
  await user.tap('Log item');
  await user.choose('Donate');
  await user.field('Estimated value').fill('25');
  await user.field('Item name').fill('Wool');
  await shoot();
  await user.open('/journal');
  await shoot();
  await user.choose('By space');
  await user.byId('journal-space').filter({ hasText: 'Closet' }).click();
  await shoot();
  return shots;
}

async function main() {
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE, baseURL: server.url });
  const shots = await capture(new User(page));
  await browser.close();
  server.close();

  const step = PHONE.viewport.width * SCALE + GAP;
  const size = {
    width: step * shots.length + GAP,
    height: PHONE.viewport.height * SCALE + 2 * GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: '#2b2b2b' } })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
    .png({ palette: true })
    .toFile('docs/screens.png');
}

main();
