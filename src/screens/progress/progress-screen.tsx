import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { OUTCOME_LOOKS, OUTCOMES, sumFor, sumOf } from '@/entities/entry';
import { useMoneyFormat, useSettings } from '@/entities/settings';
import { useLiveRead } from '@/shared/db';
import { counted, formatCount, formatShare } from '@/shared/lib/number-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import {
  Card,
  EmptyState,
  Icon,
  Meter,
  Screen,
  ScrollingBody,
  Section,
  Stat,
  Text,
} from '@/shared/ui';
import { readProgress, type ProgressFigures } from './progress-figures';

interface LineProps extends PropsWithChildren {
  name: string;
  figure: string;
  testID?: string;
}

function Line({ name, figure, testID, children }: LineProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      {children}
      <Text className="max-w-full grow">{name}</Text>
      <Text strong testID={testID}>
        {figure}
      </Text>
    </View>
  );
}

function Figures({ week, month, tallies, touched }: ProgressFigures): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoneyFormat();
  const all = sumOf(tallies);
  const sell = sumFor(tallies, 'sell');
  const donate = sumFor(tallies, 'donate');
  const periods = [
    { name: 'This week', figure: week, testID: 'count-week' },
    { name: 'This month', figure: month, testID: 'count-month' },
    { name: 'All time', figure: all.items, testID: 'count-all' },
  ];

  return (
    <ScrollingBody>
      <View className="flex-row flex-wrap gap-2.5">
        {periods.map((period) => (
          <Card key={period.name} accessible className="max-w-full grow p-3.5">
            <Stat {...period} />
          </Card>
        ))}
      </View>
      {all.items === 0 && (
        <EmptyState
          icon="stats-chart"
          title="No progress to show yet"
          message="Log your first item, and these figures start to grow."
          action={{ label: 'Log an item', onPress: () => navigation.navigate('Log') }}
        />
      )}
      <Section title="Outcomes">
        <Card className="gap-3.5 p-4">
          {OUTCOMES.map((outcome) => {
            const { label, icon, tone } = OUTCOME_LOOKS[outcome];
            const { items } = sumFor(tallies, outcome);
            const share = items / Math.max(all.items, 1);
            return (
              <View key={outcome} testID={`outcome-${outcome}`} className="gap-1.5">
                <Line name={label} figure={`${formatCount(items)} · ${formatShare(share)}`}>
                  <Icon name={icon} tone={tone} size={16} />
                </Line>
                <Meter share={share} tone={tone} />
              </View>
            );
          })}
        </Card>
      </Section>
      <Section title="Value noted">
        <Card className="gap-3 p-4">
          <Line name="Sell" figure={money(sell.cents)} testID="value-sell" />
          <Line name="Donate" figure={money(donate.cents)} testID="value-donate" />
          <View className="h-px bg-line" />
          <Line name="Combined" figure={money(all.cents)} testID="value-total" />
          <Text variant="secondary" tone="soft">
            {`${counted(sell.items + donate.items - all.valued, 'item')} without value`}
          </Text>
        </Card>
      </Section>
      <Section title="Spaces touched">
        <Card className="gap-3 p-4">
          {touched.map(({ id, name, items }) => (
            <Line key={id} name={name} figure={counted(items, 'item')} />
          ))}
          {touched.length === 0 && (
            <Text tone="soft">None yet. Pick a space when you log an item.</Text>
          )}
        </Card>
      </Section>
    </ScrollingBody>
  );
}

export function ProgressScreen(): ReactElement {
  const figures = useLiveRead(readProgress, useToday(), useSettings().weekStart);
  return <Screen title="Progress">{figures && <Figures {...figures} />}</Screen>;
}
