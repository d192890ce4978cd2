import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export const JOURNAL_PRAGMAS = 'PRAGMA journal_mode = WAL';

export const openSqlite = (fileName: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(fileName);
