import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLibraryPermission } from '@/features/library/libraryPermission';
import { useScanStore } from '@/features/library/scan/scanSession';
import { updateImportPreferences, useImportPreferences } from '@/stores/importPreferencesStore';
import { useSession } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';
import { spacing } from '@/theme';

import { PermissionNotice } from './PermissionNotice';
import { ScanProgressCard } from './ScanProgressCard';
import { StatusCard } from './StatusCard';
import { UploadStatusCards } from './UploadStatusCards';

/** The gallery's header: the scan, the uploads and the permission prompt, or nothing. */
export function ImportStatus(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const { permission } = useLibraryPermission();
  const { autoArchive, isPermissionPromptDismissed } = useImportPreferences();
  const scanStatus = useScanStore((state) => state.status);
  const matchCount = useScanStore((state) => state.matches.length);
  const hasUploads = useUploadQueueStore(({ uploads }) =>
    uploads.some(({ status }) => status !== 'overLimit'),
  );

  const hasScan = scanStatus !== 'idle' && scanStatus !== 'finished';
  const hasPermissionNotice = autoArchive
    ? permission !== undefined && (permission.access !== 'full' || !permission.canReadPositions)
    : permission?.access === 'denied' && !isPermissionPromptDismissed;
  if (!session || !(hasScan || hasUploads || hasPermissionNotice)) {
    return null;
  }

  const dismissPrompt = (): void =>
    updateImportPreferences(session.userId, { isPermissionPromptDismissed: true });
  return (
    <View style={styles.container}>
      {hasPermissionNotice && (
        <PermissionNotice onDismiss={autoArchive ? undefined : dismissPrompt} />
      )}
      <ScanProgressCard />
      {scanStatus === 'review' && (
        <StatusCard
          title={t('library.review.title', { count: matchCount })}
          action={{ label: t('library.review.open'), onPress: () => router.push('/import') }}
        />
      )}
      <UploadStatusCards />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
