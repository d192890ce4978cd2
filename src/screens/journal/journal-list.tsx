import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { EVERY_ENTRY, narrows, type JournalRow } from '@/entities/entry';
import { clearJournalFilters } from '@/features/journal-filter';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, List, ReadOn, useContentPadding } from '@/shared/ui';
import { DayHeader } from './day-header';
import { EntryRow } from './entry-row';
import type { JournalItem } from './journal-items';
import { Reveal } from './reveal';
import { SpaceHeader } from './space-header';
import type { Journal } from './use-journal';

interface JournalListProps {
  journal: Journal;
  /** Scrolls away with the rows. */
  header: ReactElement | null;
  onToggleSpace: (spaceId: string | null, open: boolean) => void;
  onMenu: (row: JournalRow) => void;
}

const keyOf = (item: JournalItem): string => item.key;
const kindOf = (item: JournalItem): string => item.kind;

export function JournalList({
  journal,
  header,
  onToggleSpace,
  onMenu,
}: JournalListProps): ReactElement {
  const { items, shown, loadMore } = journal;
  const navigation = useAppNavigation();
  const padding = useContentPadding();
  const list = useRef<FlashListRef<JournalItem>>(null);
  const { view, filter } = shown?.query ?? { view: 'day', filter: EVERY_ENTRY };
  useScrollToTop(list);

  const subject = JSON.stringify([view, filter]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  const bringIntoView = (index: number): void => {
    if (index <= 1) list.current?.scrollToOffset({ offset: 0, animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const open = ({ id }: JournalRow): void => navigation.navigate('Entry', { id });

  const renderItem = ({ item }: { item: JournalItem }): ReactElement => {
    switch (item.kind) {
      case 'day':
        return <DayHeader day={item.day} count={item.count} filter={filter} />;
      case 'space':
        return (
          <SpaceHeader
            section={item.section}
            open={item.open}
            filter={filter}
            onToggle={onToggleSpace}
          />
        );
      case 'row':
        return (
          <>
            <EntryRow row={item.row} underSpace={view === 'space'} onOpen={open} onMenu={onMenu} />
            {item.end && <ReadOn {...item.end} onReached={loadMore} />}
          </>
        );
    }
  };

  const empty = narrows(filter) ? (
    <EmptyState
      icon="search"
      title="No entries match"
      message="Try other words, or widen the filters."
      action={{ label: 'Clear filters', onPress: clearJournalFilters }}
    />
  ) : (
    <EmptyState
      icon="book"
      title="No entries yet"
      message="Each thing you clear appears here, with where it came from and where it went."
      action={{ label: 'Log an item', onPress: () => navigation.navigate('Log') }}
    />
  );

  return (
    <>
      <List
        ref={list}
        testID="journal-list"
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        stickyHeaderIndices={items?.flatMap((item, index) => (item.kind === 'day' ? index : []))}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? empty : null}
        contentContainerStyle={{ paddingBottom: padding.paddingBottom }}
      />
      <Reveal journal={journal} onOpenSpace={onToggleSpace} onFound={bringIntoView} />
    </>
  );
}
