import { unparse } from 'papaparse';
import {
  countEntries,
  OUTCOME_LOOKS,
  readJournalInFull,
  type EntryFilter,
  type FullRow,
} from '@/entities/entry';
import { BATCH_SIZE, type Sql } from '@/shared/db';
import { localDay } from '@/shared/lib/calendar';
import { checkpoint, type Job } from '@/shared/lib/job';

const plainAmount = (cents: number): string =>
  `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

const COLUMNS: Record<string, (row: FullRow) => string | null> = {
  Date: (row) => row.day,
  Time: (row) => row.loggedAt.slice(11, 16),
  Item: (row) => row.name,
  Outcome: (row) => OUTCOME_LOOKS[row.outcome].label,
  Space: (row) => row.spaceName,
  Value: (row) => (row.valueCents === null ? null : plainAmount(row.valueCents)),
  Note: (row) => row.note,
  'Follow-through': (row) =>
    row.taskStatus && { todo: 'To do', completed: 'Completed' }[row.taskStatus],
  'Next step': (row) => row.nextStep,
  'Completed on': (row) => row.completedAt && localDay(new Date(row.completedAt)),
};

// Without it, Excel reads UTF-8 as a local code page.
const BYTE_ORDER_MARK = '\ufeff';
const STARTS_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

const lines = (rows: (string | null)[][]): string =>
  `${unparse(rows, { escapeFormulae: STARTS_FORMULA })}\r\n`;

/** The entries that match, in Journal order, as UTF-8 chunks. */
export async function entriesCsv(
  sql: Sql,
  filter: EntryFilter,
  job: Job,
): Promise<Uint8Array<ArrayBuffer>[]> {
  const encoder = new TextEncoder();
  const cells = Object.values(COLUMNS);
  const total = await countEntries(sql, filter);
  const chunks = [encoder.encode(BYTE_ORDER_MARK + lines([Object.keys(COLUMNS)]))];
  let after: FullRow | undefined;
  for (let done = 0; done < total; done += BATCH_SIZE) {
    await checkpoint(job, done / total);
    const rows = await readJournalInFull(sql, filter, { after, limit: BATCH_SIZE });
    chunks.push(encoder.encode(lines(rows.map((row) => cells.map((cell) => cell(row))))));
    after = rows[rows.length - 1];
  }
  return chunks;
}
