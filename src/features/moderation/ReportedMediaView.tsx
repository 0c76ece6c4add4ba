import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaPreview } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { useServices } from '@/services';
import { roundedCorners } from '@/theme';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** Shows the item uncropped. A hidden rendition needs the moderator's token. */
export function ReportedMediaView({ media }: { media: MediaPreview }): ReactNode {
  const { t } = useTranslation();
  const headers = useAuthorizationHeaders();
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<'still' | 'playing' | 'failed'>('still');
  const aspectRatio = Math.min(
    Math.max(media.width / media.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  if (state === 'failed') {
    return (
      <InlineMessage tone="error" message={t('media.viewer.loadFailed')}>
        <Button
          variant="plain"
          size="small"
          label={t('common.retry')}
          onPress={() => setState('still')}
        />
      </InlineMessage>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: media.dominantColor }]}>
      <Image
        source={{ uri: media.url, headers }}
        accessibilityLabel={t('moderation.reports.picture')}
        contentFit="contain"
        cachePolicy="memory"
        transition={150}
        onError={() => setState('failed')}
        style={StyleSheet.absoluteFill}
      />
      {media.videoUrl !== null && state === 'still' && (
        <Button
          size="small"
          icon="play"
          label={t('moderation.reports.play')}
          onPress={() => setState('playing')}
          style={styles.playButton}
        />
      )}
      {media.videoUrl !== null && state === 'playing' && (
        <VideoPlayer
          url={media.videoUrl}
          headers={headers}
          isActive={isFocused}
          onError={() => setState('failed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...roundedCorners.medium, width: '100%', overflow: 'hidden', justifyContent: 'center' },
  playButton: { alignSelf: 'center' },
});
