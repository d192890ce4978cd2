import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { OUTCOME_LOOKS, OUTCOMES, sumFor, type Tally } from '@/entities/entry';
import type { Space } from '@/entities/space';
import { chooseInJournal, useJournalState } from '@/features/journal-filter';
import { toggled } from '@/shared/lib/toggled';
import { measures } from '@/shared/theme';
import { Chip, SearchField, useLargeText } from '@/shared/ui';
import { DatesSheet } from './dates-sheet';
import { SpaceFilterSheet } from './space-filter-sheet';

interface FilterBarProps {
  tallies: Tally[] | undefined;
  spaces: Space[];
}

export function FilterBar({ tallies, spaces }: FilterBarProps): ReactElement {
  const { outcomes, spaceIds, dates, search } = useJournalState((state) => state.choices);
  const [sheet, setSheet] = useState<'space' | 'dates' | null>(null);
  const largeText = useLargeText();
  const { width } = useWindowDimensions();
  // A wide window may have only a mouse, which cannot scroll sideways.
  const wrap = width > measures.column;
  // On the narrowest phones the search field needs their room.
  const chevron = width < 360 ? undefined : 'chevron-down';
  const closeSheet = (): void => setSheet(null);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2 px-gutter">
        <SearchField
          label="Search"
          className={largeText ? 'w-full' : 'flex-1'}
          value={search}
          onChangeText={(text) => chooseInJournal({ search: text })}
        />
        <Chip
          label="Space"
          trailingIcon={chevron}
          chosen={spaceIds.length > 0}
          aria-expanded={sheet === 'space'}
          onPress={() => setSheet('space')}
        />
        <Chip
          label="Dates"
          trailingIcon={chevron}
          chosen={dates.kind !== 'any'}
          aria-expanded={sheet === 'dates'}
          onPress={() => setSheet('dates')}
        />
      </View>
      <ScrollView
        horizontal={!wrap}
        role="group"
        aria-label="Outcomes"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          flexDirection: 'row',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          gap: 8,
          paddingHorizontal: measures.gutter,
        }}
      >
        <Chip
          role="checkbox"
          label="All"
          chosen={outcomes.length === 0}
          onPress={() => chooseInJournal({ outcomes: [] })}
        />
        {OUTCOMES.map((outcome) => {
          const count = tallies && sumFor(tallies, outcome).items;
          return (
            <Chip
              key={outcome}
              role="checkbox"
              {...OUTCOME_LOOKS[outcome]}
              count={count}
              chosen={outcomes.includes(outcome)}
              onPress={() => chooseInJournal({ outcomes: toggled(outcomes, outcome) })}
            />
          );
        })}
      </ScrollView>
      {sheet === 'space' && <SpaceFilterSheet spaces={spaces} onClosed={closeSheet} />}
      {sheet === 'dates' && <DatesSheet onClosed={closeSheet} />}
    </View>
  );
}
