import * as z from 'zod/mini';
import { write, type Sql, type Transaction } from '@/shared/db';
import type { Timestamp } from '@/shared/lib/calendar';
import { textRule } from '@/shared/lib/field-rules';

export const currencyRule = textRule({
  subject: 'The symbol',
  max: 3,
  whenBlank: 'Enter a symbol, such as $ or €.',
});

/** The settings that an export carries. */
export const settingsSchema = z.object({
  currencySymbol: currencyRule,
  weekStart: z.enum(['mon', 'sun'], 'The week must start on mon or sun.'),
  reminderTime: z.nullable(z.iso.time({ precision: -1, error: 'The reminder time is not HH:MM.' })),
});

export type JournalView = 'day' | 'space';

export interface Settings extends z.infer<typeof settingsSchema> {
  journalView: JournalView;
  lastExportAt: Timestamp | null;
  /** When the reminder was turned off for want of permission. */
  reminderRefusedAt: Timestamp | null;
}

const COLUMNS: Record<keyof Settings, string> = {
  currencySymbol: 'currency_symbol',
  weekStart: 'week_start',
  reminderTime: 'reminder_time',
  journalView: 'journal_view',
  lastExportAt: 'last_export_at',
  reminderRefusedAt: 'reminder_refused_at',
};

export async function readSettings(sql: Sql): Promise<Settings> {
  const fields = Object.entries(COLUMNS).map(([field, column]) => `${column} AS ${field}`);
  const settings = await sql.one<Settings>(`SELECT ${fields.join()} FROM settings`);
  if (!settings) throw new Error('The settings row is missing');
  return settings;
}

export async function updateSettings(tx: Transaction, patch: Partial<Settings>): Promise<void> {
  const assignments = Object.keys(patch).map((field) => `${COLUMNS[field as keyof Settings]} = ?`);
  await tx.run(`UPDATE settings SET ${assignments.join()}`, ...Object.values(patch));
}

export async function resetSettings(tx: Transaction): Promise<void> {
  await tx.run('REPLACE INTO settings (id, schema_version) SELECT 1, schema_version FROM settings');
}

export const saveSettings = (patch: Partial<Settings>): Promise<void> =>
  write((tx) => updateSettings(tx, patch));
