import type { ReminderScheduler } from './reminders.types';

/** A closed page cannot notify without a push server. */
export const reminderScheduler: ReminderScheduler | null = null;
