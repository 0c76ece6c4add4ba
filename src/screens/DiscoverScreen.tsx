import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export function DiscoverScreen(): ReactNode {
  return <ScreenHeader title="Discover" />;
}
