import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks to a screen reader. In the browser this does nothing, and live regions do the job. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });

export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
