import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenList } from '@/components/ScreenList';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { UploadRow } from '@/features/library/components/UploadRow';
import { retryUploads } from '@/features/library/uploads/uploadQueue';
import { useUploadWaitReason } from '@/features/library/uploads/useUploadWaitReason';
import { useImportAction } from '@/features/library/useImportAction';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

const STATUS_ORDER = ['failed', 'pending', 'overLimit'] as const;

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const uploads = useUploadQueueStore((state) => state.uploads);
  const retry = useImportAction(retryUploads);
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  const getWaitReason = useUploadWaitReason();
  const waitingUploads = uploads.filter(
    (upload) => upload.status === 'pending' && getWaitReason(upload) === 'wifi',
  );

  return (
    <>
      <ScreenHeader
        title={t('library.uploads.title')}
        actions={
          <>
            {failedUploads.length > 1 && (
              <HeaderButton
                label={t('library.uploads.retryAll')}
                onPress={() => retry.mutate(failedUploads)}
              />
            )}
            {waitingUploads.length > 0 && (
              <HeaderButton
                label={t('library.uploads.uploadNow')}
                onPress={() => retry.mutate(waitingUploads)}
              />
            )}
          </>
        }
      />
      <MemberOnly>
        <ScreenList
          items={STATUS_ORDER.flatMap((status) =>
            uploads.filter((upload) => upload.status === status),
          )}
          getKey={(upload) => upload.id}
          renderItem={(upload) => <UploadRow upload={upload} />}
          estimatedItemSize={72}
          emptyView={
            <EmptyView
              icon="checkCircle"
              title={t('library.uploads.emptyTitle')}
              message={t('library.uploads.empty')}
              action={{
                label: t('library.uploads.openGallery'),
                onPress: () => router.dismissTo('/gallery'),
              }}
            />
          }
        />
      </MemberOnly>
    </>
  );
}
