import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EntryDetailScreen } from '@/screens/entry-detail';
import { FocusScreen } from '@/screens/focus';
import { FollowThroughScreen } from '@/screens/follow-through';
import { JournalScreen } from '@/screens/journal';
import { LogScreen } from '@/screens/log';
import { ProgressScreen } from '@/screens/progress';
import { SettingsScreen } from '@/screens/settings';
import { SpacesScreen } from '@/screens/spaces';
import { TodayScreen } from '@/screens/today';
import type { StackRoutes, TabRoutes } from '@/shared/navigation';
import { hideSplash } from '@/shared/platform/launch';
import { palette } from '@/shared/theme';
import { Stage } from '@/shared/ui';
import { TabDock, TABS } from '@/widgets/tab-dock';
import { AfterLaunch } from './after-launch';
import { links } from './links';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
  },
};

const staged = ({ children }: { children: ReactElement }): ReactElement => (
  <Stage>{children}</Stage>
);

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabDock {...props} />}
      screenLayout={staged}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].label })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="FollowThrough" component={FollowThroughScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
    </Tabs.Navigator>
  );
}

// The browser's stack would collapse the screen beneath, and a list would lose its place.
const inBrowser = Platform.OS === 'web';
const PUSHED = inBrowser ? 'transparentModal' : 'card';
const MODAL = inBrowser ? 'transparentModal' : 'modal';

export function Navigator(): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const still = useReducedMotion();
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={links}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Declutter`,
      }}
      onReady={() => {
        hideSplash();
        setReady(true);
      }}
    >
      <Stack.Navigator
        screenLayout={staged}
        screenOptions={{
          headerShown: false,
          presentation: PUSHED,
          animation: still ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabScreens} options={{ presentation: 'card' }} />
        <Stack.Screen
          name="Log"
          component={LogScreen}
          options={{ presentation: MODAL, animation: still ? 'none' : 'slide_from_bottom' }}
        />
        <Stack.Screen name="Entry" component={EntryDetailScreen} />
        <Stack.Screen name="Focus" component={FocusScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Spaces" component={SpacesScreen} />
      </Stack.Navigator>
      {ready && <AfterLaunch navigation={navigation} />}
    </NavigationContainer>
  );
}
