import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { ScreenScrollView } from '@/components/ScreenScrollView';

interface EventMediaListProps {
  event: EventDetail;
  header: ReactNode;
  onScroll: ScrollViewProps['onScroll'];
  /** Refetches the event itself. */
  onRefresh: () => Promise<unknown>;
}

export function EventMediaList({ header, onScroll, onRefresh }: EventMediaListProps): ReactNode {
  return (
    <ScreenScrollView isUnderHeader isPadded={false} onScroll={onScroll} onRefresh={onRefresh}>
      {header}
    </ScreenScrollView>
  );
}
