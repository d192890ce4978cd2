import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/shared/theme';
import { Icon, IconTile, type IconName } from './icon';
import { Text } from './text';
import { Touch, type TouchProps } from './touch';

interface ActionRowProps extends TouchProps {
  icon: IconName;
  detail?: string;
  tone?: Tone;
  /** Shows a chevron, for a row that opens another screen. */
  leads?: boolean;
}

export function ActionRow({ icon, detail, tone, leads, ...touch }: ActionRowProps): ReactElement {
  return (
    <Touch
      accessibilityHint={detail}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
      {...touch}
    >
      <IconTile name={icon} tone={tone} size={40} />
      <View className="flex-1">
        <Text strong tone={tone}>
          {touch.label}
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" tone="soft">
            {detail}
          </Text>
        )}
      </View>
      {leads && <Icon name="chevron-forward" tone="soft" />}
    </Touch>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      tone={checked ? 'accent' : 'soft'}
      size={26}
    />
  );
}
