import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { OUTCOME_LOOKS, OutcomeTag, type Outcome } from '@/entities/entry';
import { daysWaited, type QueuedTask } from '@/entities/task';
import { completeWithUndo, reopenAndTell } from '@/features/entry-actions';
import { localDay, type Day } from '@/shared/lib/calendar';
import { localDateAndTime } from '@/shared/lib/date-words';
import { counted } from '@/shared/lib/number-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import { Button, CheckMark, Icon, ROW_FRAME, Text, Touch } from '@/shared/ui';

type Row = QueuedTask<Outcome>;

function timing({ createdAt, completedAt }: Row, today: Day): string {
  const days = daysWaited(createdAt, completedAt ? localDay(new Date(completedAt)) : today);
  if (!completedAt) return days === 0 ? 'Added today' : `Waiting ${counted(days, 'day')}`;
  const waited = days === 0 ? '' : ` · after ${counted(days, 'day')}`;
  return `Completed: ${localDateAndTime(completedAt, today)}${waited}`;
}

const underlay = (): ReactElement => (
  <View className="flex-1 flex-row items-center justify-between rounded-row bg-green/20 px-gutter">
    <Icon name="checkmark-done" tone="green" size={24} />
    <Icon name="checkmark-done" tone="green" size={24} />
  </View>
);

const SWIPE_DISTANCE = 80;

export function TaskRow({ task }: { task: Row }): ReactElement {
  const navigation = useAppNavigation();
  const when = timing(task, useToday());
  const swipe = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  const entry = { id: task.entryId, name: task.name };
  const toDo = task.status === 'todo';
  // Rows are recycled with their swipe.
  const settle = (): void => {
    swiping.current = false;
    swipe.current?.reset();
  };
  useEffect(() => settle(), [task.id]);

  const row = (
    <View testID="task-row" className={`flex-row flex-wrap items-center justify-end ${ROW_FRAME}`}>
      {toDo && (
        <Touch
          role="checkbox"
          aria-checked={false}
          label={`Complete ${task.name}`}
          className="w-field items-center justify-center self-stretch"
          onPress={() => void completeWithUndo(entry)}
        >
          <CheckMark checked={false} />
        </Touch>
      )}
      <Touch
        label={[task.name, OUTCOME_LOOKS[task.outcome].label, task.nextStep, when]
          .filter(Boolean)
          .join(', ')}
        className={`flex-1 gap-1 py-3 pr-3 ${toDo ? '' : 'pl-3.5'}`}
        style={{ minWidth: 170 }}
        // In the browser, the release that ends a swipe also counts as a press.
        onPress={() => swiping.current || navigation.navigate('Entry', { id: task.entryId })}
      >
        <Text strong>{task.name}</Text>
        {task.nextStep !== '' && <Text variant="secondary">{task.nextStep}</Text>}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <OutcomeTag outcome={task.outcome} />
          <Text variant="secondary" tone="soft" className="max-w-full">
            {when}
          </Text>
        </View>
      </Touch>
      {!toDo && (
        <Button
          kind="link"
          label="Reopen"
          accessibilityHint={task.name}
          className="mr-1.5"
          onPress={() => void reopenAndTell(entry)}
        />
      )}
    </View>
  );

  return (
    <View className="pb-2">
      {toDo ? (
        <Swipeable
          ref={swipe}
          leftThreshold={SWIPE_DISTANCE}
          rightThreshold={SWIPE_DISTANCE}
          renderLeftActions={underlay}
          renderRightActions={underlay}
          onSwipeableOpenStartDrag={() => (swiping.current = true)}
          onSwipeableWillOpen={() => void completeWithUndo(entry).then(settle)}
          onSwipeableClose={settle}
        >
          {row}
        </Swipeable>
      ) : (
        row
      )}
    </View>
  );
}
