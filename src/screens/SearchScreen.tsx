import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export function SearchScreen(): ReactNode {
  return <ScreenHeader title="Search" />;
}
