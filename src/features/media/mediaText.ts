import type { GalleryItem, PublicMediaItem } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatInstant } from '@/utils/dates';
import { formatDuration } from '@/utils/formatDuration';

type PreviewFields = 'id' | 'kind' | 'thumbnailUrl' | 'dominantColor' | 'durationS';

/** What a tile needs. The optional fields add its badge and its accessibility label. */
export type TileItem = Pick<GalleryItem, PreviewFields> &
  Partial<Pick<GalleryItem, 'visibility' | 'event'> & Pick<PublicMediaItem, 'owner'>>;

export function getVisibilityLabel({ visibility }: TileItem): string | null {
  if (visibility === 'public') {
    return i18n.t('media.shared');
  }
  return visibility === 'hidden' ? i18n.t('media.hidden') : null;
}

/** Describes an item to screen readers: "Video, 0:28, Velvet Static, Shared". */
export function describeItem(item: TileItem): string {
  const parts = [
    i18n.t(`media.kind.${item.kind}`),
    item.durationS !== null && formatDuration(item.durationS),
    item.owner && i18n.t('media.byOwner', { name: item.owner.displayName }),
    item.event === null ? i18n.t('media.unmatched') : item.event?.title,
    getVisibilityLabel(item),
  ];
  return parts.filter(Boolean).join(', ');
}

/** The capture time in the venue's zone, or in the device's for an Unmatched item. */
export function formatCaptureTime({ takenAt, event }: GalleryItem): string | null {
  return takenAt && formatInstant(takenAt, 'dateTime', event?.timeZone);
}

/** Returns why the item cannot be shared, or null if it can. The server applies the same rules. */
export function getShareRestriction({ hideReason, event }: GalleryItem): string | null {
  if (hideReason !== null) {
    return i18n.t(`media.shareRestrictions.${hideReason}`);
  }
  if (event === null) {
    return i18n.t('media.shareRestrictions.unmatched');
  }
  if (event.status === 'published') {
    return null;
  }
  return i18n.t(
    `media.shareRestrictions.${event.status === 'pending' ? 'pending' : 'unpublished'}`,
  );
}
