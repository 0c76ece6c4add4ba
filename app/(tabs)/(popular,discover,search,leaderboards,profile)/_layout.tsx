export { TabStackLayout as default } from '@/screens/layouts/TabStackLayout';

// A screen that a link opens gets its tab's first screen underneath it.
export const unstable_settings = {
  popular: { anchor: 'index' },
  discover: { anchor: 'discover' },
  search: { anchor: 'search' },
  leaderboards: { anchor: 'leaderboards' },
  profile: { anchor: 'profile' },
};
