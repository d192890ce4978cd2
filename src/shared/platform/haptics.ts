import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type Haptic = 'light' | 'medium' | 'success';

export function playHaptic(kind: Haptic): void {
  if (Platform.OS === 'web') return;
  const { Light, Medium } = Haptics.ImpactFeedbackStyle;
  const playing =
    kind === 'success'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(kind === 'light' ? Light : Medium);
  // A device without a vibrator rejects, and that is no fault.
  playing.catch(() => undefined);
}
