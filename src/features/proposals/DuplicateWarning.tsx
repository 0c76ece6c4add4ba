import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventCard } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { EventRow } from '@/features/events/EventRow';

interface DuplicateWarningProps {
  events: EventCard[];
  isSending: boolean;
  onOpenEvent: (event: EventCard) => void;
  onSendAnyway: () => void;
  onKeepEditing: () => void;
}

export function DuplicateWarning({
  events,
  isSending,
  onOpenEvent,
  onSendAnyway,
  onKeepEditing,
}: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <InlineMessage
        tone="warning"
        title={t('proposals.duplicates.title', { count: events.length })}
        message={t('proposals.duplicates.message')}
      />
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} onPress={() => onOpenEvent(event)} />
        ))}
      </RowGroup>
      <Button
        label={t('proposals.duplicates.sendAnyway')}
        isLoading={isSending}
        onPress={onSendAnyway}
      />
      <Button variant="plain" label={t('proposals.duplicates.back')} onPress={onKeepEditing} />
    </>
  );
}
