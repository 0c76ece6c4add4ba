import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useImportPreferences } from '@/stores/importPreferencesStore';
import { formatNumber } from '@/utils/text';

export function MatchedEventsLink(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { matchedEvents } = useImportPreferences();
  if (matchedEvents.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      <GroupRow
        icon="ticket"
        label={t('library.matches.title')}
        description={t('library.matches.linkDescription')}
        value={formatNumber(matchedEvents.length)}
        onPress={() => router.push('/matched-shows')}
      />
    </RowGroup>
  );
}
