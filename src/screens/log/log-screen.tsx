import { useEffect, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusTally, readActiveFocus } from '@/entities/focus';
import { useJournalState } from '@/features/journal-filter';
import { read, useLiveRead } from '@/shared/db';
import { useFailure } from '@/shared/lib/use-failure';
import { useAppNavigation, type RouteProps } from '@/shared/navigation';
import {
  Button,
  COLUMN,
  EmptyState,
  Grabber,
  Heading,
  QuestionHost,
  Text,
  ToastHost,
  useLargeText,
} from '@/shared/ui';
import { LogForm } from './log-form';
import { readOpening, type LogOpening } from './log-opening';

function useOpening(edit?: string, like?: string): LogOpening | null | undefined {
  const [opening, setOpening] = useState<LogOpening | null>();
  const fail = useFailure();
  useEffect(() => {
    const journalSpaceIds = useJournalState.getState().choices.spaceIds;
    read((sql) => readOpening(sql, { edit, like, journalSpaceIds }, new Date())).then(
      setOpening,
      fail,
    );
  }, [edit, like, fail]);
  return opening;
}

function FocusLine(): ReactElement | null {
  const focus = useLiveRead(readActiveFocus);
  if (!focus) return null;
  return (
    <Text variant="secondary" tone="accent" numberOfLines={1}>
      {`Focus: ${focus.spaceName} · ${focusTally(focus)}`}
    </Text>
  );
}

export function LogScreen({ route }: RouteProps<'Log'>): ReactElement {
  const { edit, like } = route.params ?? {};
  const navigation = useAppNavigation();
  const opening = useOpening(edit, like);
  const insets = useSafeAreaInsets();

  // A short screen needs every point to keep the outcomes above its keyboard.
  const roomy = useWindowDimensions().height >= 700;
  // iOS draws the sheet itself, already clear of the status bar.
  const top = Platform.OS === 'ios' ? 0 : insets.top;
  // Beside Cancel or below it, so that a tap meant for Cancel never lands on Undo.
  const toastPlace = useLargeText() ? { offset: top + 72 } : { offset: top + 4, roomOnRight: 88 };

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View className={`flex-1 rounded-t-sheet border-t border-line bg-card ${COLUMN}`}>
        <View className="absolute inset-x-0 -top-0.5">{Platform.OS === 'ios' && <Grabber />}</View>
        <View
          className={`min-h-field flex-row items-center gap-3 pl-gutter pr-3 ${roomy ? 'pb-2 pt-3' : ''}`}
        >
          <View className="flex-1 py-0.5">
            <Heading level={1} variant="heading">
              {edit === undefined ? 'Log item' : 'Edit item'}
            </Heading>
            {opening?.focus && <FocusLine />}
          </View>
          <Button kind="link" tone="soft" label="Cancel" onPress={() => navigation.goBack()} />
        </View>
        {opening && <LogForm opening={opening} />}
        {opening === null && (
          <EmptyState
            icon="trash-outline"
            title="This entry no longer exists"
            message="It was deleted, so there is nothing to edit."
          />
        )}
      </View>
      <QuestionHost />
      <ToastHost edge="top" {...toastPlace} />
    </View>
  );
}
