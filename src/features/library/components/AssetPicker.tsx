import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { useCloseScreen } from '@/components/useCloseScreen';
import { formatAssetCount } from '@/features/library/assetText';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { buildManualEvent, enqueuePickedAssets } from '@/features/library/uploads/uploadQueue';
import { useAssetSelection } from '@/features/library/useAssetSelection';
import { useImportAction } from '@/features/library/useImportAction';
import { useLibraryAssets } from '@/features/library/useLibraryAssets';
import { spacing } from '@/theme';

import { AssetGridRow, getGridRowKey, splitIntoGridRows } from './AssetGridRow';
import { FLOATING_ACTION_INSET, FloatingAction } from './FloatingAction';
import { PermissionNotice } from './PermissionNotice';

const PLACEHOLDER_COUNT = 12;

function GridPlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={styles.placeholder}>
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <PlaceholderBlock key={index} width="30%" style={styles.placeholderCell} />
      ))}
    </PlaceholderGroup>
  );
}

/** A grid of the phone's library. The selection uploads, to the event `eventId` if given. */
export function AssetPicker({ eventId }: { eventId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { permission } = useLibraryPermission();
  const { selectedIds, toggleAsset } = useAssetSelection();
  const canRead = canReadLibrary(permission);

  const assetsQuery = useLibraryAssets(canRead);
  const assets = assetsQuery.data?.pages.flat() ?? [];
  const selectedAssets = assets.filter(({ id }) => selectedIds.has(id));

  const upload = useImportAction(
    async (context) => {
      await enqueuePickedAssets(context, selectedAssets, buildManualEvent(eventId));
      closeScreen();
    },
    { hasInlineError: true },
  );

  return (
    <>
      <PagedList
        query={assetsQuery}
        header={
          <View style={styles.header}>
            <PermissionNotice />
          </View>
        }
        items={splitIntoGridRows(assets)}
        getKey={getGridRowKey}
        renderItem={(row) => (
          <AssetGridRow assets={row} selectedIds={selectedIds} onToggle={toggleAsset} />
        )}
        estimatedItemSize={120}
        bottomInset={FLOATING_ACTION_INSET}
        placeholder={canRead && <GridPlaceholder />}
        emptyView={
          <EmptyView
            icon="photos"
            title={t('library.selection.emptyTitle')}
            message={t('library.selection.empty')}
          />
        }
      />
      {selectedAssets.length > 0 && (
        <FloatingAction
          label={t('library.selection.add', { assets: formatAssetCount(selectedAssets) })}
          error={upload.error}
          isLoading={upload.isPending}
          onPress={upload.mutate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  placeholder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  placeholderCell: { flexGrow: 1, aspectRatio: 1 },
});
