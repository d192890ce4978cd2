import {
  insertRows,
  JSON_LIST,
  type ListSource,
  type PageRequest,
  type Sql,
  type Transaction,
} from '@/shared/db';
import type { Timestamp } from '@/shared/lib/calendar';
import { newId } from '@/shared/lib/new-id';
import type { Task, TaskStatus } from './task';

const FIELDS = `t.id, entry_id AS entryId, next_step AS nextStep, status,
  t.created_at AS createdAt, completed_at AS completedAt`;

export const readTaskOf = (sql: Sql, entryId: string): Promise<Task | null> =>
  sql.one(`SELECT ${FIELDS} FROM tasks t WHERE entry_id = ?`, entryId);

export const readTasksOf = (sql: Sql, entryIds: readonly string[]): Promise<Task[]> =>
  sql.all(
    `SELECT ${FIELDS} FROM tasks t WHERE entry_id IN ${JSON_LIST} ORDER BY seq`,
    JSON.stringify(entryIds),
  );

export async function countTasks(sql: Sql, status: TaskStatus): Promise<number> {
  const row = await sql.one<{ n: number }>('SELECT count(*) n FROM tasks WHERE status = ?', status);
  return row?.n ?? 0;
}

/** `Outcome` is the entry's, which this slice does not know. */
export interface QueuedTask<Outcome> extends Task {
  name: string;
  outcome: Outcome;
  since: number;
  seq: number;
}

/** To do starts with the longest wait, Completed with the latest. */
export const queueSource = <Outcome>(status: TaskStatus): ListSource<QueuedTask<Outcome>> => ({
  key: status,
  read: (sql, page) => readQueue(sql, status, page),
  compare: (a, b) => (a.since - b.since || a.seq - b.seq) * (status === 'todo' ? 1 : -1),
  idOf: (task) => task.entryId,
});

function readQueue<Outcome>(
  sql: Sql,
  status: TaskStatus,
  { after, onlyIds, limit }: PageRequest<QueuedTask<Outcome>>,
): Promise<QueuedTask<Outcome>[]> {
  const [beyond, direction] = status === 'todo' ? ['>', 'ASC'] : ['<', 'DESC'];
  return sql.all(
    `SELECT ${FIELDS}, status_since AS since, t.seq, e.name, e.outcome
     FROM tasks t CROSS JOIN entries e ON e.id = entry_id
     WHERE ${onlyIds ? `entry_id IN ${JSON_LIST} AND +status` : 'status'} = ?
     ${after ? `AND (status_since, t.seq) ${beyond} (?, ?)` : ''}
     ORDER BY status_since ${direction}, t.seq ${direction} LIMIT ?`,
    ...(onlyIds ? [JSON.stringify(onlyIds)] : []),
    status,
    ...(after ? [after.since, after.seq] : []),
    limit,
  );
}

export async function insertTasks(tx: Transaction, tasks: readonly Task[]): Promise<void> {
  await insertRows(tx, 'tasks', tasks, (task) => ({
    id: task.id,
    entry_id: task.entryId,
    next_step: task.nextStep,
    status: task.status,
    created_at: task.createdAt,
    completed_at: task.completedAt,
  }));
  tx.touch(tasks.map((task) => task.entryId));
}

/** Gives an entry its task, or with null deletes it. An existing task keeps its status. */
export async function setNextStep(
  tx: Transaction,
  entryId: string,
  nextStep: string | null,
  now: Date,
): Promise<void> {
  tx.touch([entryId]);
  await (nextStep === null
    ? tx.run('DELETE FROM tasks WHERE entry_id = ?', entryId)
    : tx.run(
        `INSERT INTO tasks (id, entry_id, next_step, status, created_at) VALUES (?, ?, ?, 'todo', ?)
         ON CONFLICT (entry_id) DO UPDATE SET next_step = excluded.next_step`,
        newId(),
        entryId,
        nextStep,
        now.toISOString(),
      ));
}

/** Completes these entries' tasks, or with null reopens them. Resolves to the entries changed. */
export async function setCompletion(
  tx: Transaction,
  entryIds: readonly string[],
  completedAt: Timestamp | null,
): Promise<string[]> {
  const status: TaskStatus = completedAt === null ? 'todo' : 'completed';
  const rows = await tx.all<{ entryId: string }>(
    `UPDATE tasks SET status = ?, completed_at = ? WHERE entry_id IN ${JSON_LIST} AND status <> ?
     RETURNING entry_id AS entryId`,
    status,
    completedAt,
    JSON.stringify(entryIds),
    status,
  );
  const changed = rows.map((row) => row.entryId);
  tx.touch(changed);
  return changed;
}

/** Those of the task ids that are stored. */
export async function findTaskIds(sql: Sql, ids: readonly string[]): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM tasks WHERE id IN ${JSON_LIST}`,
    JSON.stringify(ids),
  );
  return rows.map((row) => row.id);
}
