import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMe } from '@/api/generated';
import { GroupRow, RowGroup, SwitchRow } from '@/components/RowGroup';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { updateImportPreferences, useImportPreferences } from '@/stores/importPreferencesStore';
import { useSession } from '@/stores/sessionStore';

export function ImportSettings(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const { autoArchive, isWifiOnly } = useImportPreferences();
  const { permission, ensurePermission, requestAccess } = useLibraryPermission();
  if (!session) {
    return null;
  }
  const { userId } = session;

  function setAutoArchive(isEnabled: boolean): void {
    updateImportPreferences(userId, {
      autoArchive: isEnabled ? { enabledAt: Date.now(), hasBaseline: false } : null,
    });
    // The phone's setting decides. The profile only mirrors it, so a failure here changes nothing.
    void updateMe({ body: { autoArchive: isEnabled }, throwOnError: false });
    if (isEnabled) {
      void ensurePermission();
    }
  }

  return (
    <RowGroup title={t('library.settings.title')}>
      <SwitchRow
        icon="sparkles"
        label={t('library.autoArchive.label')}
        description={t('library.autoArchive.description')}
        value={autoArchive !== null}
        onChange={setAutoArchive}
      />
      {autoArchive && permission && !canReadLibrary(permission) && (
        <GroupRow
          icon="alert"
          label={t('library.permission.allow')}
          description={t('library.autoArchive.needsPermission')}
          onPress={() => void requestAccess()}
        />
      )}
      <SwitchRow
        icon="wifi"
        label={t('library.settings.wifiOnly')}
        description={t('library.settings.wifiOnlyDescription')}
        value={isWifiOnly}
        onChange={(value) => updateImportPreferences(userId, { isWifiOnly: value })}
      />
      <GroupRow
        icon="pin"
        label={t('library.excludedVenues.title')}
        onPress={() => router.push('/excluded-venues')}
      />
    </RowGroup>
  );
}
