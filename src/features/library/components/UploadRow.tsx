import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { describeAsset } from '@/features/library/assetText';
import { cancelUploads, retryUploads } from '@/features/library/uploads/uploadQueue';
import { useUploadWaitReason } from '@/features/library/uploads/useUploadWaitReason';
import { useImportAction } from '@/features/library/useImportAction';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';
import { spacing } from '@/theme';

import { AssetThumbnail } from './AssetThumbnail';

/** One upload with its progress, or the reason why it waits or has stopped. */
export function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const fraction = useUploadQueueStore((state) => state.progressById[upload.id]);
  const getWaitReason = useUploadWaitReason();
  const retry = useImportAction(retryUploads);
  const cancellation = useImportAction(cancelUploads);
  const name = describeAsset(upload);

  function describeStatus(): string | null {
    if (upload.status !== 'pending') {
      return upload.message;
    }
    if (fraction !== undefined) {
      return t('library.uploads.status.sending', { percentage: Math.round(fraction * 100) });
    }
    const queueStatus = upload.attemptCount > 0 ? 'retrying' : 'queued';
    return t(`library.uploads.status.${getWaitReason(upload) ?? queueStatus}`);
  }

  return (
    <View style={styles.row}>
      <AssetThumbnail asset={upload} style={styles.thumbnail} />
      <View accessible style={styles.text}>
        <AppText variant="detailStrong" numberOfLines={1}>
          {upload.event?.title ?? name}
        </AppText>
        <AppText variant="footnote" color={upload.status === 'failed' ? 'error' : 'secondaryText'}>
          {describeStatus()}
        </AppText>
        {fraction !== undefined && (
          <ProgressBar fraction={fraction} label={t('library.uploads.progressLabel')} />
        )}
      </View>
      <View style={styles.actions}>
        {upload.status === 'failed' && (
          <IconButton
            icon="refresh"
            color="primary"
            hasBackground={false}
            label={t('library.uploads.retryItem', { name })}
            onPress={() => retry.mutate([upload])}
          />
        )}
        <IconButton
          icon="close"
          color="secondaryText"
          hasBackground={false}
          label={t('library.uploads.removeItem', { name })}
          onPress={() => cancellation.mutate([upload])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: 56 },
  text: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row' },
});
