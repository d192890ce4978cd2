import type { Sql, Transaction } from '@/shared/db';

/** An unsaved Log form. `entryId` is the entry being edited, or null for a new one. */
export async function readDraft(sql: Sql, entryId: string | null): Promise<unknown> {
  const row = await sql.one<{ fields: string }>(
    'SELECT fields FROM drafts WHERE entry_id IS ?',
    entryId,
  );
  return row && JSON.parse(row.fields);
}

export async function putDraft(
  tx: Transaction,
  entryId: string | null,
  fields: { photoPath?: string | null },
): Promise<void> {
  await tx.run(
    'REPLACE INTO drafts (entry_id, fields, photo_path) VALUES (?, ?, ?)',
    entryId,
    JSON.stringify(fields),
    fields.photoPath ?? null,
  );
}

export async function removeDraft(tx: Transaction, entryId: string | null): Promise<void> {
  await tx.run('DELETE FROM drafts WHERE entry_id IS ?', entryId);
}

/** The form that was waiting for the camera or library when the app was ended. */
export const readInterruptedDraft = (sql: Sql): Promise<{ entryId: string | null } | null> =>
  sql.one(`SELECT entry_id AS entryId FROM drafts WHERE fields ->> 'awaitingPhoto'`);

export async function readDraftPhotos(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ path: string }>(
    'SELECT photo_path AS path FROM drafts WHERE photo_path IS NOT NULL',
  );
  return rows.map((row) => row.path);
}

export async function removeAllDrafts(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM drafts');
}
