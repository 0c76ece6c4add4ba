import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GalleryItem, PublicMediaItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { useServices } from '@/services';
import { spacing } from '@/theme';

/** Keeps a video's own controls clear of the viewer's bars. */
const VIDEO_MARGIN = { top: 64, bottom: 76 };

export type ViewerItem = GalleryItem | PublicMediaItem;

export function ViewerPage({
  item,
  isCurrent,
}: {
  item: ViewerItem;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const authorizationHeaders = useAuthorizationHeaders();
  const [hasFailed, setHasFailed] = useState(false);
  const headers = 'owner' in item ? undefined : authorizationHeaders;
  const videoMargins = {
    marginTop: insets.top + VIDEO_MARGIN.top,
    marginBottom: insets.bottom + VIDEO_MARGIN.bottom,
  };

  return (
    <View style={[styles.page, item.videoUrl !== null && videoMargins]}>
      <Image
        source={{ uri: item.thumbnailUrl, headers }}
        contentFit="contain"
        style={styles.image}
      />
      {hasFailed ? (
        <InlineMessage tone="error" message={t('media.viewer.loadFailed')} style={styles.error}>
          <Button
            variant="plain"
            size="small"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </InlineMessage>
      ) : (
        <>
          <Image
            source={{ uri: item.url, headers }}
            contentFit="contain"
            // The full resolution keeps a zoomed photo sharp.
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
          {item.videoUrl !== null && isCurrent && (
            <VideoPlayer
              url={item.videoUrl}
              headers={headers}
              isActive={isFocused}
              onError={() => setHasFailed(true)}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  error: { margin: spacing.xl },
});
