import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLiveRead } from '@/shared/db';
import { longDate } from '@/shared/lib/date-words';
import { formatCount, nounFor } from '@/shared/lib/number-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import {
  Button,
  Card,
  CARD_FRAME,
  Icon,
  IconButton,
  Screen,
  ScrollingBody,
  Stat,
  Text,
  Touch,
} from '@/shared/ui';
import { FocusBanner } from './focus-banner';
import { readTodayFigures, type TodayFigures } from './today-figures';

function Figures({ count, streak, toDo, focus, empty }: TodayFigures): ReactElement {
  const navigation = useAppNavigation();
  const tone = count > 0 ? 'green' : 'soft';
  return (
    <ScrollingBody>
      <View
        accessible
        className="gap-1 rounded-card border border-accent/20 bg-accent/[0.07] p-gutter"
      >
        <Stat
          hero
          testID="today-count"
          name="Cleared today"
          figure={count}
          unit={nounFor(count, 'item')}
        />
        <View className="flex-row items-center gap-1.5">
          <Icon name={count > 0 ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} size={16} />
          <Text strong variant="secondary" tone={tone} className="shrink">
            {count > 0 ? '1 item today: goal met' : 'Goal: 1 item today'}
          </Text>
        </View>
        {empty && (
          <Text variant="section" className="pt-3">
            Clear one thing to get started
          </Text>
        )}
      </View>
      <View className="flex-row gap-2.5">
        <Card accessible className="flex-1 p-4">
          <Stat
            testID="today-streak"
            name="Streak"
            icon="flame"
            tone="orange"
            figure={streak}
            unit={nounFor(streak, 'day')}
          />
        </Card>
        <Touch
          label={`To do: ${formatCount(toDo)} waiting`}
          className={`flex-1 p-4 ${CARD_FRAME}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'FollowThrough' })}
        >
          <Stat name="To do" icon="checkmark-done" tone="accent" figure={toDo} unit="waiting" />
        </Touch>
      </View>
      {focus && <FocusBanner focus={focus} />}
      <Button
        icon="add"
        label="Log an item"
        style={{ minHeight: 60 }}
        onPress={() => navigation.navigate('Log')}
      />
      {!focus && (
        <Button
          kind="plain"
          icon="locate"
          label="Start a focus"
          onPress={() => navigation.navigate('Focus')}
        />
      )}
    </ScrollingBody>
  );
}

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const figures = useLiveRead(readTodayFigures, today);
  return (
    <Screen
      title="Today"
      subtitle={longDate(today, today)}
      aside={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {figures && <Figures {...figures} />}
    </Screen>
  );
}
