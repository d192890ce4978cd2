import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ICON_FONT, palette, tint, type Tone } from '@/shared/theme';
import glyphs from './icon-glyphs.json';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'ink', size = 18 }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color: palette[tone] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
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
