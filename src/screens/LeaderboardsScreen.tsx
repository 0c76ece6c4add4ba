import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export function LeaderboardsScreen(): ReactNode {
  return <ScreenHeader title="Leaderboards" />;
}
