import { strToU8, zipSync } from 'fflate';

const THINGS =
  'coat lamp blender boxes markers lantern shoes belts mug vase chair kettle cables magazines towels jeans toaster drill frames puzzle blanket shampoo candles books helmet'.split(
    ' ',
  );
const KINDS = 'Old Wool Desk Spare Broken Blue Camping Running Glass Travel Kids’ Garden'.split(
  ' ',
);
const SPACES = 'Kitchen Garage Closet Bedroom Bathroom Office Attic Hallway Basement Shed'.split(
  ' ',
);
const OUTCOMES = ['donate', 'donate', 'sell', 'recycle', 'trash', 'relocate', 'use_up'];
const DAY_MS = 86_400_000;

export function seededRandom(seed: number) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

let made = 0;
export const testId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

const LONG_AGO = '2020-01-01T00:00:00.000Z';

export const aSpace = (name: string, more = {}) => ({
  id: testId(),
  name,
  sortOrder: made,
  archived: false,
  createdAt: LONG_AGO,
  ...more,
});

export const anEntry = (name: string, more = {}) => ({
  id: testId(),
  name,
  outcome: 'trash',
  spaceId: null,
  photoPath: null,
  note: '',
  valueCents: null,
  loggedAt: '2026-06-10T12:10:00Z',
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  focusId: null,
  ...more,
});

export const aTask = (entry, more = {}) => ({
  id: testId(),
  entryId: entry.id,
  nextStep: '',
  status: 'todo',
  createdAt: entry.loggedAt,
  completedAt: null,
  ...more,
});

export const aFocus = (space, more = {}) => ({
  id: testId(),
  spaceId: space.id,
  targetCount: null,
  startedAt: LONG_AGO,
  endedAt: null,
  state: 'active',
  ...more,
});

/** The contents of data.json. */
export const aHome = (records = {}) => ({
  format: 'home-decluttering-tracker',
  schemaVersion: 1,
  exportedAt: LONG_AGO,
  settings: { currencySymbol: '$', weekStart: 'mon', reminderTime: null },
  spaces: [],
  entries: [],
  followThroughs: [],
  focuses: [],
  ...records,
});

/** A generated home whose entries end at `now` and reach back up to ten years. */
export function sampleHome(size: number, { seed = 1, now = Date.now(), photoEvery = 0 } = {}) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const hex = (digits) => Array.from({ length: digits }, () => pick('0123456789abcdef')).join('');
  // Random, as real ids are: ordered ones would flatter the indexes.
  const id = () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
  const span = Math.min(size / 3, 3650) * DAY_MS;
  const spaces = SPACES.map((name, sortOrder) => aSpace(name, { id: id(), sortOrder }));
  const followThroughs = [];

  const entries = Array.from({ length: size }, (_, index) => {
    const outcome = pick(OUTCOMES);
    const passesOn = outcome === 'donate' || outcome === 'sell';
    const at = new Date(now - (span * (size - index - random() * 0.9)) / size).toISOString();
    const entry = anEntry(`${pick(KINDS)} ${pick(THINGS)}`, {
      id: id(),
      outcome,
      spaceId: random() < 0.05 ? null : spaces[Math.floor(random() ** 2 * spaces.length)].id,
      photoPath: photoEvery && index % photoEvery === 0 ? `photos/${id()}.jpg` : null,
      note: random() < 0.15 ? `Kept next to the ${pick(THINGS)} for years` : '',
      valueCents: passesOn && random() < 0.8 ? Math.ceil(random() * 80) * 50 : null,
      loggedAt: at,
      createdAt: at,
      updatedAt: at,
    });
    if (passesOn) {
      const done = random() < (index > size - 15 ? 0.2 : 0.95);
      const nextStep = outcome === 'sell' ? 'List it online' : 'Drop off';
      followThroughs.push(
        aTask(entry, { id: id(), nextStep, ...(done && { status: 'completed', completedAt: at }) }),
      );
    }
    return entry;
  });
  return aHome({ spaces, entries, followThroughs });
}

export const photosOf = (home, bytesFor) =>
  Object.fromEntries(
    home.entries
      .filter((entry) => entry.photoPath)
      .map((entry) => [entry.photoPath, bytesFor(entry)]),
  );

/** An export, zipped by another library than the app's own writer. */
export const zipHome = (home, files = {}, level: 0 | 6 = 0) =>
  zipSync({ 'data.json': strToU8(JSON.stringify(home)), ...files }, { level });
