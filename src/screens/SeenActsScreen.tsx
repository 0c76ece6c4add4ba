import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttendanceOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { FormBoundary } from '@/features/attendance/FormBoundary';
import { SeenActsForm } from '@/features/attendance/SeenActsForm';

export function SeenActsScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const attendanceQuery = useScreenQuery(getAttendanceOptions({ path: { event_id: eventId } }));

  return (
    <FormBoundary title={t('attendance.acts.title')} query={attendanceQuery}>
      {({ acts }) => <SeenActsForm eventId={eventId} acts={acts} />}
    </FormBoundary>
  );
}
