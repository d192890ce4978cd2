import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `handle` until the returned function is called. */
export function onBackButton(handle: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
