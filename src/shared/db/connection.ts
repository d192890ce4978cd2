import type { SQLiteDatabase } from 'expo-sqlite';
import { serialQueue } from '@/shared/lib/serial-queue';
import { JOURNAL_PRAGMAS, openSqlite } from '@/shared/platform/sqlite';
import { addToChange, announceCommit, noChange } from './commits';
import { migrate } from './migrate';

export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(query: string, ...values: SqlValue[]): Promise<Row[]>;
  one<Row>(query: string, ...values: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Sql {
  /** Resolves to the number of rows changed. */
  run(statement: string, ...values: SqlValue[]): Promise<number>;
  /** Names the list rows that this transaction changes. */
  touch(ids: Iterable<string> | 'everything'): void;
}

const FILE_NAME = 'declutter.db';
const PRAGMAS = `${JOURNAL_PRAGMAS}; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
  PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`;

let connection: SQLiteDatabase | null = null;

// Overlapping transactions on one connection half-commit, so every use waits its turn.
const enqueue = serialQueue();

function withConnection<T>(job: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
  return enqueue(() => (connection ? job(connection) : Promise.reject(new Error('Not open'))));
}

const readerOf = (database: SQLiteDatabase): Sql => ({
  all: (query, ...values) => database.getAllAsync(query, values),
  one: (query, ...values) => database.getFirstAsync(query, values),
});

export function openDatabase(): Promise<void> {
  return enqueue(async () => {
    if (connection) return;
    const database = await openSqlite(FILE_NAME);
    try {
      await database.execAsync(PRAGMAS);
      await migrate(database);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    connection = database;
  });
}

export function closeDatabase(): Promise<void> {
  return enqueue(async () => {
    await connection?.closeAsync();
    connection = null;
  });
}

/** Nothing is written while `job` runs. It must not call `read` or `write`: they wait for it. */
export function read<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
  return withConnection((database) => job(readerOf(database)));
}

/** One transaction. Screens read again afterwards, unless the write is `quiet`. */
export function write<T>(job: (tx: Transaction) => Promise<T>, { quiet = false } = {}): Promise<T> {
  return withConnection(async (database) => {
    const change = noChange();
    let result!: T;
    await database.withTransactionAsync(async () => {
      result = await job({
        ...readerOf(database),
        run: async (statement, ...values) => (await database.runAsync(statement, values)).changes,
        touch: (ids) => addToChange(change, ids),
      });
    });
    if (!quiet) announceCommit(change);
    return result;
  });
}

/** Rewrites the file and empties its log, so that nothing deleted can be read from either. */
export function scrubDatabase(): Promise<void> {
  return withConnection((database) =>
    database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
  );
}
