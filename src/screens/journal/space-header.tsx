import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  OUTCOME_LOOKS,
  OUTCOMES,
  sumFor,
  sumOf,
  type EntryFilter,
  type Tally,
} from '@/entities/entry';
import { useMoneyFormat } from '@/entities/settings';
import { spaceLabel } from '@/entities/space';
import type { Day } from '@/shared/lib/calendar';
import { nearbyDayName, shortDate } from '@/shared/lib/date-words';
import { counted, formatCount } from '@/shared/lib/number-words';
import { useToday } from '@/shared/platform/clock';
import { palette } from '@/shared/theme';
import { Icon, Text, Touch } from '@/shared/ui';
import { GroupCheck } from './group-check';
import { spaceKey, type SpaceSection } from './journal-items';

interface SpaceHeaderProps {
  section: SpaceSection;
  open: boolean;
  filter: EntryFilter;
  onToggle: (spaceId: string | null, open: boolean) => void;
}

function lastCleared(tallies: Tally[], today: Day): string {
  const day = tallies.reduce((latest, { lastDay }) => (lastDay > latest ? lastDay : latest), '');
  if (day === '') return 'Nothing cleared yet';
  return `Last cleared ${nearbyDayName(day, today)?.toLowerCase() ?? shortDate(day, today)}`;
}

export function SpaceHeader({ section, open, filter, onToggle }: SpaceHeaderProps): ReactElement {
  const { spaceId, tallies } = section;
  const today = useToday();
  const money = useMoneyFormat();
  const { items, cents, valued } = sumOf(tallies);
  const name = spaceLabel(section);
  const mix = OUTCOMES.map((outcome) => ({
    ...OUTCOME_LOOKS[outcome],
    ...sumFor(tallies, outcome),
  })).filter((part) => part.items > 0);
  const footnote = lastCleared(tallies, today) + (valued > 0 ? ` · ${money(cents)} noted` : '');
  const spokenMix = mix.map((part) => `${part.label} ${formatCount(part.items)}`);

  return (
    <View testID="journal-space" className="flex-row items-center gap-x-2 bg-page px-gutter">
      <GroupCheck
        name={name}
        group={spaceKey(spaceId)}
        size={items}
        filter={{ ...filter, spaceIds: [spaceId] }}
      />
      <Touch
        haptic
        label={[name, counted(items, 'item'), ...spokenMix, footnote].join(', ')}
        aria-expanded={open}
        className="flex-1 gap-1.5 py-2.5"
        onPress={() => onToggle(spaceId, !open)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="section" className="max-w-full grow">
            {name}
          </Text>
          <Text variant="secondary" tone="soft">
            {counted(items, 'item')}
          </Text>
          {items > 0 && <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="soft" />}
        </View>
        {items > 0 && (
          <View className="flex-row gap-0.5">
            {mix.map((part) => (
              <View
                key={part.label}
                className="h-1.5 min-w-1.5 rounded-full"
                style={{ flex: part.items, backgroundColor: palette[part.tone] }}
              />
            ))}
          </View>
        )}
        <Text variant="secondary" tone="soft">
          {footnote}
        </Text>
      </Touch>
    </View>
  );
}
