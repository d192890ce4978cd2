import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { controlProps } from '@/shared/platform/control-props';
import { playHaptic } from '@/shared/platform/haptics';

export interface TouchProps extends Omit<PressableProps, 'onPress' | 'onLongPress' | 'style'> {
  /** The spoken name. */
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  haptic?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Every control is built on this, so each has a role, a name and room for a thumb. */
export function Touch(props: TouchProps): ReactElement {
  const { label, role = 'button', haptic, className = '', onPress, onLongPress, ...rest } = props;
  const press = (): void => {
    if (haptic) playHaptic('light');
    onPress();
  };
  const hold = (): void => {
    playHaptic('medium');
    onLongPress?.();
  };
  const dimmed = rest.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-target min-w-target active:opacity-60 ${dimmed} ${className}`}
      onPress={press}
      onLongPress={onLongPress && hold}
      {...controlProps(role, press)}
      {...rest}
    />
  );
}
