import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { Heading, Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  level?: 1 | 2;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, level, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-gutter py-8">
      <IconTile name={icon} tone="accent" size={64} />
      <Heading level={level} variant="section" className="pt-2 text-center">
        {title}
      </Heading>
      <Text tone="soft" className="text-center">
        {message}
      </Text>
      {action && <Button kind="plain" className="mt-3 min-w-[160px]" {...action} />}
    </View>
  );
}
