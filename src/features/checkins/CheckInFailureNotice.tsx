import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useSelfReportedAttendance } from '@/features/attendance/useSelfReportedAttendance';
import { useServices } from '@/services';

import type { CheckInFailure } from './useCheckIn';

interface CheckInFailureNoticeProps {
  event: EventDetail;
  failure: CheckInFailure;
}

export function CheckInFailureNotice({ event, failure }: CheckInFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const [isSelfReported, toggleSelfReported] = useSelfReportedAttendance(event);

  if (failure.type === 'refused') {
    return <InlineMessage tone="error" message={failure.message} />;
  }
  return (
    <InlineMessage
      tone="warning"
      title={t(`checkins.failures.${failure.type}.title`)}
      message={t(`checkins.failures.${failure.type}.message`)}
    >
      <Button
        variant="plain"
        size="small"
        label={t('common.openSettings')}
        onPress={() => void system.openSettings()}
      />
      {!isSelfReported && (
        <Button
          variant="plain"
          size="small"
          label={t('attendance.add')}
          onPress={toggleSelfReported}
        />
      )}
    </InlineMessage>
  );
}
