import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { overlayColors, spacing } from '@/theme';

import { AssetThumbnail } from './AssetThumbnail';

const COLUMN_COUNT = 4;

/** One row of previews. The last one counts the assets that do not fit. */
export function AssetStrip({ assets }: { assets: LibraryAsset[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = assets.length - COLUMN_COUNT;

  return (
    <View style={styles.strip}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => {
        const asset = assets[index];
        if (!asset) {
          return <View key={index} style={styles.cell} />;
        }
        return (
          <AssetThumbnail key={asset.id} asset={asset} style={styles.cell}>
            {index === COLUMN_COUNT - 1 && hiddenCount > 0 && (
              <View style={styles.overflow}>
                <AppText variant="bodyStrong" allowFontScaling={false} style={styles.overflowText}>
                  {t('library.review.moreCount', { count: hiddenCount + 1 })}
                </AppText>
              </View>
            )}
          </AssetThumbnail>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  overflow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.scrim,
  },
  overflowText: { color: overlayColors.text },
});
