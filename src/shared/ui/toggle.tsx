import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Touch } from './touch';

interface ToggleProps {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, since the track alone is smaller than a thumb. */
export function Toggle({ label, on, disabled, onChange }: ToggleProps): ReactElement {
  return (
    <Touch
      haptic
      role="switch"
      label={label}
      aria-checked={on}
      disabled={disabled}
      className="min-h-field flex-row items-center gap-3 px-3.5 py-2"
      onPress={() => onChange(!on)}
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-accent' : 'items-start bg-raised'}`}
      >
        <View className="h-6 w-6 rounded-full bg-ink" />
      </View>
    </Touch>
  );
}
