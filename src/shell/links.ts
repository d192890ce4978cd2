import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/shared/navigation';

export const links: LinkingOptions<StackRoutes> = {
  prefixes: ['declutter://'],
  config: {
    // Any address opens over the tabs, so Back and Cancel have somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: '',
          Journal: 'journal',
          FollowThrough: 'follow-through',
          Progress: 'progress',
        },
      },
      Log: 'log',
      Entry: 'entry/:id',
      Focus: 'focus',
      Settings: 'settings',
      Spaces: 'settings/spaces',
    },
  },
};
