import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useServices } from '@/services';
import type { LibraryAsset } from '@/services/mediaLibrary';
import type { Upload } from '@/stores/uploadQueueStore';
import { createThemedStyles, overlayColors, roundedCorners, spacing } from '@/theme';
import { formatDuration } from '@/utils/formatDuration';

interface AssetThumbnailProps {
  asset: Pick<LibraryAsset, 'id' | 'kind' | 'durationS'> & Partial<Pick<Upload, 'origin'>>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A decorative square preview of a file on the phone. */
export function AssetThumbnail({ asset, style, children }: AssetThumbnailProps): ReactNode {
  const styles = useStyles();
  const { imagePicker, mediaLibrary } = useServices();
  const { id, kind, durationS, origin } = asset;
  const uri = origin === 'picker' ? imagePicker.getFileUri(id) : mediaLibrary.getPreviewUri(id);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <AppIcon name={kind === 'video' ? 'video' : 'photos'} color="secondaryText" />
      {/* The library's photos stay out of the app's disk cache. */}
      <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {durationS !== null && (
        <View style={styles.duration}>
          <AppText variant="caption" allowFontScaling={false} style={styles.durationText}>
            {formatDuration(durationS)}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    ...roundedCorners.small,
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  duration: {
    ...roundedCorners.full,
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    backgroundColor: overlayColors.scrim,
  },
  durationText: { color: overlayColors.text },
}));
