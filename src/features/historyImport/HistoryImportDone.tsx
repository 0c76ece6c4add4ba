import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryImportResult } from '@/api/generated';
import { EmptyView } from '@/components/EmptyView';
import { ScreenScrollView } from '@/components/ScreenScrollView';

import { UndoImportButton } from './UndoImportButton';

interface HistoryImportDoneProps {
  result: HistoryImportResult;
  onUndone: () => void;
}

export function HistoryImportDone({ result, onUndone }: HistoryImportDoneProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = result.addedEventCount;

  return (
    <ScreenScrollView>
      <EmptyView
        icon="checkCircle"
        title={
          count > 0 ? t('historyImport.done.title', { count }) : t('historyImport.done.upToDate')
        }
        message={t('historyImport.done.message')}
        action={{
          label: t('historyImport.done.openCatalogue'),
          onPress: () => router.dismissTo('/catalogue'),
        }}
        secondaryAction={{
          label: t('historyImport.done.findInPhotos'),
          onPress: () => router.replace('/import'),
        }}
      />
      {result.id !== null && (
        <UndoImportButton
          importId={result.id}
          label={t('historyImport.undo.confirm')}
          onUndone={onUndone}
        />
      )}
    </ScreenScrollView>
  );
}
