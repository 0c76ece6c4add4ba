import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { mergeEventMutation, type EventCard } from '@/api/generated';
import { showToast } from '@/components/toast';
import { formatEventSchedule } from '@/features/events/eventText';
import { useServices } from '@/services';
import { joinDetails } from '@/utils/text';

interface EventMerge {
  /** Asks first. `target` survives. */
  confirmMerge: (source: EventCard, target: EventCard) => Promise<void>;
  isMerging: boolean;
}

/** Duplicates often share a title, so the question names the venue and the time too. */
function describeEvent(event: EventCard): string {
  return joinDetails([event.title, event.venue?.name, formatEventSchedule(event)]);
}

export function useEventMerge(): EventMerge {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const mutation = useMutation({
    ...mergeEventMutation(),
    onSuccess: () => showToast(t('moderation.duplicates.merged')),
  });

  async function confirmMerge(source: EventCard, target: EventCard): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('moderation.duplicates.mergeTitle'),
      message: t('moderation.duplicates.mergeMessage', {
        source: describeEvent(source),
        target: describeEvent(target),
      }),
      confirmLabel: t('moderation.duplicates.mergeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate({ path: { event_id: source.id }, body: { targetEventId: target.id } });
    }
  }

  return { confirmMerge, isMerging: mutation.isPending };
}
