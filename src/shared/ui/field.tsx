import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/shared/platform/announce';
import { MAX_TEXT_SCALE, palette } from '@/shared/theme';
import { Icon } from './icon';
import { Text } from './text';

export type FieldHandle = ComponentRef<typeof TextInput>;

export interface FieldProps extends TextInputProps {
  /** The spoken name, and the placeholder unless another is given. */
  label: string;
  invalid?: boolean;
  compact?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<FieldHandle>;
}

// Marks the input for the browser's stylesheet, which leaves the focus ring to the frame.
const FRAMED = { dataSet: { framed: '' } };

export function Field(props: FieldProps): ReactElement {
  const {
    label,
    invalid,
    compact,
    before,
    after,
    className = '',
    onFocus,
    onBlur,
    ...rest
  } = props;
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-danger' : focused ? 'border-accent' : 'border-line';
  const height = rest.multiline ? 'min-h-20' : compact ? 'min-h-target' : 'min-h-field';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-row border bg-field pl-3.5 ${border} ${className}`}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholder={label}
        placeholderTextColor={palette.soft}
        selectionColor={palette.accent}
        keyboardAppearance="dark"
        autoComplete="off"
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={`-my-px min-w-0 flex-1 pl-0 pr-3 font-regular text-body text-ink ${height} ${rest.multiline ? 'py-3.5' : 'py-2'}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...FRAMED}
        {...rest}
      />
      {after}
    </View>
  );
}

interface NoticeProps {
  /** Nothing is shown without one. */
  message: string | null | undefined;
  tone?: 'danger' | 'amber';
}

/** An inline error or warning, to stand right under what it is about. */
export function Notice({ message, tone = 'danger' }: NoticeProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5 pt-1.5">
      <Icon name="alert-circle" tone={tone} size={16} />
      <Text variant="secondary" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
