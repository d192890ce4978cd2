import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, Text } from '@/shared/ui';
import { useSession } from './session-context';

export function DraftBanner(): ReactElement | null {
  const session = useSession();
  if (!useStore(session.state, (state) => state.restored)) return null;
  return (
    <View className="mb-2 flex-row flex-wrap items-center gap-x-2 rounded-row bg-accent/10 pl-3.5 pr-1.5">
      <Icon name="document-text-outline" tone="accent" size={16} />
      <Text variant="secondary" className="shrink grow py-2">
        Unsaved draft restored
      </Text>
      <Button kind="link" label="Discard draft" onPress={() => session.startOver()} />
    </View>
  );
}
