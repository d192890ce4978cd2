import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { newestFirst } from '@/entities/entry';
import { endReveal, useJournalState } from '@/features/journal-filter';
import { DAY_LIST, spaceKey } from './journal-items';
import type { Journal } from './use-journal';

// An entry dated further back than this is not worth reading every row above it.
const DEEPEST_ROW = 5000;
const STRIDE = 1000;

interface RevealProps {
  journal: Journal;
  onOpenSpace: (spaceId: string | null, open: true) => void;
  onFound: (index: number) => void;
}

/** Brings a newly saved entry into view, opening its space and reading on as far as it takes. */
export function Reveal({ journal, onOpenSpace, onFound }: RevealProps): null {
  const target = useJournalState((state) => state.reveal);
  const focused = useIsFocused();
  const { items, shown, loadMore } = journal;

  const step = useEffectEvent(() => {
    if (!target || !focused || !items || !shown) return;
    const index = items.findIndex((item) => item.key === target.id);
    if (index >= 0) {
      endReveal();
      return onFound(index);
    }
    const name = shown.query.view === 'day' ? DAY_LIST : spaceKey(target.spaceId);
    const list = shown.lists[name];
    if (!list) return onOpenSpace(target.spaceId, true);

    const last = list.rows[list.rows.length - 1];
    if (list.complete || !last || newestFirst(last, target) > 0) return;
    if (list.rows.length < DEEPEST_ROW) loadMore(name, list.rows.length, STRIDE);
    else endReveal();
  });
  useEffect(() => step(), [target, focused, items]);
  return null;
}
