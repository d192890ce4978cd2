import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tint } from '@/shared/theme';
import { IconTile, Photo, Text } from '@/shared/ui';
import type { Entry } from './entry';
import { OUTCOME_LOOKS, type Outcome } from './outcome';

export function OutcomeTag({ outcome }: { outcome: Outcome }): ReactElement {
  const { label, tone } = OUTCOME_LOOKS[outcome];
  return (
    <View className="rounded-full px-2 py-px" style={{ backgroundColor: tint(tone) }}>
      <Text strong variant="secondary" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Thumbnail({
  outcome,
  photoPath,
}: Pick<Entry, 'outcome' | 'photoPath'>): ReactElement {
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  return photoPath ? (
    <Photo path={photoPath} className="h-12 w-12 rounded-tile" />
  ) : (
    <IconTile name={icon} tone={tone} size={48} />
  );
}
