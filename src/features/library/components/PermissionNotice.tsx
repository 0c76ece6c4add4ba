import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { useServices } from '@/services';
import { useImportPreferences } from '@/stores/importPreferencesStore';

/** Explains a permission that keeps the app from seeing the whole library, if there is one. */
export function PermissionNotice({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mediaLibrary, system } = useServices();
  const queryClient = useQueryClient();
  const { permission, requestAccess } = useLibraryPermission();
  const isAutoArchiveOn = useImportPreferences().autoArchive !== null;
  // Until it is needed, an unanswered permission is not a problem.
  if (!permission || (permission.access === 'undetermined' && !isAutoArchiveOn)) {
    return null;
  }

  async function selectMoreAssets(): Promise<void> {
    await mediaLibrary.selectAccessibleAssets();
    await queryClient.invalidateQueries();
  }

  function renderButton(label: string, onPress: () => unknown): ReactNode {
    return <Button variant="plain" size="small" label={label} onPress={() => void onPress()} />;
  }

  if (!canReadLibrary(permission) || !permission.canReadPositions) {
    const problem = canReadLibrary(permission) ? 'positions' : 'denied';
    return (
      <InlineMessage
        icon={problem === 'positions' ? 'pin' : 'photos'}
        title={t(`library.permission.${problem}Title`)}
        message={t(`library.permission.${problem}`)}
      >
        {renderButton(
          t(permission.canAskAgain ? 'library.permission.allow' : 'common.openSettings'),
          requestAccess,
        )}
        {onDismiss && renderButton(t('library.permission.notNow'), onDismiss)}
      </InlineMessage>
    );
  }
  if (permission.access === 'limited') {
    return (
      <InlineMessage
        icon="photos"
        title={t('library.permission.limitedTitle')}
        message={t('library.permission.limited')}
      >
        {renderButton(t('library.permission.selectMore'), selectMoreAssets)}
        {renderButton(t('common.openSettings'), () => system.openSettings())}
      </InlineMessage>
    );
  }
  return null;
}
