import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { retryUploads } from '@/features/library/uploads/uploadQueue';
import { useUploadWaitReason } from '@/features/library/uploads/useUploadWaitReason';
import { useImportAction } from '@/features/library/useImportAction';
import { useOpenUploads } from '@/features/library/useOpenUploads';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import { StatusCard } from './StatusCard';

function UploadProgressCard({ pendingCount }: { pendingCount: number }): ReactNode {
  const { t } = useTranslation();
  const openUploads = useOpenUploads();
  const completedCount = useUploadQueueStore((state) => state.completedCount);
  const progressById = useUploadQueueStore((state) => state.progressById);
  const total = completedCount + pendingCount;
  const sentCount = Object.values(progressById).reduce(
    (sum: number, fraction = 0) => sum + fraction,
    completedCount,
  );

  return (
    <StatusCard
      title={t('library.uploads.uploading', { current: completedCount + 1, total })}
      progress={{ fraction: sentCount / total, label: t('library.uploads.progressLabel') }}
      action={{ label: t('library.uploads.details'), onPress: openUploads }}
    />
  );
}

/** The upload queue in brief: its progress or what it waits for, and its failures. */
export function UploadStatusCards(): ReactNode {
  const { t } = useTranslation();
  const openUploads = useOpenUploads();
  const uploads = useUploadQueueStore((state) => state.uploads);
  const getWaitReason = useUploadWaitReason();
  const retry = useImportAction(retryUploads);
  const pending = uploads.filter(({ status }) => status === 'pending');
  const failed = uploads.filter(({ status }) => status === 'failed');
  const waitReasons = new Set(pending.map(getWaitReason));
  const detailsAction = {
    label: t('library.uploads.details'),
    onPress: openUploads,
  };

  return (
    <>
      {waitReasons.has(null) && <UploadProgressCard pendingCount={pending.length} />}
      {waitReasons.has('offline') && (
        <StatusCard
          title={t('library.uploads.offline', { count: pending.length })}
          action={detailsAction}
        />
      )}
      {waitReasons.has('wifi') && !waitReasons.has(null) && (
        <InlineMessage
          icon="wifi"
          message={t('library.uploads.waitingForWifi', { count: pending.length })}
        >
          <Button
            variant="plain"
            size="small"
            label={t('library.uploads.uploadNow')}
            onPress={() => retry.mutate(pending)}
          />
          <Button variant="plain" size="small" {...detailsAction} />
        </InlineMessage>
      )}
      {failed.length > 0 && (
        <InlineMessage
          tone="error"
          title={t('library.uploads.failed', { count: failed.length })}
          message={failed[0]?.message ?? ''}
        >
          <Button
            variant="plain"
            size="small"
            label={t('common.retry')}
            onPress={() => retry.mutate(failed)}
          />
          <Button variant="plain" size="small" {...detailsAction} />
        </InlineMessage>
      )}
    </>
  );
}
