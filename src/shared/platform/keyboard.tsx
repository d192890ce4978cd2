import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

export type FormScrollHandle = KeyboardAwareScrollViewRef;

export interface FormScrollProps extends ScrollViewProps {
  /** Room to keep between the cursor and the keyboard, for a bar that rides on it. */
  clearance?: number;
  ref?: Ref<FormScrollHandle>;
}

/** Keeps the focused field above the keyboard, which does not resize an edge-to-edge window. */
export function FormScroll({ clearance = 24, ...props }: FormScrollProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A bottom bar that rides on the keyboard, which then covers its `inset` of padding. */
export function AboveKeyboard({
  inset,
  children,
}: PropsWithChildren<{ inset: number }>): ReactElement {
  return <KeyboardStickyView offset={{ opened: inset }}>{children}</KeyboardStickyView>;
}

export { KeyboardAvoidingView as ClearOfKeyboard } from 'react-native-keyboard-controller';
