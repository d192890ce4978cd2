import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EntryFilter } from '@/entities/entry';
import type { Day } from '@/shared/lib/calendar';
import { longDate, nearbyDayName } from '@/shared/lib/date-words';
import { counted } from '@/shared/lib/number-words';
import { useToday } from '@/shared/platform/clock';
import { Heading, Text } from '@/shared/ui';
import { GroupCheck } from './group-check';

interface DayHeaderProps {
  day: Day;
  count: number | undefined;
  filter: EntryFilter;
}

export function DayHeader({ day, count, filter }: DayHeaderProps): ReactElement {
  const today = useToday();
  const name = nearbyDayName(day, today) ?? longDate(day, today);
  const days = { from: day, to: day };
  return (
    <View testID="journal-day" className="flex-row items-center gap-x-2 bg-page px-gutter">
      <GroupCheck name={name} group={day} size={count ?? -1} filter={{ ...filter, days }} />
      <Heading className="flex-1 py-2">{name}</Heading>
      <Text variant="secondary" tone="soft">
        {count === undefined ? '' : counted(count, 'item')}
      </Text>
    </View>
  );
}
