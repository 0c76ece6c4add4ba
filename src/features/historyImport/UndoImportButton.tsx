import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { undoHistoryImportMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useServices } from '@/services';

import { IMPORT_TIMEOUT_MS } from './requests';

interface UndoImportButtonProps {
  importId: string;
  label: string;
  accessibilityLabel?: string;
  onUndone?: () => void;
}

export function UndoImportButton({
  importId,
  onUndone,
  ...labels
}: UndoImportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const undoMutation = useMutation({
    ...undoHistoryImportMutation({ timeout: IMPORT_TIMEOUT_MS }),
    onSuccess: ({ removedEventCount }) => {
      showToast(t('historyImport.undo.done', { count: removedEventCount }));
      onUndone?.();
    },
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('historyImport.undo.title'),
      message: t('historyImport.undo.message'),
      confirmLabel: t('historyImport.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      undoMutation.mutate({ path: { import_id: importId } });
    }
  }

  return (
    <Button
      variant="plain"
      size="small"
      isLoading={undoMutation.isPending}
      onPress={() => void confirmUndo()}
      {...labels}
    />
  );
}
