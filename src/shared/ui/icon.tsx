import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, tint, type Tone } from '@/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'ink', size = 18 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}

export function IconTile({ name, tone = 'soft', size = 44 }: IconProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: tint(tone) }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}
