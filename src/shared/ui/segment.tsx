import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Glider } from './glider';
import { Text } from './text';
import { Touch } from './touch';

interface SegmentProps<Value extends string> {
  label: string;
  /** Each value with its name, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segment<Value extends string>(props: SegmentProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const [places, setPlaces] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const place = places[value];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row rounded-card bg-field"
    >
      {place && (
        <Glider x={place.x} width={place.width}>
          <View className="m-1 flex-1 rounded-[18px] bg-raised" />
        </Glider>
      )}
      {(Object.keys(options) as Value[]).map((option) => (
        <Touch
          key={option}
          haptic
          role="radio"
          label={options[option]}
          aria-checked={option === value}
          className="shrink grow items-center justify-center px-3.5 py-2"
          onPress={() => onChange(option)}
          onLayout={({ nativeEvent: { layout } }) =>
            setPlaces((known) => ({ ...known, [option]: layout }))
          }
        >
          <Text strong variant="secondary" tone={option === value ? 'ink' : 'soft'}>
            {options[option]}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
