import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EVERY_ENTRY, readTallies, sumOf } from '@/entities/entry';
import { openDatabase, read } from '@/shared/db';
import { device } from '../phone/device';
import { everything, restoreBytes } from '../support/backup';
import { launch, restart, rowNames, screen, type } from '../support/app';

// Each folder is what a released version stored. They are never edited or removed.
const FIXTURES = join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES))('%s', (version) => {
  const fixture = (name) => join(FIXTURES, version, name);
  const expected = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

  test('its database opens whole, with its totals, search and draft', async () => {
    cpSync(fixture('Documents'), device.path('Documents'), { recursive: true });
    await launch('/journal');
    expect(await everything()).toMatchObject(expected);
    expect(sumOf(await read((sql) => readTallies(sql, EVERY_ENTRY))).items).toBe(
      expected.entries.length,
    );
    await type('Search', 'echarpe');
    expect(rowNames()).toEqual(['Écharpe']);
    await restart('/log');
    expect(screen.getByLabelText('Item name').props.value).toBe('Desk lamp');
  });

  test('its export restores whole', async () => {
    await openDatabase();
    await restoreBytes(readFileSync(fixture('export.zip')));
    expect(await everything()).toMatchObject(expected);
  });
});
