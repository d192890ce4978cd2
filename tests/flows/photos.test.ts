import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { camera } from '../phone/camera';
import { device } from '../phone/device';
import { cacheCopy } from '../phone/file-system';
import { sharp } from '../phone/outside';
import {
  eventually,
  field,
  formIsOpen,
  kill,
  launch,
  openRow,
  restart,
  save,
  screen,
  see,
  settle,
  startLogging,
  tab,
  tap,
} from '../support/app';
import { sidewaysJpeg } from '../support/images';
import { aJpeg, given, storedEntries } from '../support/records';
import { anEntry } from '../support/sample-home';

const fileOf = (path) => readFileSync(device.path('Documents', path));
const noPhotoRemains = () =>
  eventually(() => expect([...device.photos(), ...device.filesIn('Caches')]).toEqual([]));

async function attach(bytes, button = 'Choose photo') {
  camera.photo = bytes;
  await tap(button);
  await eventually(() => expect(screen.queryByText('Preparing photo…')).toBeNull());
  await settle();
}

async function logWithPhoto(bytes) {
  await startLogging('Coat', 'Trash');
  await attach(bytes);
  await save();
  return (await storedEntries()).at(-1).photoPath;
}

test('a photo is stored square, upright, at most 1600 px and without tags', async () => {
  await launch();
  const large = sharp(fileOf(await logWithPhoto(await sidewaysJpeg(sharp))));
  const { format, width, height, exif, orientation } = await large.metadata();
  expect({ format, width, height, exif, orientation }).toEqual({
    format: 'jpeg',
    width: 1600,
    height: 1600,
  });
  const [red] = await large.extract({ left: 1500, top: 100, width: 1, height: 1 }).raw().toBuffer();
  expect(red).toBeGreaterThan(200);

  const png = await sharp(await aJpeg('teal', 300, 200))
    .png()
    .toBuffer();
  expect(await sharp(fileOf(await logWithPhoto(png))).metadata()).toMatchObject({
    format: 'jpeg',
    width: 200,
    height: 200,
  });
  expect([camera.unreleased, device.filesIn('Caches')]).toEqual([0, []]);
});

test('no file remains after replace, delete or discard, and cancelling a replacement keeps the first', async () => {
  await launch('/journal');
  const first = await logWithPhoto(await aJpeg('red'));
  await openRow('Coat');
  await tap('Edit');
  await attach(await aJpeg('blue'));
  await tap('Cancel');
  await tap('Discard');
  expect(device.photos()).toEqual([first]);

  await tap('Edit');
  await attach(await aJpeg('green'));
  await attach(await aJpeg('blue'), 'Take photo');
  await save();
  const [{ photoPath: second }] = await storedEntries();
  expect(second).not.toBe(first);
  expect(device.photos()).toEqual([second]);

  await tap('Delete');
  await tap('Delete');
  await startLogging('Hat', 'Trash');
  await attach(await aJpeg());
  await tap('Cancel');
  await tap('Discard');
  await noPhotoRemains();
});

test('Remove photo and Undo leave no file, and Save & next keeps the saved one', async () => {
  await launch();
  await startLogging('Coat', 'Trash');
  await attach(await aJpeg());
  await tap('Remove photo');
  await noPhotoRemains();
  await attach(await aJpeg());
  await tap('Save & next');
  expect(device.photos()).toEqual([(await storedEntries())[0].photoPath]);
  await tap('Undo');
  await noPhotoRemains();
});

test('Save waits for a photo that is still being prepared', async () => {
  await launch();
  await startLogging('Coat', 'Trash');
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  device.before = (kind, what) => (kind === 'file' && what.startsWith('write') ? slow : undefined);
  camera.photo = await aJpeg();
  await tap('Take photo');
  await tap('Save');
  finish();
  await see('Saved “Coat”');
  expect(await storedEntries()).toMatchObject([{ photoPath: device.photos()[0] }]);
});

test.each([/write ImageManipulator/, /write .*photos/])(
  'a full disk at %s gives a toast and keeps the form',
  async (step) => {
    await launch();
    await startLogging('Coat', 'Trash');
    device.failOn(step);
    await attach(await aJpeg());
    await see(/The photo could not be saved/);
    expect(field('Item name').props.value).toBe('Coat');
    await noPhotoRemains();
  },
);

test('a file that is no photo, and a refused library, are explained', async () => {
  await launch('/log');
  await attach(Buffer.from('not a photo'));
  await see(/could not be read as a photo/);
  camera.allowed = false;
  await tap('Choose photo');
  await see(/Photo access is off/);
});

test('a draft keeps its photo through a restart, whose sweep removes strays', async () => {
  await launch();
  await startLogging('Coat', 'Trash');
  await attach(await aJpeg());
  const kept = device.photos();
  await kill();
  writeFileSync(device.path('Documents/photos/stray.jpg'), 'left by a crash');
  await launch('/log');
  await eventually(() => expect(device.photos()).toEqual(kept));
  await save();
  expect(await storedEntries()).toMatchObject([{ name: 'Coat', photoPath: kept[0] }]);
});

test('when the app is ended behind the camera, it reopens the form with the photo', async () => {
  await launch();
  await startLogging('Coat', 'Trash');
  camera.whileOpen = () => new Promise(() => {});
  await tap('Take photo');
  await kill();
  camera.interrupted = cacheCopy('ImagePicker', await aJpeg());
  await launch();
  await eventually(() => screen.getByLabelText('Attached photo'));
  await save();
  expect(await storedEntries()).toMatchObject([{ name: 'Coat', photoPath: device.photos()[0] }]);
  await restart();
  expect(formIsOpen()).toBe(false);
});

test('photos still show after the app’s folder moves, and a missing one shows a placeholder', async () => {
  const coat = anEntry('Coat', { photoPath: 'photos/coat.jpg' });
  await given({ entries: [coat] }, { [coat.photoPath]: await aJpeg() });
  await launch();
  await kill();
  device.moveAppFolder();
  await launch();
  await tab('Journal');
  expect(screen.getByTestId('photo', { includeHiddenElements: true }).props.source.uri).toContain(
    '-moved/Documents/photos/coat.jpg',
  );
  await openRow('Coat');
  await tap('View photo full-screen');
  await tap('Close photo');

  rmSync(device.path('Documents', coat.photoPath));
  await restart('/journal');
  expect(
    screen.getByTestId('photo-placeholder', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
