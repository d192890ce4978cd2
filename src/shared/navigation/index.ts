import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Journal: undefined;
  FollowThrough: undefined;
  Progress: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `edit` and `like` are entry ids. */
  Log: { edit?: string; like?: string } | undefined;
  Entry: { id: string };
  Focus: undefined;
  Settings: undefined;
  Spaces: undefined;
};

export interface RouteProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
