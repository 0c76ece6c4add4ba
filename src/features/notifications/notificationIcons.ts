import type { NotificationKind } from '@/api/generated';
import type { IconName } from '@/theme';

export const NOTIFICATION_ICONS: Record<NotificationKind, IconName> = {
  nearby_event: 'pin',
  saved_event: 'bookmark',
  missed_event_media: 'photos',
  moderation_outcome: 'shield',
};
