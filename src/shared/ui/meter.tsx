import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/shared/theme';

/** Decoration for a figure that stands beside it as text. `share` runs from 0 to 1. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactElement {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className="h-2 rounded-full"
        style={{ width: `${Math.min(share, 1) * 100}%`, backgroundColor: palette[tone] }}
      />
    </View>
  );
}
