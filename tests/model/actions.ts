// Every user action, twice: as the app does it, and on a plain in-memory model of the records.
import { putDraft, removeDraft } from '@/entities/draft';
import { OUTCOMES } from '@/entities/entry';
import { beginFocus, endActiveFocus } from '@/entities/focus';
import { saveSettings } from '@/entities/settings';
import { ensureSpace, nudgeSpace, updateSpace } from '@/entities/space';
import { eraseEverything } from '@/features/backup';
import {
  completeTasks,
  deleteEntries,
  importPhoto,
  moveEntries,
  releasePhotos,
  reopenTasks,
  saveEntry,
} from '@/features/entry-actions';
import { setReminder } from '@/features/reminder';
import { archiveSpace, deleteSpace } from '@/features/space-actions';
import { write } from '@/shared/db';
import { cacheCopy } from '../phone/file-system';
import { exportBytes, restoreBytes } from '../support/backup';
import { memoryScheduler } from '../support/memory-scheduler';

export const emptyModel = () => ({
  settings: { currencySymbol: '$', weekStart: 'mon', reminderTime: null },
  spaces: [],
  focuses: [],
  entries: [],
  followThroughs: [],
  draftPhoto: null,
});

/** Stands for an id or a path that the app makes up. */
export const FRESH = 'fresh';
export const REFUSED = 'refused';

const NAMES = ['Hall', 'hall', 'Shed', 'Loft', 'Кухня', 'КУХНЯ', 'Porch'];
const running = (model) => model.focuses.find((focus) => focus.state === 'active');
const namesake = (model, name) =>
  model.spaces.find((space) => !space.archived && space.name.toLowerCase() === name.toLowerCase());
const offered = (model) =>
  model.spaces.filter((space) => !space.archived).sort((a, b) => a.sortOrder - b.sortOrder);
const nextOrder = (model) => Math.max(-1, ...model.spaces.map((space) => space.sortOrder)) + 1;
const byId = (list, id) => list.find((record) => record.id === id);
const end = (focus, now) =>
  focus && Object.assign(focus, { state: 'ended', endedAt: now.toISOString() });

function removeEntries(model, ids) {
  model.entries = model.entries.filter(({ id }) => !ids.includes(id));
  model.followThroughs = model.followThroughs.filter(({ entryId }) => !ids.includes(entryId));
}

function save({ model, pick, now, jpeg }, before) {
  const outcome = pick(OUTCOMES);
  const at = now.toISOString();
  const photo = pick(['none', 'none', 'keep', 'new']);
  const fields = {
    name: pick(['Mug', 'Lamp', '😀']),
    outcome,
    spaceId: pick([null, before?.spaceId ?? null, ...offered(model).map(({ id }) => id)]),
    note: pick(['', 'Chipped']),
    valueCents: pick([null, 0, 1250]),
    loggedAt: `2026-06-0${pick([1, 2, 3])}T23:00:00${pick(['Z', '-07:00'])}`,
    photoPath: photo === 'keep' ? (before ? before.photoPath : model.draftPhoto) : null,
  };
  const nextStep = pick([null, '', 'Drop off']);
  return {
    async real() {
      const photoPath =
        photo === 'new' ? await importPhoto(cacheCopy('ImagePicker', jpeg)) : fields.photoPath;
      // The form releases the photos that it no longer holds.
      await saveEntry({ ...fields, photoPath, nextStep }, before?.id ?? null, now).finally(() =>
        releasePhotos([photoPath, model.draftPhoto]),
      );
    },
    model(next) {
      const entry = {
        ...(before ?? { id: FRESH, createdAt: at, focusId: running(next)?.id ?? null }),
        ...fields,
        ...(photo === 'new' && { photoPath: FRESH }),
        valueCents: ['sell', 'donate'].includes(outcome) ? fields.valueCents : null,
        updatedAt: at,
      };
      if (before) Object.assign(byId(next.entries, before.id), entry);
      else Object.assign(next, { draftPhoto: null }).entries.push(entry);
      const task = next.followThroughs.find(({ entryId }) => entryId === entry.id);
      if (nextStep === null)
        next.followThroughs = next.followThroughs.filter((other) => other !== task);
      else if (task) task.nextStep = nextStep;
      else
        next.followThroughs.push({
          id: FRESH,
          entryId: entry.id,
          nextStep,
          status: 'todo',
          createdAt: at,
          completedAt: null,
        });
    },
  };
}

function restoreInto(next, from, now) {
  if (next.entries.length === 0) next.settings = from.settings;
  const shift = nextOrder(next);
  const place = new Map();
  for (const space of from.spaces) {
    const here = byId(next.spaces, space.id) ?? (!space.archived && namesake(next, space.name));
    if (!here) next.spaces.push({ ...space, sortOrder: space.sortOrder + shift });
    place.set(space.id, here || space);
  }
  for (const focus of from.focuses.filter(({ id }) => !byId(next.focuses, id))) {
    const moved = { ...focus, spaceId: place.get(focus.spaceId).id };
    if (focus.state === 'active' && (running(next) || place.get(focus.spaceId).archived))
      end(moved, now);
    next.focuses.push(moved);
  }
  for (const entry of from.entries.filter(({ id }) => !byId(next.entries, id))) {
    next.entries.push({ ...entry, spaceId: place.get(entry.spaceId)?.id ?? null });
    next.followThroughs.push(...from.followThroughs.filter(({ entryId }) => entryId === entry.id));
  }
}

const withSpace = (plan) => (context) => {
  const space = context.pick(context.model.spaces);
  return space && plan(space, context);
};

/** Each is [weight, plan]. A plan is falsy when the action is not possible now. */
export const ACTIONS = {
  log: [22, (context) => save(context, null)],
  edit: [
    12,
    (context) =>
      context.model.entries.length > 0 && save(context, context.pick(context.model.entries)),
  ],

  draft: [
    4,
    ({ model, pick, jpeg }) => {
      const keep = pick([true, false]);
      return {
        async real() {
          const photoPath = keep ? await importPhoto(cacheCopy('ImagePicker', jpeg)) : null;
          await write((tx) =>
            keep ? putDraft(tx, null, { photoPath }) : removeDraft(tx, null),
          ).finally(() => releasePhotos([photoPath, model.draftPhoto]));
        },
        model: (next) => void (next.draftPhoto = keep ? FRESH : null),
      };
    },
  ],

  delete: [
    7,
    ({ someIds: ids }) => ({
      real: () => deleteEntries(ids),
      model: (next) => removeEntries(next, ids),
    }),
  ],

  move: [
    5,
    ({ model, someIds, pick, now, offerUndo }) => {
      const spaceId = pick([null, ...offered(model).map(({ id }) => id)]);
      const place = (next, where) =>
        someIds.forEach((id) => Object.assign(byId(next.entries, id), where(id)));
      const back = (next) => place(next, (id) => byId(model.entries, id));
      return {
        real: async () =>
          offerUndo({ real: (await moveEntries(someIds, spaceId, now)).undo, model: back }),
        model: (next) => place(next, () => ({ spaceId, updatedAt: now.toISOString() })),
      };
    },
  ],

  complete: [
    6,
    ({ model, someIds, now, offerUndo }) => ({
      async real() {
        const { undo } = await completeTasks(someIds, now);
        offerUndo({
          real: undo,
          model: (next) => void (next.followThroughs = model.followThroughs),
        });
      },
      model(next) {
        for (const task of next.followThroughs.filter(
          ({ entryId, status }) => someIds.includes(entryId) && status === 'todo',
        )) {
          Object.assign(task, { status: 'completed', completedAt: now.toISOString() });
        }
      },
    }),
  ],

  reopen: [
    3,
    ({ someIds }) => ({
      real: () => reopenTasks(someIds),
      model(next) {
        for (const task of next.followThroughs.filter(({ entryId }) => someIds.includes(entryId))) {
          Object.assign(task, { status: 'todo', completedAt: null });
        }
      },
    }),
  ],

  undo: [20, ({ undo }) => undo],

  addSpace: [
    5,
    ({ pick, now }) => {
      const name = pick(NAMES);
      return {
        real: () => write((tx) => ensureSpace(tx, ` ${name} `, now)),
        model: (next) =>
          void (
            namesake(next, name) ??
            next.spaces.push({
              id: FRESH,
              name,
              sortOrder: nextOrder(next),
              archived: false,
              createdAt: now.toISOString(),
            })
          ),
      };
    },
  ],

  renameOrUnarchive: [
    4,
    withSpace((space, { pick }) => {
      const changed = {
        ...space,
        name: pick(NAMES),
        archived: space.archived && pick([true, false]),
      };
      return {
        real: () => write((tx) => updateSpace(tx, changed)),
        model(next) {
          if (!changed.archived && (namesake(next, changed.name)?.id ?? space.id) !== space.id)
            return REFUSED;
          Object.assign(byId(next.spaces, space.id), changed);
        },
      };
    }),
  ],

  reorder: [
    2,
    withSpace((space, { pick }) => {
      const step = pick([-1, 1]);
      return {
        real: () => write((tx) => nudgeSpace(tx, space.id, step)),
        model(next) {
          const list = offered(next);
          const from = list.findIndex(({ id }) => id === space.id);
          if (from < 0 || !list[from + step]) return;
          [list[from], list[from + step]] = [list[from + step], list[from]];
          list.forEach((each, index) => (each.sortOrder = index));
        },
      };
    }),
  ],

  archive: [
    2,
    withSpace((space, { now }) => ({
      real: () => archiveSpace(space, now),
      model(next) {
        byId(next.spaces, space.id).archived = true;
        if (running(next)?.spaceId === space.id) end(running(next), now);
      },
    })),
  ],

  deleteSpace: [
    3,
    withSpace(({ id }) => ({
      real: () => deleteSpace(id),
      model(next) {
        if (next.entries.some((entry) => entry.spaceId === id)) return REFUSED;
        next.spaces = next.spaces.filter((space) => space.id !== id);
        next.focuses = next.focuses.filter((focus) => focus.spaceId !== id);
        for (const entry of next.entries)
          if (!byId(next.focuses, entry.focusId)) entry.focusId = null;
      },
    })),
  ],

  startFocus: [
    4,
    withSpace((space, { pick, now }) => {
      const plan = { spaceId: space.id, targetCount: pick([null, 30]) };
      return (
        !space.archived && {
          real: () => write((tx) => beginFocus(tx, plan, now)),
          model(next) {
            if (running(next)) return REFUSED;
            next.focuses.push({
              ...plan,
              id: FRESH,
              startedAt: now.toISOString(),
              endedAt: null,
              state: 'active',
            });
          },
        }
      );
    }),
  ],

  endFocus: [
    2,
    ({ now }) => ({
      real: () => write((tx) => endActiveFocus(tx, now)),
      model: (next) => void end(running(next), now),
    }),
  ],

  settings: [
    2,
    ({ pick }) => {
      const patch = pick([
        { currencySymbol: '€' },
        { weekStart: 'sun' },
        { reminderTime: '08:00' },
        { reminderTime: null },
      ]);
      return {
        real: () =>
          'reminderTime' in patch
            ? setReminder(memoryScheduler(), patch.reminderTime)
            : saveSettings(patch),
        model: (next) => void Object.assign(next.settings, patch),
      };
    },
  ],

  export: [
    2,
    ({ model, backups }) => ({
      real: async () => backups.splice(0, 1, { bytes: await exportBytes(), model }),
      model() {},
    }),
  ],

  restore: [
    2,
    ({ backups: [backup], now }) =>
      backup && {
        real: () => restoreBytes(backup.bytes, undefined, now),
        model: (next) => restoreInto(next, structuredClone(backup.model), now),
      },
  ],

  erase: [
    1,
    () => ({ real: eraseEverything, model: (next) => void Object.assign(next, emptyModel()) }),
  ],
};
