import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SheetTitle } from '@/components/SheetContent';
import { Touchable } from '@/components/Touchable';
import { AssetThumbnail } from '@/features/library/components/AssetThumbnail';
import { PermissionNotice } from '@/features/library/components/PermissionNotice';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { useLibraryAssets } from '@/features/library/useLibraryAssets';
import { useServices } from '@/services';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import type { Position } from '@/utils/geo';

const COLUMN_COUNT = 4;
const SHEET_HEIGHT = 620;

interface PhotoPositionSheetProps {
  onSelect: (position: Position) => void;
  onClose: () => void;
}

/** Reads a position from the library, because Android's system picker strips it. */
export function PhotoPositionSheet({ onSelect, onClose }: PhotoPositionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mediaLibrary } = useServices();
  const canRead = canReadLibrary(useLibraryPermission().permission);
  const assetsQuery = useLibraryAssets(canRead);
  const positionLookup = useMutation({
    mutationFn: (asset: LibraryAsset) => mediaLibrary.getPosition(asset),
    meta: { isReadOnly: true, hasInlineError: true },
    onSuccess(position) {
      if (position) {
        onClose();
        onSelect(position);
      }
    },
  });

  function loadNextPage(): void {
    if (assetsQuery.hasNextPage && !assetsQuery.isFetchingNextPage) {
      void assetsQuery.fetchNextPage();
    }
  }

  function getAssetLabel({ takenAt }: LibraryAsset): string {
    return takenAt === null
      ? t('proposals.venue.undatedPhotoLabel')
      : t('proposals.venue.photoLabel', { date: formatInstant(takenAt, 'dateTime') });
  }

  const placeholder = (
    <PlaceholderGroup>
      <PlaceholderBlock height={240} />
    </PlaceholderGroup>
  );

  return (
    <BottomSheet isOpen onClose={onClose}>
      <View style={styles.sheet}>
        <SheetTitle
          title={t('proposals.venue.photoTitle')}
          message={t('proposals.venue.photoMessage')}
        />
        <PermissionNotice />
        {(positionLookup.data === null || positionLookup.isError) && (
          <InlineMessage tone="warning" message={t('proposals.venue.photoWithoutPosition')} />
        )}
        {canRead && (
          <QueryBoundary query={assetsQuery} placeholder={placeholder}>
            {({ pages }) => (
              <FlatList
                data={pages.flat()}
                numColumns={COLUMN_COUNT}
                keyExtractor={(asset) => asset.id}
                renderItem={({ item: asset }) => (
                  <Touchable
                    aria-label={getAssetLabel(asset)}
                    onPress={() => positionLookup.mutate(asset)}
                    style={styles.cell}
                  >
                    <AssetThumbnail asset={asset} />
                  </Touchable>
                )}
                onEndReached={loadNextPage}
                ListEmptyComponent={
                  <EmptyView isCompact icon="photos" title={t('proposals.venue.noPhotos')} />
                }
              />
            )}
          </QueryBoundary>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    height: SHEET_HEIGHT,
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xxs },
});
