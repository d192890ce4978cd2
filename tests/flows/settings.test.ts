import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { camera } from '../phone/camera';
import { device } from '../phone/device';
import { File } from '../phone/file-system';
import { notifications } from '../phone/notifications';
import { transfers } from '../phone/transfers';
import {
  choose,
  control,
  eventually,
  field,
  isShown,
  launch,
  restart,
  rows,
  screen,
  see,
  startLogging,
  tab,
  tap,
  textOf,
  tick,
  type,
} from '../support/app';
import { aJpeg, given, stored } from '../support/records';
import { aFocus, aHome, anEntry, aSpace, aTask, zipHome } from '../support/sample-home';
import { unzip } from '../support/zip';

const shed = aSpace('Secret shed');
const coat = anEntry('Secret coat', {
  outcome: 'donate',
  valueCents: 500,
  spaceId: shed.id,
  photoPath: 'photos/coat.jpg',
  note: 'Secret note',
});
const home = {
  spaces: [shed],
  focuses: [aFocus(shed)],
  entries: [coat],
  followThroughs: [aTask(coat, { nextStep: 'Secret step' })],
};
const sharedBytes = () => readFileSync(fileURLToPath(transfers.shared.uri));

async function openSettings(withPhoto = true) {
  await given(home, withPhoto ? { [coat.photoPath]: await aJpeg() } : {});
  await launch('/settings');
}

test('the currency symbol is checked, and used everywhere', async () => {
  await openSettings();
  await type('Currency symbol', 'euro');
  await see(/up to 3 characters/);
  await type('Currency symbol', '€');
  await restart('/journal');
  expect(rows()[0]).toContain('€5.00');
});

test('Erase needs the word, and leaves no readable trace', async () => {
  await openSettings();
  await tap('Daily reminder', 'switch');
  await tap('Export all data');
  await see('Export made');
  await tap('Back');
  camera.photo = await aJpeg();
  await startLogging('Secret draft', 'Trash');
  await tap('Take photo');
  await eventually(() => screen.getByLabelText('Attached photo'));
  await restart('/settings');
  await type('Currency symbol', '€');

  await tap('Erase all data');
  await type('Type ERASE', 'ERAS');
  expect(control('button', 'Erase')).toBeDisabled();
  await type('Type ERASE', 'ERASE');
  await tap('Erase');
  await see('All data erased');

  const { format, schemaVersion, exportedAt, ...nothing } = aHome();
  expect(await stored()).toEqual(nothing);
  expect([field('Currency symbol').props.value, isShown('Never exported')]).toEqual(['$', true]);
  expect([device.photos(), device.filesIn('Caches'), notifications.times()]).toEqual([[], [], []]);
  for (const file of device.filesIn('Documents')) {
    expect(readFileSync(device.path('Documents', file), 'latin1')).not.toMatch(
      /secret|2026-06-10/i,
    );
  }
});

describe('export', () => {
  test('goes to the share sheet, and Settings shows its date', async () => {
    await openSettings();
    await tap('Export all data');
    await see(/Last export: Today, 12:10/);
    expect(transfers.shared).toMatchObject({
      uri: expect.stringMatching(/decluttering-2026-06-10.zip$/),
      mimeType: 'application/zip',
    });
    expect(Object.keys(unzip(sharedBytes()))).toEqual([
      'data.json',
      'entries.csv',
      'photos/coat.jpg',
    ]);
  });

  test('reports a missing photo and goes on', async () => {
    await openSettings(false);
    await tap('Export all data');
    await see('Export made, with 1 photo missing');
  });

  test('without sharing, says so and leaves the file in the cache', async () => {
    transfers.canShare = false;
    await openSettings();
    await tap('Export all data');
    await see('Sharing is not available on this device.');
    expect([device.filesIn('Caches'), isShown('Never exported')]).toEqual([
      ['exports/decluttering-2026-06-10.zip'],
      true,
    ]);
  });

  test('on a full disk leaves no partial file', async () => {
    await openSettings();
    device.failOn(/write .*zip/);
    await tap('Export all data');
    await see(/may be out of space/);
    expect(device.filesIn('Caches')).toEqual([]);
  });

  test('shows progress, and can be cancelled', async () => {
    await openSettings();
    let goOn;
    const slow = new Promise((resolve) => (goOn = resolve));
    device.before = (_, what) => (/write .*zip/.test(what) ? slow : undefined);
    await tap('Export all data');
    await eventually(() => control('progressbar', 'Exporting'));
    await tap('Cancel');
    goOn();
    await see('Export cancelled');
    expect([device.filesIn('Caches'), transfers.shared]).toEqual([[], null]);
  });

  test('past 4 GB is refused, and offered without photos', async () => {
    await openSettings();
    const size = jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2 ** 32);
    await tap('Export all data');
    await see(/at most 4 GB/);
    size.mockRestore();
    await tap('Export without photos');
    await see('Export made');
    expect(Object.keys(unzip(sharedBytes()))).toEqual(['data.json', 'entries.csv']);
  });

  test('of the Journal’s view is a CSV of just those entries', async () => {
    const lastYear = { loggedAt: '2025-05-01T08:05:00+02:00' };
    await given({
      entries: [
        anEntry('Rug', { outcome: 'donate', valueCents: 4005, ...lastYear }),
        anEntry('Rag', lastYear),
        anEntry('Hat', { outcome: 'donate' }),
      ],
    });
    await launch('/journal');
    await tick('Donate');
    await tap('Dates');
    await choose('2025');
    await tap('More actions');
    await tap('Export as CSV');
    await eventually(() => expect(transfers.shared?.mimeType).toBe('text/csv'));
    expect(sharedBytes().toString()).toBe(
      '\ufeffDate,Time,Item,Outcome,Space,Value,Note,Follow-through,Next step,Completed on\r\n2025-05-01,08:05,Rug,Donate,,40.05,,,,\r\n',
    );
  });
});

describe('restore', () => {
  test('shows the counts first, and changes nothing until Restore', async () => {
    await launch('/settings');
    transfers.toPick = zipHome(aHome(home));
    await tap('Restore from export');
    await see(/adds 1 entry, 0 photos, 1 follow-through, 1 space, 1 focus.\s+1 photo missing/);
    await tap('Cancel');
    expect((await stored()).entries).toEqual([]);

    await tap('Restore from export');
    await tap('Restore');
    await see('Restored 1 entry, 1 photo missing');
    expect(device.filesIn('Caches')).toEqual([]);
    await tap('Back');
    expect(textOf('today-count')).toBe('1');
    await tab('Journal');
    expect(
      screen.getByTestId('photo-placeholder', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('is not reported as failed when only the picker’s copy cannot be deleted', async () => {
    await launch('/settings');
    transfers.toPick = zipHome(aHome(home));
    device.failOn(/delete .*DocumentPicker/);
    await tap('Restore from export');
    await tap('Restore');
    await see(/^Restored 1 entry/);
    expect(isShown('Nothing was restored')).toBe(false);
  });

  test('names what is wrong with a file', async () => {
    await launch('/settings');
    transfers.toPick = zipHome(aHome({ schemaVersion: 2 }));
    await tap('Restore from export');
    await see(/Update the app/);
    await tap('OK');
  });
});
