import type { SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '@/shared/lib/refusal';
import { createRecords } from './migrations/001-records';

/** Append only: a released migration never changes. Version n is the first n of them. */
const MIGRATIONS = [createRecords];

export async function migrate(database: SQLiteDatabase, migrations = MIGRATIONS): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Refusal(
      'A newer version of the app saved these records. Update the app to open them.',
    );
  }
  for (const migration of migrations.slice(version)) {
    version += 1;
    const stamp = `UPDATE settings SET schema_version = ${version}; PRAGMA user_version = ${version}`;
    await database.withTransactionAsync(() => database.execAsync(`${migration};${stamp}`));
  }
}
