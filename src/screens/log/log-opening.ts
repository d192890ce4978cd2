import { readDraft } from '@/entities/draft';
import { readEntry, readLastSaved, type Entry } from '@/entities/entry';
import { readActiveFocus, type FocusSummary } from '@/entities/focus';
import { readSpaces, readSpacesByUse, type Space } from '@/entities/space';
import { readTaskOf } from '@/entities/task';
import type { Sql } from '@/shared/db';
import { formatAmount } from '@/shared/lib/money';
import { BLANK_VALUES, type LogValues } from './log-values';

const SAME_SITTING_MS = 30 * 60_000;

export interface LogRequest {
  edit?: string;
  like?: string;
  /** The spaces that the Journal is filtered to. */
  journalSpaceIds: readonly (string | null)[];
}

export interface LogOpening {
  edited: Entry | null;
  /** The form before the user has changed anything. */
  baseline: LogValues;
  draft: Partial<LogValues> | null;
  spaces: Space[];
  focus: FocusSummary | null;
}

async function valuesLike(sql: Sql, entry: Entry): Promise<LogValues> {
  const task = await readTaskOf(sql, entry.id);
  return {
    ...BLANK_VALUES,
    name: entry.name,
    outcome: entry.outcome,
    value: entry.valueCents === null ? '' : formatAmount(entry.valueCents),
    nextStep: task?.nextStep ?? '',
    followThrough: task !== null,
  };
}

/** Null when the entry to edit no longer exists. */
export async function readOpening(
  sql: Sql,
  request: LogRequest,
  now: Date,
): Promise<LogOpening | null> {
  const { edit, like, journalSpaceIds } = request;
  const sourceId = edit ?? like;
  const source = sourceId === undefined ? null : await readEntry(sql, sourceId);
  if (edit !== undefined && !source) return null;

  const edited = edit === undefined ? null : source;
  const spaces = await readSpacesByUse(sql);
  const baseline = source ? await valuesLike(sql, source) : { ...BLANK_VALUES };
  const focus = edited ? null : await readActiveFocus(sql);
  const offered = (id: string | null | undefined): boolean =>
    spaces.some((space) => space.id === id);

  if (edited) {
    const { spaceId, loggedAt: when, note, photoPath } = edited;
    Object.assign(baseline, { spaceId, when, note, photoPath });
    if (spaceId !== null && !offered(spaceId)) {
      spaces.unshift(...(await readSpaces(sql)).filter((space) => space.id === spaceId));
    }
  } else {
    const last = await readLastSaved(sql);
    const age = last ? now.getTime() - Date.parse(last.createdAt) : Infinity;
    const candidates = [
      focus?.spaceId,
      source?.spaceId,
      journalSpaceIds.length === 1 ? journalSpaceIds[0] : null,
      age >= 0 && age <= SAME_SITTING_MS ? last?.spaceId : null,
    ];
    baseline.spaceId = candidates.find(offered) ?? null;
  }

  const draft = (await readDraft(sql, edited?.id ?? null)) as Partial<LogValues> | null;
  // The draft's space may have been archived or deleted since.
  if (draft?.spaceId && !offered(draft.spaceId)) draft.spaceId = baseline.spaceId;
  return { edited, baseline, draft, spaces, focus };
}
