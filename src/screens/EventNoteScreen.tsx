import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttendanceOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { FormBoundary } from '@/features/attendance/FormBoundary';
import { NoteForm } from '@/features/attendance/NoteForm';

export function EventNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const attendanceQuery = useScreenQuery(getAttendanceOptions({ path: { event_id: eventId } }));

  return (
    <FormBoundary title={t('attendance.note.title')} query={attendanceQuery}>
      {({ note }) => <NoteForm eventId={eventId} note={note ?? ''} />}
    </FormBoundary>
  );
}
