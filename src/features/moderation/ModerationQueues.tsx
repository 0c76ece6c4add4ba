import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModerationSummaryOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { FilterChip, FilterChipRow } from '@/components/FilterChip';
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

function formatQueueLabel(queueName: QueueName, count: number): string {
  const name = i18n.t(`moderation.queues.${queueName}`);
  const total = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
  return count > 0 ? i18n.t('moderation.queueWithCount', { name, total }) : name;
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

  function renderChip(name: QueueName, count = 0): ReactNode {
    return (
      <FilterChip
        label={formatQueueLabel(name, count)}
        isSelected={name === queueName}
        onPress={() => selectQueue(name)}
      />
    );
  }

  return (
    <Queue
      header={
        <View style={styles.chips}>
          <FilterChipRow>
            {renderChip('reports', summary?.reportedMediaCount)}
            {renderChip('events', summary?.pendingEventCount)}
            {renderChip('duplicates', summary?.suggestedDuplicateCount)}
          </FilterChipRow>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ chips: { marginTop: spacing.xs, marginBottom: spacing.md } });
