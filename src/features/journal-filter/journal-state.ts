import { create } from 'zustand';
import { journalSource, type JournalRow } from '@/entities/entry';
import { read } from '@/shared/db';
import type { WeekStart } from '@/shared/lib/calendar';
import { currentDay } from '@/shared/platform/clock';
import { filterFor, NO_CHOICES, type JournalChoices } from './journal-choices';

interface JournalState {
  choices: JournalChoices;
  /** A newly saved entry that the Journal has yet to bring into view. */
  reveal: JournalRow | null;
}

export const useJournalState = create<JournalState>(() => ({ choices: NO_CHOICES, reveal: null }));

export function chooseInJournal(patch: Partial<JournalChoices>): void {
  useJournalState.setState(({ choices }) => ({ choices: { ...choices, ...patch }, reveal: null }));
}

export const clearJournalFilters = (): void => chooseInJournal(NO_CHOICES);

export const filterJournalToSpace = (spaceId: string | null): void =>
  chooseInJournal({ ...NO_CHOICES, spaceIds: [spaceId] });

export const endReveal = (): void => useJournalState.setState({ reveal: null });

/** Asks the Journal to bring an entry into view. Resolves to false if its filters hide it. */
export async function revealInJournal(id: string, weekStart: WeekStart): Promise<boolean> {
  const filter = filterFor(useJournalState.getState().choices, currentDay(), weekStart);
  const [row] = await read((sql) => journalSource(filter).read(sql, { onlyIds: [id], limit: 1 }));
  useJournalState.setState({ reveal: row ?? null });
  return row !== undefined;
}
