import type { SqlValue, Transaction } from './connection';

/** Follows `IN`, and takes a JSON array as its one parameter, so a list of any length fits. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export const BATCH_SIZE = 2000;

/** Inserts many rows per statement: a round trip for each row is ten times slower. */
export async function insertRows<Item>(
  tx: Transaction,
  table: string,
  items: readonly Item[],
  toRow: (item: Item) => Record<string, SqlValue>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const rows = items.slice(start, start + BATCH_SIZE).map(toRow);
    const columns = Object.keys(rows[0] ?? {});
    await tx.run(
      `INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
      JSON.stringify(rows.map(Object.values)),
    );
  }
}
