import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrivateEventOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { ScreenHeader } from '@/components/ScreenHeader';
import { FormBoundary } from '@/features/attendance/FormBoundary';
import { PrivateEventForm } from '@/features/attendance/PrivateEventForm';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { useSession } from '@/stores/sessionStore';

function PrivateEventEditor({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const eventQuery = useScreenQuery(getPrivateEventOptions({ path: { event_id: eventId } }));

  return (
    <FormBoundary title={t('attendance.privateShow.editTitle')} query={eventQuery}>
      {(event) => <PrivateEventForm event={event} />}
    </FormBoundary>
  );
}

export function PrivateEventScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();

  return (
    <>
      {!session && <ScreenHeader variant="modal" title={t('attendance.privateShow.addTitle')} />}
      <MemberOnly>
        {eventId === undefined ? <PrivateEventForm /> : <PrivateEventEditor eventId={eventId} />}
      </MemberOnly>
    </>
  );
}
