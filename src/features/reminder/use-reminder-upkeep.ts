import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSettings } from '@/entities/settings';
import { reminderScheduler } from '@/shared/platform/reminders';
import { attempt, toastProblem } from '@/shared/ui';
import { REFUSED_NOTE, renewReminder } from './reminder';

/** While a reminder is set, renews it on launch and on each return, and answers taps on it. */
export function useReminderUpkeep(onOpened: () => void): void {
  const on = useSettings().reminderTime !== null;
  const opened = useEffectEvent(onOpened);

  useEffect(() => {
    const scheduler = reminderScheduler;
    if (!on || !scheduler) return undefined;
    const renew = (): void =>
      void attempt(async () => {
        if ((await renewReminder(scheduler)) === 'refused') toastProblem(REFUSED_NOTE);
      }, 'The daily reminder could not be scheduled.');

    renew();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && renew());
    const stopListening = scheduler.onOpened(() => opened());
    return () => {
      returns.remove();
      stopListening();
    };
  }, [on]);
}
