import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { localDay, type Day } from '@/shared/lib/calendar';

const useClock = create(() => ({ today: localDay(new Date()) }));

/** Today is state, because React Compiler would cache a date made during render. */
export const useToday = (): Day => useClock((clock) => clock.today);

export const currentDay = (): Day => useClock.getState().today;

// Timers stand still while a device sleeps, so a single one set for midnight could fire late.
const LONGEST_WAIT_MS = 60_000;

/** Keeps today true across midnight and returns to the foreground. Returns a stop function. */
export function followTheDay(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    useClock.setState({ today: localDay(new Date()) });
    timer = setTimeout(check, Math.min(startOfTomorrow().getTime() - Date.now(), LONGEST_WAIT_MS));
  };
  check();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
