import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OUTCOME_LOOKS, OutcomeTag, Thumbnail, type JournalRow } from '@/entities/entry';
import { useMoneyFormat } from '@/entities/settings';
import { clockTime, dateAndTime } from '@/shared/lib/date-words';
import { useToday } from '@/shared/platform/clock';
import { CheckMark, Icon, ROW_FRAME, Text, Touch, useLargeText } from '@/shared/ui';
import { setSelected, useSelection } from './selection';

interface EntryRowProps {
  row: JournalRow;
  /** Under a space's header the row gives its date, and under a day's its space. */
  underSpace: boolean;
  onOpen: (row: JournalRow) => void;
  onMenu: (row: JournalRow) => void;
}

const MENU_ACTION = [{ name: 'longpress', label: 'More actions' }];

export function EntryRow({ row, underSpace, onOpen, onMenu }: EntryRowProps): ReactElement {
  const today = useToday();
  const money = useMoneyFormat();
  const largeText = useLargeText();
  const selecting = useSelection((selection) => selection.active);
  const selected = useSelection((selection) => selection.marks.has(row.id));

  const time = underSpace ? dateAndTime(row.loggedAt, today) : clockTime(row.loggedAt);
  const space = underSpace ? null : row.spaceName;
  const value = row.valueCents === null ? null : money(row.valueCents);
  const toDo = row.taskStatus === 'todo';
  const spoken = [row.name, OUTCOME_LOOKS[row.outcome].label, space, time, value, toDo && 'To do'];

  return (
    <Touch
      testID="journal-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selecting ? selected : undefined}
      label={spoken.filter(Boolean).join(', ')}
      accessibilityActions={selecting ? undefined : MENU_ACTION}
      className={`mx-gutter mb-2 flex-row items-center gap-3 p-2.5 pr-3 ${ROW_FRAME}`}
      onPress={() => (selecting ? setSelected([row], !selected) : onOpen(row))}
      onLongPress={selecting ? undefined : () => onMenu(row)}
      onAccessibilityAction={() => onMenu(row)}
    >
      {selecting && <CheckMark checked={selected} />}
      {!(selecting && largeText) && <Thumbnail outcome={row.outcome} photoPath={row.photoPath} />}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text strong className="max-w-full grow">
            {row.name}
          </Text>
          <Text variant="secondary" tone="soft" className="max-w-full">
            {time}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <OutcomeTag outcome={row.outcome} />
          {space !== null && (
            <Text variant="secondary" tone="soft" className="max-w-full">
              {space}
            </Text>
          )}
          {toDo && (
            <View className="flex-row items-center gap-1">
              <Icon name="ellipse-outline" tone="soft" size={12} />
              <Text variant="secondary" tone="soft">
                To do
              </Text>
            </View>
          )}
          {value !== null && (
            <Text strong variant="secondary" className="ml-auto">
              {value}
            </Text>
          )}
        </View>
      </View>
    </Touch>
  );
}
