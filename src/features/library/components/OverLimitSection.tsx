import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showActionMenu } from '@/components/actionMenu';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { describeAsset } from '@/features/library/assetText';
import { removeUploads } from '@/features/library/uploads/uploadQueue';
import { useImportAction } from '@/features/library/useImportAction';
import { useOpenUploads } from '@/features/library/useOpenUploads';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';
import { spacing } from '@/theme';

import { AssetThumbnail } from './AssetThumbnail';

const MAX_ROW_COUNT = 3;

function OverLimitRow({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const removal = useImportAction(removeUploads);
  const [isRefused, setIsRefused] = useState(false);
  const title = upload.event?.title ?? t(`library.${upload.kind}`);
  const message = upload.message ?? '';

  function showOptions(): void {
    showActionMenu({
      title: describeAsset(upload),
      message,
      actions: [
        {
          icon: 'closeCircle',
          label: t('library.overLimit.remove'),
          description: t('library.overLimit.removeDescription'),
          onPress: () => removal.mutate([upload]),
        },
      ],
    });
  }

  return (
    <View>
      <ListRow
        leading={<AssetThumbnail asset={upload} style={styles.thumbnail} />}
        title={title}
        details={t('library.overLimit.reason')}
        onPress={showOptions}
        action={
          <Button
            variant="secondary"
            size="small"
            label={t('common.share')}
            accessibilityLabel={t('library.overLimit.shareItem', { name: describeAsset(upload) })}
            onPress={() => setIsRefused(true)}
          />
        }
      />
      {isRefused && <InlineMessage tone="error" message={message} style={styles.refusal} />}
    </View>
  );
}

/** The items over an upload limit, from the event `eventId` if given. Share names the limit. */
export function OverLimitSection({ eventId }: { eventId?: string }): ReactNode {
  const { t } = useTranslation();
  const openUploads = useOpenUploads();
  const uploads = useUploadQueueStore((state) => state.uploads);
  const overLimitUploads = uploads
    .filter(({ status }) => status === 'overLimit')
    .filter(({ event }) => eventId === undefined || event?.id === eventId)
    .reverse();
  if (overLimitUploads.length === 0) {
    return null;
  }

  const seeAllAction = { label: t('common.seeAll'), onPress: openUploads };
  return (
    <View>
      <SectionHeader
        title={t('library.overLimit.title')}
        action={overLimitUploads.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      {overLimitUploads.slice(0, MAX_ROW_COUNT).map((upload) => (
        <OverLimitRow key={upload.id} upload={upload} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60 },
  refusal: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
