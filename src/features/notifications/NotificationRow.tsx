import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxNotification } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { applyOpacity, createThemedStyles, roundedCorners, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { NOTIFICATION_ICONS } from './notificationIcons';

/** Unlike a `ListRow`, it shows the whole text: a moderator's reason is nowhere else. */
export function NotificationRow({ notification }: { notification: InboxNotification }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const now = useCurrentTime();
  const { kind, title, body, eventId, isRead, createdAt } = notification;
  const isToday = formatInstant(createdAt, 'date') === formatInstant(now, 'date');
  const time = formatInstant(createdAt, isToday ? 'time' : 'dayMonth');
  const label = [!isRead && t('notifications.inbox.unread'), title, body, time]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={styles.iconCircle}>
        <AppIcon name={NOTIFICATION_ICONS[kind]} color="primary" />
      </View>
      <View style={styles.text}>
        <AppText variant="detailStrong">{title}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {body}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {time}
        </AppText>
        {!isRead && <View style={styles.unreadDot} />}
      </View>
    </>
  );

  if (eventId === null) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.push(`/events/${eventId}`)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconCircle: {
    ...roundedCorners.full,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.primary, 0.12),
  },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.xxs },
  unreadDot: {
    ...roundedCorners.full,
    width: 10,
    height: 10,
    backgroundColor: colors.primary,
  },
}));
