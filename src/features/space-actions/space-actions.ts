import { countEntries, EVERY_ENTRY } from '@/entities/entry';
import { endActiveFocus, readActiveFocus, readAllFocuses } from '@/entities/focus';
import { removeSpace, updateSpace, type Space } from '@/entities/space';
import { write, type Sql } from '@/shared/db';
import { Refusal } from '@/shared/lib/refusal';

export interface SpaceUse {
  entries: number;
  focuses: number;
  inFocus: boolean;
}

export async function readSpaceUse(sql: Sql, id: string): Promise<SpaceUse> {
  const focuses = (await readAllFocuses(sql)).filter((focus) => focus.spaceId === id);
  return {
    entries: await countEntries(sql, { ...EVERY_ENTRY, spaceIds: [id] }),
    focuses: focuses.length,
    inFocus: focuses.some((focus) => focus.state === 'active'),
  };
}

export const archiveSpace = (space: Space, now: Date): Promise<void> =>
  write(async (tx) => {
    await updateSpace(tx, { ...space, archived: true });
    if ((await readActiveFocus(tx))?.spaceId === space.id) await endActiveFocus(tx, now);
  });

/** Its focuses go with it, and entries logged during them lose that focus's id. */
export const deleteSpace = (id: string): Promise<void> =>
  write(async (tx) => {
    if ((await readSpaceUse(tx, id)).entries > 0) {
      throw new Refusal('Entries use this space, so it can only be archived.');
    }
    await removeSpace(tx, id);
  });
