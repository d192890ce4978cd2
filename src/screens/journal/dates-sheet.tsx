import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readYears } from '@/entities/entry';
import {
  chooseInJournal,
  describeDates,
  useJournalState,
  type DateChoice,
} from '@/features/journal-filter';
import { useLiveRead } from '@/shared/db';
import { localDay, monthSoFar, noonOf } from '@/shared/lib/calendar';
import { useToday } from '@/shared/platform/clock';
import { MomentPicker } from '@/shared/platform/moment-picker';
import { Chip, ChipGroup, Section, Sheet } from '@/shared/ui';

const RANGE_ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

export function DatesSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const dates = useJournalState((state) => state.choices.dates);
  const today = useToday();
  const years = useLiveRead(readYears) ?? [];
  const presets: DateChoice[] = [
    { kind: 'any' },
    { kind: 'week' },
    { kind: 'month' },
    ...years.map((year) => ({ kind: 'year' as const, year })),
  ];
  const startRange = (): void => {
    if (dates.kind !== 'range') chooseInJournal({ dates: { kind: 'range', ...monthSoFar(today) } });
  };

  return (
    <Sheet title="Filter by dates" onClosed={onClosed}>
      {(close) => (
        <View className="gap-2 px-gutter">
          <ChipGroup label="Period">
            {presets.map((preset) => {
              const label = describeDates(preset, today);
              return (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  chosen={label === describeDates(dates, today)}
                  onPress={() => {
                    chooseInJournal({ dates: preset });
                    close();
                  }}
                />
              );
            })}
            <Chip
              role="radio"
              label="Custom range"
              icon="calendar-outline"
              chosen={dates.kind === 'range'}
              onPress={startRange}
            />
          </ChipGroup>
          {dates.kind === 'range' &&
            RANGE_ENDS.map(([end, label]) => (
              <Section key={end} title={label}>
                <MomentPicker
                  label={label}
                  mode="date"
                  value={noonOf(dates[end])}
                  onChange={(date) =>
                    chooseInJournal({ dates: { ...dates, [end]: localDay(date) } })
                  }
                />
              </Section>
            ))}
        </View>
      )}
    </Sheet>
  );
}
