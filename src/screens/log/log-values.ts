import { subDays } from 'date-fns/subDays';
import * as z from 'zod/mini';
import { entryRules, passesOn, type Outcome } from '@/entities/entry';
import { spaceNameRule } from '@/entities/space';
import { nextStepRule } from '@/entities/task';
import type { EntryInput } from '@/features/entry-actions';
import { localTimestamp, type Timestamp } from '@/shared/lib/calendar';
import { problemWith } from '@/shared/lib/field-rules';
import { parseAmount } from '@/shared/lib/money';
import { tidyLine } from '@/shared/lib/text';

/** The form as typed. A draft stores this shape, so a change to it must still read old drafts. */
export interface LogValues {
  name: string;
  outcome: Outcome | null;
  spaceId: string | null;
  /** What is typed under "Add space"; null while that is closed. */
  newSpaceName: string | null;
  when: 'now' | 'yesterday' | Timestamp;
  value: string;
  /** Null follows the outcome's default. */
  followThrough: boolean | null;
  nextStep: string;
  note: string;
  photoPath: string | null;
  /** The user set these, so a suggestion leaves them alone. */
  outcomeChosen: boolean;
  spaceChosen: boolean;
  /** The camera or library is open, and Android may end the app behind it. */
  awaitingPhoto: boolean;
}

export const BLANK_VALUES: LogValues = {
  name: '',
  outcome: null,
  spaceId: null,
  newSpaceName: null,
  when: 'now',
  value: '',
  followThrough: null,
  nextStep: '',
  note: '',
  photoPath: null,
  outcomeChosen: false,
  spaceChosen: false,
  awaitingPhoto: false,
};

/** What belongs to one item. "Save & next" clears these and keeps the rest. */
export const ITEM_FIELDS = [
  'name',
  'newSpaceName',
  'value',
  'nextStep',
  'note',
  'photoPath',
] as const;

/** What an entry is made from, in the order of the form. */
export const ENTRY_FIELDS = [
  'name',
  'outcome',
  'photoPath',
  'spaceId',
  'newSpaceName',
  'when',
  'value',
  'followThrough',
  'nextStep',
  'note',
] as const;

export const wantsFollowThrough = (values: Pick<LogValues, 'outcome' | 'followThrough'>): boolean =>
  values.followThrough ?? passesOn(values.outcome);

export const isPickedTime = (when: LogValues['when']): boolean =>
  when !== 'now' && when !== 'yesterday';

export function loggedAtFor(when: LogValues['when'], now: Date): Timestamp {
  if (isPickedTime(when)) return when;
  return localTimestamp(when === 'now' ? now : subDays(now, 1));
}

interface RuleContext {
  currencySymbol: string;
  /** An edited entry's own time, which stays valid even if the clock was set back since. */
  savedTime?: Timestamp;
  now: () => Date;
}

/** Checks the form against the records' own rules. Hidden fields are not checked. */
export function logSchema(context: RuleContext): z.ZodMiniType<LogValues, LogValues> {
  return z.custom<LogValues>().check((payload) => {
    const { name, outcome, newSpaceName, when, value, nextStep, note } = payload.value;
    const amount = parseAmount(passesOn(outcome) ? value : '', context.currencySymbol);
    const moved = isPickedTime(when) && when !== context.savedTime;
    const problems: Partial<Record<keyof LogValues, string | false>> = {
      name: problemWith(entryRules.name, name),
      outcome: problemWith(entryRules.outcome, outcome),
      newSpaceName: tidyLine(newSpaceName ?? '') && problemWith(spaceNameRule, newSpaceName),
      when: moved && new Date(when) > context.now() && 'The time cannot be in the future.',
      value: 'problem' in amount && amount.problem,
      nextStep: wantsFollowThrough(payload.value) && problemWith(nextStepRule, nextStep),
      note: problemWith(entryRules.note, note),
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message)
        payload.issues.push({ code: 'custom', path: [field], message, input: undefined });
    }
  });
}

/** For values that `logSchema` has passed. */
export function toEntryInput(values: LogValues, currencySymbol: string, now: Date): EntryInput {
  const amount = parseAmount(values.value, currencySymbol);
  return {
    name: values.name,
    outcome: entryRules.outcome.parse(values.outcome),
    spaceId: values.spaceId,
    newSpaceName: tidyLine(values.newSpaceName ?? ''),
    photoPath: values.photoPath,
    note: values.note,
    valueCents: 'cents' in amount ? amount.cents : null,
    loggedAt: loggedAtFor(values.when, now),
    nextStep: wantsFollowThrough(values) ? values.nextStep : null,
  };
}

export function differingFields<Field extends keyof LogValues>(
  values: LogValues,
  baseline: LogValues,
  among: readonly Field[],
): Field[] {
  const comparable = (value: unknown): unknown =>
    typeof value === 'string' ? value.trim() || null : value;
  return among.filter((field) => comparable(values[field]) !== comparable(baseline[field]));
}

/** The form for the next item. Anything typed while the save was under way is kept. */
export function valuesAfterSave(current: LogValues, saved: LogValues): LogValues {
  const next = { ...current };
  for (const field of ITEM_FIELDS) {
    if (current[field] === saved[field]) Object.assign(next, { [field]: BLANK_VALUES[field] });
  }
  if (next.name.startsWith(saved.name)) next.name = next.name.slice(saved.name.length);
  return next;
}
