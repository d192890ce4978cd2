import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Outcome } from '@/entities/entry';
import { queueSource, type QueuedTask, type TaskStatus } from '@/entities/task';
import { useLiveLists, type ListPlan } from '@/shared/db';
import { EmptyState, List, Screen, Segment, useContentPadding } from '@/shared/ui';
import { TaskRow } from './task-row';

const STATUSES: Record<TaskStatus, string> = { todo: 'To do', completed: 'Completed' };

const EMPTY: Record<TaskStatus, { title: string; message: string }> = {
  todo: {
    title: 'Nothing waiting — nice',
    message: 'Items that still need listing, bagging or dropping off wait here.',
  },
  completed: {
    title: 'Nothing completed yet',
    message: 'Tick an item in To do when its last step is done.',
  },
};

const planQueue: ListPlan<TaskStatus, QueuedTask<Outcome>> = async (_, status) => ({
  queue: queueSource(status),
});

export function FollowThroughScreen(): ReactElement {
  const [status, setStatus] = useState<TaskStatus>('todo');
  const { shown, loadMore } = useLiveLists(planQueue, status);
  const rows = shown?.lists.queue?.rows ?? [];
  const padding = useContentPadding();
  return (
    <Screen title="Follow-through">
      <View className="px-gutter pb-3">
        <Segment label="Status" options={STATUSES} value={status} onChange={setStatus} />
      </View>
      {shown && (
        <List
          key={shown.query}
          data={rows}
          keyExtractor={(task) => task.id}
          renderItem={({ item }) => <TaskRow task={item} />}
          // Undo puts a row back above the first, where it has to be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReachedThreshold={2}
          onEndReached={() => loadMore('queue', rows.length)}
          ListEmptyComponent={<EmptyState icon="checkmark-done" {...EMPTY[shown.query]} />}
          contentContainerStyle={padding}
        />
      )}
    </Screen>
  );
}
