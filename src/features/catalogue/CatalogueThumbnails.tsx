import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OwnMedia } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { overlayColors, roundedCorners, spacing } from '@/theme';

const THUMBNAIL_SIZE = 68;
const SMALL_THUMBNAIL_SIZE = 58;
const NARROW_SCREEN_WIDTH = 360;

export function CatalogueThumbnails({ media }: { media: OwnMedia }): ReactNode {
  const { t } = useTranslation();
  const headers = useAuthorizationHeaders();
  const { width } = useWindowDimensions();
  const size = width < NARROW_SCREEN_WIDTH ? SMALL_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const hiddenCount = media.count - media.thumbnails.length;

  return (
    <View style={styles.row}>
      {media.thumbnails.map((thumbnail) => (
        <Artwork
          key={thumbnail.id}
          image={thumbnail}
          seed={thumbnail.id}
          name=""
          size={size}
          headers={headers}
          style={roundedCorners.small}
        />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" style={styles.badgeText}>
            {t('catalogue.moreMedia', { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'flex-start', gap: spacing.xs, marginTop: spacing.sm },
  badge: {
    ...roundedCorners.full,
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    backgroundColor: overlayColors.scrim,
  },
  badgeText: { color: overlayColors.text },
});
