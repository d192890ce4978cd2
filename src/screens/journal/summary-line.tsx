import type { ReactElement } from 'react';
import { View } from 'react-native';
import { narrows, OUTCOME_LOOKS, sumOf, type EntryFilter, type Tally } from '@/entities/entry';
import { useMoneyFormat } from '@/entities/settings';
import { NO_SPACE, type Space } from '@/entities/space';
import { clearJournalFilters, describeDates, useJournalState } from '@/features/journal-filter';
import { counted } from '@/shared/lib/number-words';
import { useAnnouncement } from '@/shared/platform/announce';
import { useToday } from '@/shared/platform/clock';
import { Button, IconButton, Text } from '@/shared/ui';

interface SummaryLineProps {
  filter: EntryFilter;
  tallies: Tally[] | undefined;
  spaces: Space[];
  onMenu: () => void;
}

export function SummaryLine({ filter, tallies, spaces, onMenu }: SummaryLineProps): ReactElement {
  const dates = useJournalState((state) => state.choices.dates);
  const today = useToday();
  const money = useMoneyFormat();
  const { items, cents, valued } = sumOf(tallies ?? []);
  const count = tallies ? counted(items, 'item') : '';
  useAnnouncement(narrows(filter) ? count : null);

  // Chosen chips can be scrolled out of sight, so every active filter is named here.
  const active = [
    ...filter.outcomes.map((outcome) => OUTCOME_LOOKS[outcome].label),
    ...filter.spaceIds.map((id) => spaces.find((space) => space.id === id)?.name ?? NO_SPACE),
    ...(dates.kind === 'any' ? [] : [describeDates(dates, today)]),
  ];

  return (
    <View className="min-h-target flex-row flex-wrap content-center items-center justify-end pl-gutter pr-2">
      <View className="min-w-[130px] flex-1 py-1">
        <Text testID="journal-summary" role="status" variant="secondary" tone="soft">
          <Text strong variant="secondary">
            {count}
          </Text>
          {valued > 0 ? ` · ${money(cents)} noted` : ''}
        </Text>
        {active.length > 0 && (
          <Text variant="secondary" tone="accent" numberOfLines={2}>
            {active.join(' · ')}
          </Text>
        )}
      </View>
      {items > 0 && narrows(filter) && (
        <Button kind="link" label="Clear filters" onPress={clearJournalFilters} />
      )}
      {items > 0 && (
        <IconButton
          frame="bare"
          tone="soft"
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={onMenu}
        />
      )}
    </View>
  );
}
