import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { approveEventMutation, rejectEvent, type EventCard } from '@/api/generated';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';

import { QueueButtons, queueStyles } from './QueueCard';
import { ReasonPrompt } from './ReasonPrompt';

export function ApprovalButtons({ event }: { event: EventCard }): ReactNode {
  const { t } = useTranslation();
  const { title } = event;
  const path = { event_id: event.id };
  const approval = useMutation({
    ...approveEventMutation(),
    onSuccess: () => showToast(t('moderation.events.approved', { title })),
  });

  return (
    <QueueButtons>
      <ReasonPrompt
        label={t('moderation.events.reject')}
        title={t('moderation.events.rejectTitle', { title })}
        message={t('moderation.events.rejectMessage')}
        confirmLabel={t('moderation.events.rejectConfirm')}
        successMessage={t('moderation.events.rejected', { title })}
        sendRequest={(body) => rejectEvent({ path, body, throwOnError: true })}
        style={queueStyles.button}
      />
      <Button
        size="small"
        label={t('moderation.events.approve')}
        isLoading={approval.isPending}
        onPress={() => approval.mutate({ path })}
        style={queueStyles.button}
      />
    </QueueButtons>
  );
}
