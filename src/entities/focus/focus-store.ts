import { insertRows, type Sql, type Transaction } from '@/shared/db';
import { newId } from '@/shared/lib/new-id';
import { Refusal } from '@/shared/lib/refusal';
import type { Focus, FocusSummary } from './focus';

const FIELDS = `f.id, f.space_id AS spaceId, target_count AS targetCount, started_at AS startedAt,
  ended_at AS endedAt, state`;
const SUMMARIES = `SELECT ${FIELDS}, s.name AS spaceName,
  (SELECT count(*) FROM entries WHERE focus_id = f.id) AS items
  FROM focuses f JOIN spaces s ON s.id = f.space_id`;

export const readActiveFocus = (sql: Sql): Promise<FocusSummary | null> =>
  sql.one(`${SUMMARIES} WHERE state = 'active'`);

export const readFocus = (sql: Sql, id: string): Promise<FocusSummary | null> =>
  sql.one(`${SUMMARIES} WHERE f.id = ?`, id);

export const readPastFocuses = (sql: Sql, limit: number): Promise<FocusSummary[]> =>
  sql.all(
    `${SUMMARIES} WHERE state = 'ended' ORDER BY unixepoch(ended_at) DESC, f.rowid DESC LIMIT ?`,
    limit,
  );

export const readAllFocuses = (sql: Sql): Promise<Focus[]> =>
  sql.all(`SELECT ${FIELDS} FROM focuses f ORDER BY f.rowid`);

export const insertFocuses = (tx: Transaction, focuses: readonly Focus[]): Promise<void> =>
  insertRows(tx, 'focuses', focuses, (focus) => ({
    id: focus.id,
    space_id: focus.spaceId,
    target_count: focus.targetCount,
    started_at: focus.startedAt,
    ended_at: focus.endedAt,
    state: focus.state,
  }));

export async function beginFocus(
  tx: Transaction,
  plan: Pick<Focus, 'spaceId' | 'targetCount'>,
  now: Date,
): Promise<void> {
  const running = await readActiveFocus(tx);
  if (running) throw new Refusal(`End the focus on ${running.spaceName} first.`);
  await insertFocuses(tx, [
    { ...plan, id: newId(), startedAt: now.toISOString(), endedAt: null, state: 'active' },
  ]);
}

export async function endActiveFocus(tx: Transaction, now: Date): Promise<void> {
  await tx.run(
    `UPDATE focuses SET state = 'ended', ended_at = ? WHERE state = 'active'`,
    now.toISOString(),
  );
}
