import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInList } from '@/features/moderation/CheckInList';
import { NameSearchPage } from '@/features/moderation/NameSearchPage';

export function EventCheckInsScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <NameSearchPage title={t('moderation.checkins.title')}>
      {(nameQuery) => <CheckInList eventId={eventId} nameQuery={nameQuery} />}
    </NameSearchPage>
  );
}
