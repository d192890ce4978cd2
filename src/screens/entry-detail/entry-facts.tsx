import type { ReactElement } from 'react';
import { View } from 'react-native';
import { passesOn } from '@/entities/entry';
import { useMoneyFormat } from '@/entities/settings';
import { NO_SPACE, spaceLabel } from '@/entities/space';
import { completeWithUndo, reopenAndTell } from '@/features/entry-actions';
import { filterJournalToSpace } from '@/features/journal-filter';
import { localDay, writtenDay } from '@/shared/lib/calendar';
import { clockTime, localDateAndTime, longDate, shortDate } from '@/shared/lib/date-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import { Button, Card, Divider, Icon, Text, Touch } from '@/shared/ui';
import type { EntryDetails } from './entry-details';

interface FactProps {
  name: string;
  children: string;
  /** Shares a row with a control. */
  beside?: boolean;
}

function Fact({ name, children, beside }: FactProps): ReactElement {
  return (
    <View accessible className={`gap-0.5 px-3.5 py-3 ${beside ? 'min-w-[170px] flex-1' : ''}`}>
      <Text variant="label">{name}</Text>
      <Text>{children}</Text>
    </View>
  );
}

export function EntryFacts({ entry, space, focus }: EntryDetails): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const money = useMoneyFormat();
  const spaceName = space ? spaceLabel(space) : NO_SPACE;
  const openSpace = (): void => {
    filterJournalToSpace(entry.spaceId);
    navigation.popTo('Tabs', { screen: 'Journal' });
  };

  const facts = {
    Logged: `${longDate(writtenDay(entry.loggedAt), today)}, ${clockTime(entry.loggedAt)}`,
    'Estimated value':
      passesOn(entry.outcome) &&
      (entry.valueCents === null ? 'Not noted' : money(entry.valueCents)),
    Focus:
      focus && `${focus.spaceName}, from ${shortDate(localDay(new Date(focus.startedAt)), today)}`,
    Note: entry.note,
  };
  return (
    <Card>
      <Touch
        label={`Space: ${spaceName}`}
        accessibilityHint="Opens the Journal for this space"
        className="flex-row items-center pr-3.5"
        onPress={openSpace}
      >
        <Fact beside name="Space">
          {spaceName}
        </Fact>
        <Icon name="chevron-forward" tone="soft" />
      </Touch>
      {Object.entries(facts).map(([name, text]) =>
        text ? (
          <View key={name}>
            <Divider />
            <Fact name={name}>{text}</Fact>
          </View>
        ) : null,
      )}
    </Card>
  );
}

export function FollowThroughCard({ entry, task }: EntryDetails): ReactElement {
  const today = useToday();
  const status = task?.completedAt
    ? `Completed · ${localDateAndTime(task.completedAt, today)}`
    : 'To do';
  return (
    <Card>
      <View className="flex-row flex-wrap items-center">
        <Fact beside name="Follow-through">
          {task ? status : 'Not needed'}
        </Fact>
        {task && (
          <Button
            kind="pill"
            icon={task.completedAt ? 'refresh' : 'checkmark'}
            label={task.completedAt ? 'Reopen' : 'Complete'}
            className="mx-3.5 my-2"
            onPress={() => void (task.completedAt ? reopenAndTell : completeWithUndo)(entry)}
          />
        )}
      </View>
      {task && task.nextStep !== '' && (
        <>
          <Divider />
          <Fact name="Next step">{task.nextStep}</Fact>
        </>
      )}
    </Card>
  );
}
