import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { EntryFilter } from '@/entities/entry';
import { NO_SPACE, type Space } from '@/entities/space';
import { completeTasks, deleteEntries, moveEntries } from '@/features/entry-actions';
import { counted, formatCount } from '@/shared/lib/number-words';
import { onBackButton } from '@/shared/platform/back-button';
import { ask, attempt, Button, Chip, IconButton, Text, toast, useJobDialog } from '@/shared/ui';
import { MoveSheet } from './move-sheet';
import { endSelection, setMatchingSelected, useSelection } from './selection';

// Above this, the work takes long enough to need a progress dialog.
const INSTANT_UP_TO = 200;

interface SelectionBarProps {
  filter: EntryFilter;
  matching: number;
  spaces: Space[];
}

export function SelectionBar({ filter, matching, spaces }: SelectionBarProps): ReactElement {
  const marks = useSelection((selection) => selection.marks);
  const [moving, setMoving] = useState(false);
  const [runJob, jobDialog] = useJobDialog();
  const none = marks.size === 0;
  const all = !none && marks.size >= matching;
  const selected = counted(marks.size, 'item');
  useFocusEffect(useCallback(() => onBackButton(endSelection), []));

  const apply = <T,>(
    title: string,
    work: (ids: string[]) => Promise<T>,
    tell: (result: T) => void,
  ): void =>
    void attempt(async () => {
      const ids = [...marks.keys()];
      const result = await (ids.length > INSTANT_UP_TO
        ? runJob(title, () => work(ids))
        : work(ids));
      endSelection();
      tell(result);
    });

  const move = (space: Space | null): void =>
    apply(
      `Moving ${selected}`,
      (ids) => moveEntries(ids, space?.id ?? null, new Date()),
      ({ changed, undo }) =>
        toast(`Moved ${counted(changed, 'item')} to ${space?.name ?? NO_SPACE}`, undo),
    );
  const markDone = (): void =>
    apply(
      `Completing ${selected}`,
      (ids) => completeTasks(ids, new Date()),
      ({ changed, undo }) =>
        changed === 0
          ? toast('None of those had a follow-through to do')
          : toast(`Completed ${counted(changed, 'follow-through')}`, undo),
    );
  const remove = (): void =>
    void ask({
      title: `Delete ${selected}?`,
      message: 'Their photos and follow-throughs go with them. This cannot be undone.',
      confirm: 'Delete',
      destructive: true,
    }).then((confirmed) => {
      if (confirmed)
        apply(`Deleting ${selected}`, deleteEntries, () => toast(`Deleted ${selected}`));
    });

  return (
    <View role="toolbar" aria-label="Selection" className="gap-2 pb-2">
      <View className="flex-row flex-wrap items-center gap-x-2 pl-gutter pr-3">
        <IconButton icon="close" label="Stop selecting" onPress={endSelection} />
        <Text role="status" variant="section" className="grow pl-1">
          {`${formatCount(marks.size)} selected`}
        </Text>
        <Button
          kind="link"
          label={all ? 'Select none' : 'Select all'}
          onPress={() => setMatchingSelected(filter, !all)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2 px-gutter">
        <Chip
          block
          icon="folder-open-outline"
          label="Move"
          disabled={none}
          onPress={() => setMoving(true)}
        />
        <Chip
          block
          icon="checkmark-done"
          tone="green"
          label="Mark done"
          disabled={none}
          onPress={markDone}
        />
        <Chip
          block
          icon="trash-outline"
          tone="danger"
          label="Delete"
          disabled={none}
          onPress={remove}
        />
      </View>
      {moving && (
        <MoveSheet
          title={`Move ${selected} to`}
          spaces={spaces}
          onMove={move}
          onClosed={() => setMoving(false)}
        />
      )}
      {jobDialog}
    </View>
  );
}
