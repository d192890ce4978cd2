import { readSettings, saveSettings } from '@/entities/settings';
import { read } from '@/shared/db';
import { serialQueue } from '@/shared/lib/serial-queue';
import type { ReminderScheduler } from '@/shared/platform/reminders.types';

export const REFUSED_NOTE =
  'The reminder is off because notifications are not allowed for this app.';

// Otherwise a check on return to the foreground could reschedule what was just turned off.
const inTurn = serialQueue();

async function turnOffRefused(scheduler: ReminderScheduler): Promise<void> {
  await scheduler.cancel();
  await saveSettings({ reminderTime: null, reminderRefusedAt: new Date().toISOString() });
}

/** Sets the reminder to "HH:MM", or with null turns it off. Only this asks for permission. */
export const setReminder = (scheduler: ReminderScheduler, time: string | null): Promise<void> =>
  inTurn(async () => {
    if (time === null) await scheduler.cancel();
    else if ((await scheduler.requestPermission()) !== 'granted') return turnOffRefused(scheduler);
    // Saved first, so that no reminder rings which Settings does not show.
    await saveSettings({ reminderTime: time, reminderRefusedAt: null });
    if (time !== null) await scheduler.schedule(time);
  });

/** Schedules again, since the system can lose an alarm or keep it in an old time zone. */
export const renewReminder = (scheduler: ReminderScheduler): Promise<'kept' | 'refused'> =>
  inTurn(async () => {
    const { reminderTime } = await read(readSettings);
    if (reminderTime === null) return 'kept';
    const allowed = (await scheduler.permissionState()) === 'granted';
    await (allowed ? scheduler.schedule(reminderTime) : turnOffRefused(scheduler));
    return allowed ? 'kept' : 'refused';
  });
