import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { fontFaces, ICON_FONT } from '@/shared/theme';

void SplashScreen.preventAutoHideAsync();

export const hideSplash = (): void => SplashScreen.hide();

/** Never rejects: the system's font is better than no app. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    [fontFaces.regular]: Inter_400Regular,
    [fontFaces.strong]: Inter_600SemiBold,
    [fontFaces.heavy]: Inter_700Bold,
    [ICON_FONT]: require('../../../assets/ionicons-subset.ttf'),
  }).catch(() => undefined);
