import { type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClearOfKeyboard } from '@/shared/platform/keyboard';
import { measures } from '@/shared/theme';
import { Button } from './button';
import { Layer } from './layer';
import { Heading, Text } from './text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  open: boolean;
  onRequestClose: () => void;
  onShown?: () => void;
  onClosed?: () => void;
}

export function Dialog({ title, message, children, ...layer }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer label={title} {...layer}>
      <View className="flex-1 bg-page/80">
        <ClearOfKeyboard behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              paddingHorizontal: measures.gutter,
              paddingVertical: Math.max(top, bottom, measures.gutter),
            }}
          >
            <View
              onAccessibilityEscape={layer.onRequestClose}
              className="w-full max-w-[400px] gap-3 self-center rounded-sheet border border-raised bg-card p-gutter"
            >
              <Heading variant="section">{title}</Heading>
              {message !== undefined && <Text tone="soft">{message}</Text>}
              {children}
            </View>
          </ScrollView>
        </ClearOfKeyboard>
      </View>
    </Layer>
  );
}

export interface ChoicesProps {
  confirm: string;
  /** Null leaves only the confirming button. */
  cancel?: string | null;
  destructive?: boolean;
  disabled?: boolean;
  onAnswer: (confirmed: boolean) => void;
}

export function DialogChoices(props: ChoicesProps): ReactElement {
  const { confirm, cancel = 'Cancel', destructive, disabled, onAnswer } = props;
  return (
    <View className="flex-row flex-wrap gap-2.5 pt-2">
      {cancel !== null && (
        <Button
          kind="plain"
          label={cancel}
          className="max-w-full grow"
          onPress={() => onAnswer(false)}
        />
      )}
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirm}
        disabled={disabled}
        className="max-w-full grow"
        onPress={() => onAnswer(true)}
      />
    </View>
  );
}
