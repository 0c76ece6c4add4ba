import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';

interface HistorySourceRowsProps {
  title?: string;
  onOpen: (path: '/import' | '/history-import') => void;
}

/** The two ways to fill an empty Catalogue. */
export function HistorySourceRows({ title, onOpen }: HistorySourceRowsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup title={title}>
      <GroupRow
        icon="sparkles"
        label={t('profile.history.scan')}
        description={t('profile.history.scanDescription')}
        onPress={() => onOpen('/import')}
      />
      <GroupRow
        icon="document"
        label={t('profile.history.spreadsheet')}
        description={t('profile.history.spreadsheetDescription')}
        onPress={() => onOpen('/history-import')}
      />
    </RowGroup>
  );
}
