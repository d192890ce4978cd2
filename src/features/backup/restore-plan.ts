import { readDraftPhotos } from '@/entities/draft';
import { countLogged, findEntryIds, readEntryPhotos } from '@/entities/entry';
import { readAllFocuses, type Focus } from '@/entities/focus';
import { MAX_SPACES, readSpaces, type Space } from '@/entities/space';
import { findTaskIds } from '@/entities/task';
import { BATCH_SIZE, type Sql } from '@/shared/db';
import { newId } from '@/shared/lib/new-id';
import { formatCount } from '@/shared/lib/number-words';
import { Refusal } from '@/shared/lib/refusal';
import { nameKey } from '@/shared/lib/text';
import { newPhotoPath } from '@/shared/platform/photo-rules';
import type { ZippedFile } from '@/shared/zip/zip-reader';
import type { Records } from './check-records';
import type { Archive } from './open-archive';

/** Exactly what Restore will add. */
export interface RestorePlan extends Omit<Records, 'settings'> {
  settings: Records['settings'] | null;
  /** By the path that each will be stored at. */
  photos: Map<string, ZippedFile>;
  missingPhotos: number;
  entriesAlreadyHere: number;
}

type SpaceOf = Map<string, Space>;

/** Also says which space on this device each incoming id ends up as. */
function mergeSpaces(here: Space[], incoming: Space[]): [added: Space[], spaceOf: SpaceOf] {
  const spaceOf: SpaceOf = new Map(here.map((space) => [space.id, space]));
  const byName = new Map(
    here.filter((space) => !space.archived).map((space) => [nameKey(space.name), space]),
  );
  const firstFreeOrder = Math.max(-1, ...here.map((space) => space.sortOrder)) + 1;
  const added: Space[] = [];
  for (const space of incoming.filter(({ id }) => !spaceOf.has(id))) {
    const namesake = space.archived ? undefined : byName.get(nameKey(space.name));
    const kept = namesake ?? { ...space, sortOrder: space.sortOrder + firstFreeOrder };
    spaceOf.set(space.id, kept);
    if (namesake) continue;
    added.push(kept);
    if (!kept.archived) byName.set(nameKey(kept.name), kept);
  }
  if (here.length + added.length > MAX_SPACES) {
    throw new Refusal(`Restoring this would make more than ${formatCount(MAX_SPACES)} spaces.`);
  }
  return [added, spaceOf];
}

function mergeFocuses(here: Focus[], incoming: Focus[], spaceOf: SpaceOf, now: Date): Focus[] {
  const ids = new Set(here.map((focus) => focus.id));
  let oneRuns = here.some((focus) => focus.state === 'active');
  return incoming
    .filter(({ id }) => !ids.has(id))
    .map((focus) => {
      const space = spaceOf.get(focus.spaceId);
      const moved = { ...focus, spaceId: space?.id ?? focus.spaceId };
      if (focus.state === 'ended') return moved;
      if (oneRuns || space?.archived)
        return { ...moved, state: 'ended', endedAt: now.toISOString() };
      oneRuns = true;
      return moved;
    });
}

async function storedAmong(
  records: { id: string }[],
  find: (ids: string[]) => Promise<string[]>,
): Promise<Set<string>> {
  const stored = new Set<string>();
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const ids = records.slice(start, start + BATCH_SIZE).map(({ id }) => id);
    for (const id of await find(ids)) stored.add(id);
  }
  return stored;
}

export async function planRestore(sql: Sql, archive: Archive, now: Date): Promise<RestorePlan> {
  const [spaces, spaceOf] = mergeSpaces(await readSpaces(sql), archive.spaces);
  const focuses = mergeFocuses(await readAllFocuses(sql), archive.focuses, spaceOf, now);
  const entriesHere = await storedAmong(archive.entries, (ids) => findEntryIds(sql, ids));
  const tasksHere = await storedAmong(archive.tasks, (ids) => findTaskIds(sql, ids));
  const pathsHere = new Set([...(await readEntryPhotos(sql)), ...(await readDraftPhotos(sql))]);

  const photos = new Map<string, ZippedFile>();
  let missingPhotos = 0;
  const placePhoto = (path: string): string => {
    // Never over a photo that is already here.
    const place = pathsHere.has(path) ? newPhotoPath() : path;
    const photo = archive.photos.get(path);
    if (photo) photos.set(place, photo);
    else missingPhotos += 1;
    return place;
  };

  const entries = archive.entries
    .filter(({ id }) => !entriesHere.has(id))
    .map((entry) => ({
      ...entry,
      spaceId: entry.spaceId && (spaceOf.get(entry.spaceId)?.id ?? null),
      photoPath: entry.photoPath && placePhoto(entry.photoPath),
    }));
  const tasks = archive.tasks
    .filter(({ entryId }) => !entriesHere.has(entryId))
    .map((task) => (tasksHere.has(task.id) ? { ...task, id: newId() } : task));
  const settings = (await countLogged(sql)) === 0 ? archive.settings : null;
  return {
    settings,
    spaces,
    focuses,
    entries,
    tasks,
    photos,
    missingPhotos,
    entriesAlreadyHere: entriesHere.size,
  };
}
