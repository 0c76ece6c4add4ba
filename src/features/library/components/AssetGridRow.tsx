import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/Touchable';
import { describeAsset } from '@/features/library/assetText';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { applyOpacity, createThemedStyles, overlayColors, roundedCorners, spacing } from '@/theme';
import { splitIntoChunks } from '@/utils/collections';
import { playSelectionHaptic } from '@/utils/haptics';

import { AssetThumbnail } from './AssetThumbnail';

const COLUMN_COUNT = 3;

export function splitIntoGridRows(assets: LibraryAsset[]): LibraryAsset[][] {
  return splitIntoChunks(assets, COLUMN_COUNT);
}

export function getGridRowKey(assets: LibraryAsset[]): string {
  return assets.map(({ id }) => id).join();
}

interface AssetGridRowProps {
  assets: LibraryAsset[];
  selectedIds: ReadonlySet<string>;
  onToggle: (assetId: string) => void;
}

export function AssetGridRow({ assets, selectedIds, onToggle }: AssetGridRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {assets.map((asset) => {
        const isSelected = selectedIds.has(asset.id);
        return (
          <Touchable
            key={asset.id}
            role="checkbox"
            aria-label={describeAsset(asset)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onToggle(asset.id);
            }}
            style={styles.cell}
          >
            <AssetThumbnail asset={asset}>
              <View style={[styles.mark, isSelected && styles.selectedMark]}>
                {isSelected && <AppIcon name="check" size={15} color="onPrimary" />}
              </View>
            </AssetThumbnail>
          </Touchable>
        );
      })}
      {Array.from({ length: COLUMN_COUNT - assets.length }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  cell: { flex: 1 },
  mark: {
    ...roundedCorners.full,
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: overlayColors.text,
    backgroundColor: applyOpacity(overlayColors.backdrop, 0.25),
  },
  selectedMark: { backgroundColor: colors.primary },
}));
