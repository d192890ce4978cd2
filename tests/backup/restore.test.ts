import { strToU8, zipSync } from 'fflate';
import { sweepStrayPhotos } from '@/features/entry-actions';
import { closeDatabase, openDatabase } from '@/shared/db';
import { Cancelled } from '@/shared/lib/job';
import { markLaunch } from '@/shared/platform/photo-store';
import { device } from '../phone/device';
import { everything, exportBytes, restoreBytes } from '../support/backup';
import { given, stored } from '../support/records';
import { aFocus, aHome, anEntry, aSpace, aTask, photosOf, zipHome } from '../support/sample-home';

const bytes = (text) => strToU8(text.repeat(50));
const hall = aSpace('Hall');
const mine = anEntry('Mine', { spaceId: hall.id, photoPath: 'photos/mine.jpg' });
const coat = anEntry('Coat', { photoPath: 'photos/coat.jpg' });
const incoming = aHome({ entries: [coat], followThroughs: [aTask(coat)] });
const coatPhoto = { [coat.photoPath]: bytes('coat') };

beforeEach(() =>
  given(
    { spaces: [hall], focuses: [aFocus(hall)], entries: [mine] },
    { [mine.photoPath]: bytes('mine') },
  ),
);

describe('it only adds', () => {
  test('a record that is here stays as it is, and a task comes only with its new entry', async () => {
    const before = await everything();
    const changed = { ...mine, name: 'Changed' };
    const plan = await restoreBytes(
      zipHome(
        aHome({
          settings: { currencySymbol: '€', weekStart: 'sun', reminderTime: null },
          spaces: [{ ...hall, name: 'Renamed' }],
          entries: [changed],
          followThroughs: [aTask(changed)],
        }),
        { [mine.photoPath]: bytes('other') },
      ),
    );
    expect(plan.entriesAlreadyHere).toBe(1);
    expect(await everything()).toEqual(before);
  });

  test('a taken space name maps to the device’s, and a second running focus is ended', async () => {
    const [twin, archivedTwin] = [aSpace(' HALL'), aSpace('Hall', { archived: true })];
    const focus = aFocus(twin);
    const entries = [
      anEntry('A', { spaceId: twin.id, focusId: focus.id }),
      anEntry('B', { spaceId: archivedTwin.id }),
    ];
    const zip = zipHome(aHome({ spaces: [twin, archivedTwin], focuses: [focus], entries }));
    await restoreBytes(zip);
    const once = await stored();
    expect(once).toMatchObject({
      spaces: [hall, { id: archivedTwin.id }],
      focuses: [{ state: 'active' }, { id: focus.id, spaceId: hall.id, state: 'ended' }],
      entries: [mine, { spaceId: hall.id, focusId: focus.id }, { spaceId: archivedTwin.id }],
    });
    await restoreBytes(zip);
    expect(await stored()).toEqual(once);
  });

  test('an incoming photo never replaces one of the same name', async () => {
    const { photos: before } = await everything();
    await restoreBytes(
      zipHome(aHome({ entries: [anEntry('Other', { photoPath: mine.photoPath })] }), {
        [mine.photoPath]: bytes('other'),
      }),
    );
    const { photos, entries } = await everything();
    expect(photos).toEqual({
      ...before,
      [entries[1].photoPath]: Buffer.from(bytes('other')).toString('base64'),
    });
    expect(Object.keys(photos)).toHaveLength(2);
  });
});

describe('an export as people pass it on', () => {
  const json = JSON.stringify(incoming, null, 2);
  const inFolder = (folder, separator = '/') => ({
    [`${folder}${separator}data.json`]: strToU8(json),
    [`${folder}${separator}photos${separator}coat.jpg`]: bytes('coat'),
  });

  test.each([
    [
      'zipped again by Finder',
      {
        'My export/': new Uint8Array(),
        ...inFolder('My export'),
        '__MACOSX/My export/._data.json': bytes('x'),
        '__MACOSX/My export/photos/._coat.jpg': bytes('x'),
        'My export/.DS_Store': bytes('x'),
      },
    ],
    ['zipped again with backslashes', inFolder('Выгрузка', '\\')],
    [
      'saved by Notepad',
      { 'data.json': strToU8(`\ufeff${json.replaceAll('\n', '\r\n')}`), ...coatPhoto },
    ],
  ])('%s gives the same result', async (_, files) => {
    // Hermes has none, so the reader must not lean on it.
    const { DecompressionStream } = globalThis;
    globalThis.DecompressionStream = undefined;
    await restoreBytes(zipSync(files, { level: 6 })).finally(() =>
      Object.assign(globalThis, { DecompressionStream }),
    );
    const { entries, photos } = await everything();
    expect(entries).toEqual([mine, coat]);
    expect(photos[coat.photoPath]).toBe(Buffer.from(bytes('coat')).toString('base64'));
  });

  test('with a photo removed, restores every entry and counts the photo', async () => {
    expect(await restoreBytes(zipHome(incoming))).toMatchObject({
      missingPhotos: 1,
      entries: [coat],
    });
  });
});

describe('a file that cannot be restored is named for what it is, and changes nothing', () => {
  const good = zipHome(incoming, coatPhoto);
  const withEntry = (fields) => zipHome(aHome({ entries: [{ ...coat, ...fields }] }));
  const deflated = zipHome(incoming, coatPhoto, 6);
  const altered = (change, zip = good) => {
    const copy = Buffer.from(zip);
    change(copy, copy.indexOf('PK\x01\x02'));
    return copy;
  };

  test.each([
    [
      'a newer version',
      zipHome(aHome({ schemaVersion: 2, entries: 'anything' })),
      /Update the app/,
    ],
    ['a cut-off ZIP', good.slice(0, -30), /damaged. It is cut off/],
    ['an empty file', new Uint8Array(), /damaged. The file is empty/],
    ['some other ZIP', zipSync({ 'readme.txt': bytes('hello') }), /not an export of this app/],
    ['another app’s data.json', zipHome({ items: [] }), /not an export of this app/],
    ['no ZIP at all', bytes('%PDF'), /not an export of this app/],
    [
      'two exports in one',
      zipSync({ 'a/data.json': bytes('x'), 'b/data.json': bytes('x') }),
      /more than one export/,
    ],
    [
      'a password',
      altered((zip, directory) => (zip[directory + 8] |= 1), deflated),
      /has a password/,
    ],
    ['broken JSON', zipSync({ 'data.json': bytes('{') }), /damaged. data.json is not valid JSON/],
    [
      'a changed byte in a photo',
      altered((zip) => (zip[zip.indexOf('coatcoat')] ^= 1)),
      /damaged. photos\/coat.jpg cannot be read/,
    ],
    [
      'a changed byte in the records',
      altered((zip) => (zip[zip.indexOf('Coat')] ^= 1)),
      /damaged. data.json cannot be read/,
    ],
    [
      'records past the limit',
      altered((zip, directory) => zip.writeUInt32LE(3e8, directory + 24), deflated),
      /records can be at most 250 MB/,
    ],
    [
      'a photo path outside photos/',
      withEntry({ photoPath: '../SQLite/x' }),
      /Entry 1, photoPath: The photo is not a file in the photos folder/,
    ],
    [
      'a photo path that climbs out',
      withEntry({ photoPath: 'photos/../../x.jpg' }),
      /Entry 1, photoPath/,
    ],
    ['an impossible date', withEntry({ loggedAt: '2026-02-30T10:00:00Z' }), /Entry 1, loggedAt/],
    [
      'a time without an offset',
      withEntry({ loggedAt: '2026-02-03T10:00:00' }),
      /Entry 1, loggedAt/,
    ],
    ['a missing field', withEntry({ note: undefined }), /Entry 1, note: It is missing/],
    ['a value on Trash', withEntry({ valueCents: 5 }), /Only Sell and Donate/],
    [
      'an unknown space',
      withEntry({ spaceId: coat.id }),
      /Entry 1: Its space is not in the export/,
    ],
    ['a repeated id', zipHome(aHome({ entries: [coat, coat] })), /Entry 2: Its id is used twice/],
    [
      'two tasks for an entry',
      zipHome({ ...incoming, followThroughs: [aTask(coat), aTask(coat)] }),
      /Follow-through 2/,
    ],
  ])('%s', async (_, file, message) => {
    const before = [await everything(), device.filesIn('Documents')];
    await expect(restoreBytes(file)).rejects.toThrow(message);
    expect([await everything(), device.filesIn('Documents')]).toEqual(before);
  });
});

describe('a restore that stops at photo 700 of 1,500 leaves earlier data and no stray file', () => {
  const home = aHome({
    entries: Array.from({ length: 1500 }, (_, n) =>
      anEntry('Box', { photoPath: `photos/${n}.jpg` }),
    ),
  });
  const zip = zipHome(
    home,
    photosOf(home, () => bytes('x')),
  );
  const at700 = (stop) =>
    (device.before = (_, what) => (/write .*photos.700/.test(what) ? stop() : undefined));

  test('when the disk fills up', async () => {
    const before = await everything();
    at700(() => Promise.reject(new Error('full')));
    await expect(restoreBytes(zip)).rejects.toThrow('full');
    expect(await everything()).toEqual(before);
  });

  test('when it is cancelled', async () => {
    const before = await everything();
    const controller = new AbortController();
    at700(() => controller.abort());
    await expect(restoreBytes(zip, { signal: controller.signal, report() {} })).rejects.toThrow(
      Cancelled,
    );
    expect(await everything()).toEqual(before);
  });

  test('when the app is killed', async () => {
    const before = await everything();
    await new Promise((killed) => {
      at700(() => new Promise(killed));
      void restoreBytes(zip);
    });
    expect(device.photos()).toHaveLength(701);
    await closeDatabase();
    await openDatabase();
    markLaunch();
    await sweepStrayPhotos();
    expect(await everything()).toEqual(before);
  });
});

test('more files than a ZIP can hold are refused before any is read', async () => {
  await given({
    entries: Array.from({ length: 65_533 }, (_, n) =>
      anEntry('Box', { photoPath: `photos/${n}.jpg` }),
    ),
  });
  await expect(exportBytes()).rejects.toThrow('at most 65,535 files');
  expect(device.filesIn('Caches')).toEqual([]);
});
