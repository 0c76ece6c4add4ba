import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import {
  removeQueuedCheckIn,
  useQueuedCheckIns,
  type QueuedCheckIn,
} from '@/stores/checkInQueueStore';

export function QueuedCheckInNotice({ checkIn }: { checkIn: QueuedCheckIn }): ReactNode {
  const { t } = useTranslation();
  const title = checkIn.eventTitle;

  if (checkIn.refusalMessage === null) {
    return (
      <InlineMessage
        icon="clock"
        title={t('checkins.queue.waitingTitle', { title })}
        message={t('checkins.queue.waiting')}
      />
    );
  }
  return (
    <InlineMessage
      tone="error"
      title={t('checkins.queue.refusedTitle', { title })}
      message={checkIn.refusalMessage}
    >
      <Button
        variant="plain"
        size="small"
        label={t('checkins.queue.dismiss')}
        onPress={() => removeQueuedCheckIn(checkIn)}
      />
    </InlineMessage>
  );
}

/** The member's waiting check-ins, and the refused ones until they are dismissed. */
export function CheckInQueueNotices(): ReactNode {
  return useQueuedCheckIns().map((checkIn) => (
    <QueuedCheckInNotice key={checkIn.eventId} checkIn={checkIn} />
  ));
}
