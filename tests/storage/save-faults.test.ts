import { importPhoto, saveEntry, sweepStrayPhotos } from '@/features/entry-actions';
import { closeDatabase, openDatabase } from '@/shared/db';
import { markLaunch } from '@/shared/platform/photo-store';
import { device } from '../phone/device';
import { cacheCopy } from '../phone/file-system';
import { aJpeg, given, stored } from '../support/records';
import { anEntry } from '../support/sample-home';

const old = anEntry('Old', { photoPath: 'photos/old.jpg' });

test.each([
  ['a new entry', null],
  ['an edit', old.id],
])('a fault at each step of saving %s leaves all of it or none', async (_, editedId) => {
  const jpeg = await aJpeg();
  const outcomes = new Set();
  for (let failing = 1, reached = true; reached; failing += 1) {
    await closeDatabase();
    device.reset();
    await given({ entries: [old] }, { [old.photoPath]: jpeg });
    const before = await stored();

    let step = 0;
    device.before = () => {
      if (++step === failing) throw new Error('disk I/O error');
    };
    const input = {
      name: 'Coat',
      outcome: 'sell',
      spaceId: null,
      newSpaceName: 'Loft',
      note: '',
      valueCents: 900,
      loggedAt: old.loggedAt,
      nextStep: 'List it',
    };
    const saved = await importPhoto(cacheCopy('ImagePicker', jpeg))
      .then((photoPath) => saveEntry({ ...input, photoPath }, editedId, new Date()))
      .catch(() => null);
    reached = step >= failing;
    device.before = null;
    outcomes.add(saved !== null);

    await closeDatabase();
    await openDatabase();
    markLaunch();
    await sweepStrayPhotos();
    const after = await stored();
    if (saved) {
      expect(after.entries.at(-1)).toEqual({ ...saved, name: 'Coat', spaceId: after.spaces[0].id });
      expect(after.followThroughs).toMatchObject([{ entryId: saved.id, nextStep: 'List it' }]);
    } else {
      expect(after).toEqual(before);
    }
    expect(device.photos()).toEqual(after.entries.map((entry) => entry.photoPath).sort());
  }
  expect(outcomes).toEqual(new Set([false, true]));
});
