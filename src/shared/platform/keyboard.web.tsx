import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser resizes the page around its keyboard, so nothing has to move.
export { KeyboardAvoidingView as ClearOfKeyboard } from 'react-native';

export const KeyboardRoot = ({ children }: PropsWithChildren): ReactNode => children;

export const AboveKeyboard = KeyboardRoot;

export function FormScroll({
  clearance: _,
  ...props
}: ScrollViewProps & { clearance?: number }): ReactElement {
  return <ScrollView {...props} />;
}
