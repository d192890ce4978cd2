import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { readInterruptedDraft } from '@/entities/draft';
import { sweepStrayPhotos } from '@/features/entry-actions';
import { useReminderUpkeep } from '@/features/reminder';
import { read } from '@/shared/db';
import type { StackRoutes } from '@/shared/navigation';
import { clearPhotoCaches } from '@/shared/platform/photo-encoder';

type Navigation = NavigationContainerRef<StackRoutes>;

const SWEEP_DELAY_MS = 1500;

function openLog(navigation: Navigation, params?: StackRoutes['Log']): void {
  // Navigating to an open form would swap its entry from under the user.
  if (navigation.getCurrentRoute()?.name !== 'Log') navigation.navigate('Log', params);
}

/** Android can end the app behind the camera. The photo then waits in the picker's cache. */
async function resumeInterruptedPhoto(navigation: Navigation): Promise<void> {
  const draft = await read(readInterruptedDraft);
  if (draft) openLog(navigation, draft.entryId === null ? undefined : { edit: draft.entryId });
  else clearPhotoCaches();
}

// The next launch tries again, and no record depends on it.
const ignore = (): void => undefined;

/** Upkeep that must not delay the first screen. */
export function AfterLaunch({ navigation }: { navigation: Navigation }): null {
  useReminderUpkeep(() => openLog(navigation));
  useEffect(() => {
    resumeInterruptedPhoto(navigation).catch(ignore);
    const timer = setTimeout(() => void sweepStrayPhotos().catch(ignore), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  return null;
}
