import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '@/shared/lib/refusal';

// The browser build has no WAL. One tab owns the file, so it can keep its lock and its cache.
export const JOURNAL_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE';

// After a reload, the previous page's worker takes a moment to let go of the file.
const HANDOVER_WAITS_MS = [25, 50, 100, 200, 400, 800];

const isHeldElsewhere = (error: unknown): boolean =>
  /access ?handle|NoModificationAllowed|InvalidState|invalid state/i.test(String(error));

export async function openSqlite(fileName: string): Promise<SQLiteDatabase> {
  if (!window.isSecureContext) {
    throw new Refusal('A browser keeps records only for an https or localhost address.');
  }
  // Otherwise the browser may clear the records when it runs short of space.
  void navigator.storage.persist();
  for (const wait of HANDOVER_WAITS_MS) {
    try {
      return await openDatabaseAsync(fileName);
    } catch (error) {
      if (!isHeldElsewhere(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
  throw new Refusal('The app is open in another tab. Close that tab, then try again.');
}
