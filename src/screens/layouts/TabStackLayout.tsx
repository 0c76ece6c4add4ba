import type { ReactNode } from 'react';

import { getHeaderOptions, type HeaderVariant } from '@/components/stackOptions';
import { useServices } from '@/services';
import { useThemeColors } from '@/theme';

// iOS lays a header out before the screen's own options arrive, so the variant is set here too.
const HEADER_VARIANTS: Record<string, HeaderVariant> = {
  discover: 'hidden',
  profile: 'compact',
  'search-results': 'compact',
  'events/[eventId]': 'overlay',
  'artists/[artistId]': 'overlay',
  'venues/[venueId]': 'overlay',
};

/** The stack inside each tab. */
export function TabStackLayout(): ReactNode {
  const { StackNavigator } = useServices().navigation;
  const colors = useThemeColors();

  return (
    <StackNavigator
      screenOptions={({ route }) => ({
        ...getHeaderOptions(HEADER_VARIANTS[route.name] ?? 'large', colors),
        title: '',
      })}
    />
  );
}
