import { i18n } from '@/i18n';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { formatInstant } from '@/utils/dates';
import { formatDuration } from '@/utils/formatDuration';
import { joinDetails } from '@/utils/text';

/** "7 photos", "1 video" or "7 photos and 1 video". */
export function formatAssetCount(assets: Pick<LibraryAsset, 'kind'>[]): string {
  const videoCount = assets.filter(({ kind }) => kind === 'video').length;
  const photos = i18n.t('library.photoCount', { count: assets.length - videoCount });
  const videos = i18n.t('library.videoCount', { count: videoCount });
  if (videoCount === 0) {
    return photos;
  }
  return videoCount === assets.length
    ? videos
    : i18n.t('library.photosAndVideos', { photos, videos });
}

/** "Photo · 13 Jul 2024, 21:30" or "Video · 1:30 · 13 Jul 2024, 21:30". */
export function describeAsset({
  kind,
  durationS,
  takenAt,
}: Pick<LibraryAsset, 'kind' | 'durationS' | 'takenAt'>): string {
  return joinDetails([
    i18n.t(`library.${kind}`),
    durationS !== null && formatDuration(durationS),
    takenAt !== null && formatInstant(takenAt, 'dateTime'),
  ]);
}
