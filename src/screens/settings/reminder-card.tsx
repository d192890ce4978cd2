import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { REFUSED_NOTE, setReminder } from '@/features/reminder';
import { localTimestamp } from '@/shared/lib/calendar';
import { MomentPicker } from '@/shared/platform/moment-picker';
import { reminderScheduler } from '@/shared/platform/reminders';
import { attempt, Card, PermissionNote, Text, Toggle } from '@/shared/ui';

const USUAL_TIME = '20:00';
// Any day on which no clock changes will do.
const PLAIN_DAY = '2025-01-15';

export function ReminderCard(): ReactElement {
  const { reminderTime, reminderRefusedAt } = useSettings();
  const scheduler = reminderScheduler;
  const change = (time: string | null): void => {
    if (scheduler)
      void attempt(() => setReminder(scheduler, time), 'The reminder could not be changed.');
  };

  return (
    <Card>
      <Toggle
        label="Daily reminder"
        disabled={!scheduler}
        on={scheduler !== null && reminderTime !== null}
        onChange={(on) => change(on ? USUAL_TIME : null)}
      />
      {!scheduler && (
        <Text variant="secondary" tone="soft" className="px-3.5 pb-3">
          Reminders need the phone app.
        </Text>
      )}
      {scheduler && reminderTime !== null && (
        <View className="flex-row flex-wrap items-center gap-3 px-3.5 pb-3">
          <Text className="grow">Time</Text>
          <MomentPicker
            label="Reminder time"
            mode="time"
            value={new Date(`${PLAIN_DAY}T${reminderTime}`)}
            onChange={(date) => change(localTimestamp(date).slice(11, 16))}
          />
        </View>
      )}
      {reminderRefusedAt !== null && reminderTime === null && (
        <View className="px-3.5">
          <PermissionNote message={REFUSED_NOTE} />
        </View>
      )}
    </Card>
  );
}
