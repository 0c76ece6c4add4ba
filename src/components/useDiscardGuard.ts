import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Call the returned function
 * before closing after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsClosing(true);
      repeatNavigation();
    }
  }

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isClosing,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsClosing(true);
    disablePrevention();
  };
}
