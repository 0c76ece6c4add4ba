import type { ReactNode } from 'react';

import type { EventDetail } from '@/api/generated';

export function CheckInButton({ event }: { event: EventDetail }): ReactNode {
  return event && null;
}
