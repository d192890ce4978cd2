import { readDraftPhotos } from '@/entities/draft';
import { sweepStrayPhotos } from '@/features/entry-actions';
import { closeDatabase, openDatabase, read } from '@/shared/db';
import { Refusal } from '@/shared/lib/refusal';
import { markLaunch } from '@/shared/platform/photo-store';
import { device } from '../phone/device';
import { aJpeg, query, stored } from '../support/records';
import { seededRandom } from '../support/sample-home';
import { SEEDED } from '../support/seeded';
import { ACTIONS, emptyModel, FRESH, REFUSED } from './actions';

const STEPS = Number(process.env.MODEL_STEPS ?? 1500);
const LOTTERY = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));
const UUID = /(photos\/)?[\da-f]{8}-[\da-f-]{27}(\.jpg)?/g;

/** In one order, and with whatever the app has just made up replaced by FRESH. */
function comparable(records, known) {
  const plain = JSON.parse(
    JSON.stringify(records).replace(UUID, (id) => (known.has(id) ? id : FRESH)),
  );
  for (const list of ['spaces', 'focuses', 'entries', 'followThroughs'])
    plain[list].sort((a, b) => a.id.localeCompare(b.id));
  return plain;
}

async function expectNoOrphans({ entries, focuses, draftPhoto }, { straysPossible }) {
  const used = [...entries.map((entry) => entry.photoPath), draftPhoto].filter(Boolean).sort();
  expect(
    straysPossible ? device.photos().filter((path) => used.includes(path)) : device.photos(),
  ).toEqual(used);
  expect(focuses.filter((focus) => focus.state === 'active').length).toBeLessThanOrEqual(1);
  expect(await query('PRAGMA foreign_key_check')).toEqual([]);
  expect(await query('SELECT space_id, outcome, items, cents, valued FROM space_tallies')).toEqual(
    await query(`SELECT coalesce(space_id, '') space_id, outcome, count(*) items, coalesce(sum(value_cents), 0) cents,
      count(value_cents) valued FROM entries GROUP BY 1, 2 ORDER BY 1, 2`),
  );
  expect(await query('SELECT * FROM day_tallies')).toEqual(
    await query('SELECT day, count(*) items FROM entries GROUP BY day'),
  );
}

/** Makes one step fail, or fills the disk from that step on. Returns whether it struck. */
function injectFault(pick) {
  const at = pick([1, 2, 3, 4, 5, 6, 8, 12]);
  const fullDisk = pick([true, false]);
  let step = 0;
  let struck = false;
  device.before = (_, what) => {
    step += 1;
    if (fullDisk ? step < at || !/^(write|COMMIT|VACUUM)/.test(what) : step !== at) return;
    struck = true;
    throw new Error('injected fault');
  };
  return () => struck;
}

test(
  `${STEPS} random actions, with faults and restarts, leave the records as the model has them`,
  async () => {
    const random = seededRandom(SEEDED.seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const jpeg = await aJpeg('teal', 8, 8);
    const backups = [];
    const seen = { succeeded: new Set(), faults: 0, restarts: 0 };
    let model = emptyModel();
    let undo = null;
    let straysPossible = false;
    await openDatabase();

    for (let step = 1; step <= STEPS;) {
      const name = pick(LOTTERY);
      const now = new Date(Date.UTC(2026, 5, 10) + step * 1000);
      const someIds = model.entries.filter(() => random() < 0.15).map(({ id }) => id);
      let offered = null;
      const offerUndo = (action) => (offered = action);
      const action = ACTIONS[name][1]({
        model,
        pick,
        now,
        jpeg,
        someIds,
        backups,
        undo,
        offerUndo,
      });
      if (!action) continue;
      step += 1;

      const known = new Set(JSON.stringify([model, backups[0]?.model]).match(UUID));
      const next = structuredClone(model);
      const refused = action.model(next) === REFUSED;
      const struck = random() < 0.2 ? injectFault(pick) : () => false;
      const error = await action.real().then(
        () => null,
        (thrown) => thrown,
      );
      device.before = null;
      undo = offered;

      if (!struck())
        expect([step, name, error]).toEqual([step, name, refused ? expect.any(Refusal) : null]);
      if (!error) seen.succeeded.add(name);
      seen.faults += Number(struck());
      // A fault can stop a file from being deleted. The next launch has to make up for it.
      straysPossible ||= struck();
      if (random() < (straysPossible ? 0.4 : 0.02)) {
        await closeDatabase();
        await openDatabase();
        markLaunch();
        await sweepStrayPhotos();
        seen.restarts += 1;
        straysPossible = false;
      }

      const actual = { ...(await stored()), draftPhoto: (await read(readDraftPhotos))[0] ?? null };
      const applied = !error || /records are erased/.test(error.message);
      expect([step, name, comparable(actual, known)]).toEqual([
        step,
        name,
        comparable(applied ? next : model, known),
      ]);
      await expectNoOrphans(actual, { straysPossible });
      // Equal to the model but for the new ids, which it learns here.
      model = actual;
    }

    expect([...seen.succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
    expect(Math.min(seen.faults, seen.restarts)).toBeGreaterThan(STEPS / 20);
    if (process.env.MODEL_STEPS)
      process.stdout.write(`${seen.faults} faults, ${seen.restarts} restarts\n`);
  },
  120_000 + STEPS * 50,
);
