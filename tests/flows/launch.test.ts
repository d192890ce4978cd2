import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { closeDatabase } from '@/shared/db';
import { device } from '../phone/device';
import { launch, rowNames, see, tab, tap } from '../support/app';
import { aJpeg, given, query } from '../support/records';
import { anEntry } from '../support/sample-home';

const databaseFile = () => device.path('Documents/SQLite/declutter.db');

test('a newer database is refused and left untouched', async () => {
  await given({ entries: [anEntry('Mug')] }, { 'photos/a.jpg': await aJpeg() });
  await query('PRAGMA user_version = 99');
  await closeDatabase();
  const before = readFileSync(databaseFile());
  await launch();
  await see(/Update the app/);
  await tap('Try again');
  expect(readFileSync(databaseFile()).equals(before)).toBe(true);
  expect(device.photos()).toEqual(['photos/a.jpg']);
});

test('a damaged database is never wiped', async () => {
  mkdirSync(device.path('Documents/SQLite'));
  writeFileSync(databaseFile(), 'not a database '.repeat(99));
  await launch();
  await see('Your records could not be opened');
  expect(readFileSync(databaseFile(), 'utf8')).toBe('not a database '.repeat(99));
});

test('a first launch that fails midway works on a retry', async () => {
  device.failOn(/COMMIT/);
  await launch();
  await see('Your records could not be opened');
  device.before = null;
  await tap('Try again');
  await see('Clear one thing to get started');
});

test('a crash shows a message with a retry, not a blank screen', async () => {
  await given({ entries: [anEntry('Mug')] });
  await launch();
  device.failOn(/FROM entries e/);
  await tab('Journal');
  await see('Something went wrong');
  device.before = null;
  console.error.mockClear();
  await tap('Try again');
  await tab('Journal');
  expect(rowNames()).toEqual(['Mug']);
});
