import type { ReactElement } from 'react';
import { View } from 'react-native';
import { focusTally, type FocusSummary } from '@/entities/focus';
import { confirmEndFocus } from '@/features/end-focus';
import { useAppNavigation } from '@/shared/navigation';
import { Button, IconTile, Text, Touch } from '@/shared/ui';

export function FocusBanner({ focus }: { focus: FocusSummary }): ReactElement {
  const navigation = useAppNavigation();
  const title = `Focus: ${focus.spaceName}`;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 rounded-card border border-accent/30 bg-card p-3.5">
      <Touch
        label={`${title}, ${focusTally(focus)}`}
        className="max-w-full grow flex-row items-center gap-3"
        onPress={() => navigation.navigate('Focus')}
      >
        <IconTile name="locate" tone="accent" />
        <View className="shrink">
          <Text strong>{title}</Text>
          <Text variant="secondary" tone="soft">
            {focusTally(focus)}
          </Text>
        </View>
      </Touch>
      <Button kind="pill" label="End focus" onPress={() => void confirmEndFocus(focus)} />
    </View>
  );
}
