import type { ReactNode } from 'react';

import type { EventDetail } from '@/api/generated';

export function AttendanceSection({ event }: { event: EventDetail }): ReactNode {
  return event && null;
}
