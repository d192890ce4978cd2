import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  focusDays,
  focusTally,
  readActiveFocus,
  readPastFocuses,
  type FocusSummary,
} from '@/entities/focus';
import { readSpacesByUse } from '@/entities/space';
import { confirmEndFocus, describeFocus } from '@/features/end-focus';
import { useLiveRead } from '@/shared/db';
import { localDay, type Timestamp } from '@/shared/lib/calendar';
import { shortDate } from '@/shared/lib/date-words';
import { formatCount } from '@/shared/lib/number-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import { Button, Card, Heading, Meter, Screen, ScrollingBody, Section, Text } from '@/shared/ui';
import { StartFocusForm } from './start-focus-form';

const PAST_PAGE = 20;

function RunningFocus({ focus }: { focus: FocusSummary }): ReactElement {
  const navigation = useAppNavigation();
  const day = focusDays(focus, useToday());
  return (
    <Card className="gap-3 p-gutter">
      <View className="gap-1">
        <Text variant="label" tone="accent">{`Running · day ${formatCount(day)}`}</Text>
        <Heading variant="heading">{focus.spaceName}</Heading>
        <Text tone="soft">{focusTally(focus)}</Text>
      </View>
      {focus.targetCount !== null && <Meter share={focus.items / focus.targetCount} />}
      <Button icon="add" label="Log an item" onPress={() => navigation.navigate('Log')} />
      <Button kind="plain" label="End focus" onPress={() => void confirmEndFocus(focus)} />
    </Card>
  );
}

function PastFocuses(): ReactElement {
  const today = useToday();
  const [wanted, setWanted] = useState(PAST_PAGE);
  const past = useLiveRead(readPastFocuses, wanted + 1);
  const dateOf = (instant: Timestamp): string => shortDate(localDay(new Date(instant)), today);
  return (
    <Section title="Past focuses">
      {past?.length === 0 && <Text tone="soft">A focus is listed here once you end it.</Text>}
      {past?.slice(0, wanted).map((focus) => (
        <Card key={focus.id} accessible testID="past-focus" className="gap-0.5 p-4">
          <Text strong>{focus.spaceName}</Text>
          <Text variant="secondary">{describeFocus(focus, today)}</Text>
          <Text variant="secondary" tone="soft">
            {[...new Set([focus.startedAt, focus.endedAt ?? focus.startedAt].map(dateOf))].join(
              ' – ',
            )}
          </Text>
        </Card>
      ))}
      {past && past.length > wanted && (
        <Button kind="link" label="Show earlier" onPress={() => setWanted(wanted + PAST_PAGE)} />
      )}
    </Section>
  );
}

export function FocusScreen(): ReactElement {
  const running = useLiveRead(readActiveFocus);
  const spaces = useLiveRead(readSpacesByUse);
  const [started, setStarted] = useState(0);
  return (
    <Screen back title="Focus">
      {running !== undefined && spaces && (
        <ScrollingBody>
          {running ? (
            <RunningFocus focus={running} />
          ) : (
            <Text tone="soft">Work through one space for a while. New entries start there.</Text>
          )}
          <Section title={running ? 'Switch to another space' : 'Space'}>
            <StartFocusForm
              key={started}
              spaces={spaces}
              running={running}
              onStarted={() => setStarted(started + 1)}
            />
          </Section>
          <PastFocuses />
        </ScrollingBody>
      )}
    </Screen>
  );
}
