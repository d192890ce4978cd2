import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { counted, formatCount } from '@/shared/lib/number-words';
import { palette, tint, type Tone } from '@/shared/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch, type TouchProps } from './touch';

interface ChipProps extends TouchProps {
  chosen?: boolean;
  /** The colour when chosen, and always the icon's. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shown in place of the spoken name. */
  text?: string;
  count?: number;
  /** A block that shares its row evenly, in place of a pill. */
  block?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const {
    chosen = false,
    tone,
    icon,
    trailingIcon,
    text,
    count,
    block,
    className,
    ...rest
  } = props;
  const hue = tone ?? 'accent';
  const ink = chosen ? hue : 'ink';
  const checkable = rest.role === 'radio' || rest.role === 'checkbox';
  const rounding = block ? 'rounded-row' : 'rounded-card';
  const shape = `${rounding} ${block ? 'grow px-1' : 'px-3.5'}`;
  return (
    <Touch
      haptic
      aria-checked={checkable ? chosen : undefined}
      accessibilityHint={count === undefined ? undefined : counted(count, 'item')}
      className={`max-w-full flex-row items-center justify-center gap-1.5 border py-1 ${shape} ${className ?? ''}`}
      {...rest}
      style={{
        borderColor: palette.line,
        backgroundColor: chosen ? tint(hue) : palette.field,
        ...rest.style,
      }}
    >
      {/* A heavier ring marks the choice without colour, and without changing the chip's size. */}
      {chosen && (
        <View
          className={`absolute -inset-px border-2 ${rounding}`}
          style={{ borderColor: palette[hue] }}
        />
      )}
      {icon && <Icon name={icon} tone={tone ?? ink} size={16} />}
      <Text strong variant="secondary" tone={ink} className="shrink">
        {text ?? rest.label}
      </Text>
      {count !== undefined && (
        <Text variant="secondary" tone="soft">
          {formatCount(count)}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} tone={ink} size={14} />}
    </Touch>
  );
}

/** Chips that wrap. With a label they are one choice among several. */
export function ChipGroup({
  label,
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {children}
    </View>
  );
}
