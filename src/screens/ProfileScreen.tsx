import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export function ProfileScreen(): ReactNode {
  return <ScreenHeader title="Profile" />;
}
