import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getModerationSummaryOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { SegmentedControl } from '@/components/SegmentedControl';
import { i18n } from '@/i18n';
import { spacing } from '@/theme';

import { DuplicateQueue } from './DuplicateQueue';
import { PendingEventQueue } from './PendingEventQueue';
import { ReportQueue } from './ReportQueue';

const MAX_SHOWN_COUNT = 99;
const QUEUE_COMPONENTS = {
  reports: ReportQueue,
  events: PendingEventQueue,
  duplicates: DuplicateQueue,
};

type QueueName = keyof typeof QUEUE_COMPONENTS;

function createSegment(value: QueueName, count = 0): { value: QueueName; label: string } {
  const name = i18n.t(`moderation.queues.${value}`);
  const total = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
  return { value, label: count > 0 ? i18n.t('moderation.queueWithCount', { name, total }) : name };
}

export function ModerationQueues(): ReactNode {
  const [queueName, setQueueName] = useState<QueueName>('reports');
  const { data: summary, refetch } = useScreenQuery({
    ...getModerationSummaryOptions(),
    staleTime: 0,
  });
  const Queue = QUEUE_COMPONENTS[queueName];

  function selectQueue(name: QueueName): void {
    setQueueName(name);
    void refetch();
  }

  return (
    <Queue
      header={
        <SegmentedControl
          segments={[
            createSegment('reports', summary?.reportedMediaCount),
            createSegment('events', summary?.pendingEventCount),
            createSegment('duplicates', summary?.suggestedDuplicateCount),
          ]}
          value={queueName}
          onChange={selectQueue}
          style={styles.segments}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.lg },
});
