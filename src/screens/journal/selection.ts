import { create } from 'zustand';
import { readEntryMarks, type EntryFilter, type EntryMark } from '@/entities/entry';
import { read } from '@/shared/db';
import { attempt } from '@/shared/ui';
import { spaceKey } from './journal-items';

interface Selection {
  active: boolean;
  marks: Map<string, EntryMark>;
  /** How many are selected on each day and in each space. */
  groupSizes: Map<string, number>;
}

const NONE: Selection = { active: false, marks: new Map(), groupSizes: new Map() };

export const useSelection = create<Selection>(() => NONE);

export const endSelection = (): void => useSelection.setState(NONE);

export function setSelected(changed: readonly EntryMark[], selected: boolean): void {
  const marks = new Map(useSelection.getState().marks);
  const groupSizes = new Map(useSelection.getState().groupSizes);
  for (const mark of changed) {
    if (marks.has(mark.id) === selected) continue;
    if (selected) marks.set(mark.id, mark);
    else marks.delete(mark.id);
    for (const group of [mark.day, spaceKey(mark.spaceId)]) {
      groupSizes.set(group, (groupSizes.get(group) ?? 0) + (selected ? 1 : -1));
    }
  }
  useSelection.setState({ active: true, marks, groupSizes });
}

export const startSelection = (): void => setSelected([], true);

/** Takes in everything that matches, whether or not it has been scrolled to. */
export function setMatchingSelected(filter: EntryFilter, selected: boolean): void {
  startSelection();
  void attempt(async () => {
    const matching = await read((sql) => readEntryMarks(sql, filter));
    // The selection may have ended while that was read.
    if (useSelection.getState().active) setSelected(matching, selected);
  }, 'Those entries could not be selected.');
}
