import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SettingsProvider } from '@/entities/settings';
import { KeyboardRoot } from '@/shared/platform/keyboard';
import { measures, palette } from '@/shared/theme';
import { QuestionHost, ToastHost } from '@/shared/ui';
import { CrashBoundary } from './crash-boundary';
import { LaunchGate } from './launch-gate';
import { Navigator } from './navigator';

function RootToastHost(): ReactElement {
  const aboveCentreButton = useSafeAreaInsets().bottom + measures.dock + measures.rise + 8;
  return <ToastHost edge="bottom" offset={aboveCentreButton} />;
}

export function AppRoot(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <StatusBar style="light" />
          <CrashBoundary>
            <LaunchGate>
              <SettingsProvider>
                <Navigator />
              </SettingsProvider>
            </LaunchGate>
          </CrashBoundary>
          {/* Mounted from the start, so that a modal screen's hosts always come later. */}
          <QuestionHost />
          <RootToastHost />
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
