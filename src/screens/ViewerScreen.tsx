import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import {
  useGalleryMedia,
  usePublicMedia,
  type GallerySource,
  type MediaSource,
  type PublicSource,
} from '@/features/media/mediaLists';
import { MediaViewer, type MediaViewerProps } from '@/features/media/viewer/MediaViewer';
import { ForcedDarkThemeContext } from '@/theme';

interface ViewerParameters {
  mediaId?: string;
  originX?: string;
  originY?: string;
}

function GalleryViewer({
  source,
  ...props
}: MediaViewerProps & { source: GallerySource }): ReactNode {
  return <MediaViewer query={useGalleryMedia(source)} {...props} />;
}

function PublicViewer({
  source,
  ...props
}: MediaViewerProps & { source: PublicSource }): ReactNode {
  return <MediaViewer query={usePublicMedia(source)} {...props} />;
}

export function ViewerScreen(): ReactNode {
  const { mediaId, originX, originY, ...source } =
    useLocalSearchParams() as unknown as MediaSource & ViewerParameters;
  const props: MediaViewerProps = {
    initialId: mediaId,
    origin: originX && originY ? { x: Number(originX), y: Number(originY) } : null,
    isConcurrentList: source.list === 'concurrent',
  };

  return (
    <ForcedDarkThemeContext value>
      <StatusBar style="light" />
      {'id' in source ? (
        <PublicViewer source={source} {...props} />
      ) : (
        <GalleryViewer source={source} {...props} />
      )}
    </ForcedDarkThemeContext>
  );
}
