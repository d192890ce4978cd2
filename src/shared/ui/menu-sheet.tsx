import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/shared/theme';
import type { IconName } from './icon';
import { ActionRow } from './row';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  detail?: string;
  tone?: Tone;
  run: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClosed: () => void;
}

export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactElement {
  return (
    <Sheet closeLabel="Cancel" {...sheet}>
      {(close) => (
        <View className="px-1.5">
          {items.map(({ run, ...row }) => (
            <ActionRow key={row.label} {...row} onPress={() => close(run)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
