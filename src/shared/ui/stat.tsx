import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/shared/lib/number-words';
import type { Tone } from '@/shared/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface StatProps {
  name: string;
  figure: number;
  unit?: string;
  icon?: IconName;
  tone?: Tone;
  hero?: boolean;
  testID?: string;
}

/** A labelled figure, for the inside of a card. */
export function Stat({ name, figure, unit, icon, tone, hero, testID }: StatProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon name={icon} tone={tone} size={14} />}
        <Text variant="label" className="shrink">
          {name}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text testID={testID} variant={hero ? 'hero' : 'title'} tone={hero ? 'accent' : 'ink'}>
          {formatCount(figure)}
        </Text>
        {unit !== undefined && <Text tone="soft">{unit}</Text>}
      </View>
    </View>
  );
}
