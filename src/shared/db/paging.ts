import type { Change } from './commits';
import type { Sql } from './connection';

export interface PageRequest<Row> {
  after?: Row;
  onlyIds?: string[];
  limit: number;
}

/** A long list that is read by key. */
export interface ListSource<Row> {
  /** Equal for sources that give the same rows. */
  key: string;
  read(sql: Sql, page: PageRequest<Row>): Promise<Row[]>;
  /** The order of `read`. */
  compare(a: Row, b: Row): number;
  /** The id that transactions name in `touch`. */
  idOf(row: Row): string;
}

/** The start of a list, as far as it has been read. */
export interface Loaded<Row> {
  rows: Row[];
  complete: boolean;
}

export const PAGE_SIZE = 40;

export async function readOn<Row>(
  sql: Sql,
  source: ListSource<Row>,
  rows: Row[] = [],
  limit = PAGE_SIZE,
): Promise<Loaded<Row>> {
  const page = await source.read(sql, { after: rows[rows.length - 1], limit });
  return { rows: [...rows, ...page], complete: page.length < limit };
}

/** Brings loaded rows up to date by reading only those that the change names. */
export async function catchUp<Row>(
  sql: Sql,
  source: ListSource<Row>,
  loaded: Loaded<Row>,
  change: Change,
): Promise<Loaded<Row>> {
  const { rows, complete } = loaded;
  if (change.everything) return readOn(sql, source, [], Math.max(rows.length, PAGE_SIZE));
  if (change.ids.size === 0) return loaded;

  const last = rows[rows.length - 1];
  const named = await source.read(sql, { onlyIds: [...change.ids], limit: change.ids.size });
  const patched = [
    ...rows.filter((row) => !change.ids.has(source.idOf(row))),
    // A row past the last one loaded would leave a gap; it comes with its page.
    ...named.filter((row) => complete || (last !== undefined && source.compare(row, last) <= 0)),
  ].sort(source.compare);
  return complete || patched.length >= PAGE_SIZE / 2
    ? { rows: patched, complete }
    : readOn(sql, source, patched);
}
