import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { localDay, localTimestamp } from '@/shared/lib/calendar';
import { clockTime, shortDate } from '@/shared/lib/date-words';
import { MAX_TEXT_SCALE, palette } from '@/shared/theme';
import type { MomentPickerProps } from './moment-picker.types';

function IosPicker({ label, mode, value, latest, onChange }: MomentPickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      themeVariant="dark"
      accentColor={palette.accent}
      style={{ alignSelf: 'flex-start' }}
      value={value}
      maximumDate={latest}
      onValueChange={(_, picked) => onChange(picked)}
    />
  );
}

function AndroidPicker(props: MomentPickerProps): ReactElement {
  const { label, mode, value, latest, openAtOnce, onChange } = props;

  const askTime = (from: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: from,
      onValueChange: (_, picked) => onChange(picked),
    });
  // Android has no combined dialog, so the date comes first and the time after it.
  const askDate = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate: latest,
      onValueChange: (_, picked) => {
        onChange(picked);
        if (mode === 'datetime') askTime(picked);
      },
    });
  const open = (): void => (mode === 'time' ? askTime(value) : askDate());

  const openIfAsked = useEffectEvent(() => {
    if (openAtOnce) open();
  });
  useEffect(() => openIfAsked(), []);

  const date = shortDate(localDay(value));
  const time = clockTime(localTimestamp(value));
  const shown = { date, time, datetime: `${date}, ${time}` }[mode];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      onPress={open}
      className="min-h-field justify-center rounded-row border border-line bg-field px-4 active:opacity-70"
    >
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} className="font-regular text-body text-ink">
        {shown}
      </Text>
    </Pressable>
  );
}

export const MomentPicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
