import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInboxSummaryOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { HeaderButton } from '@/components/HeaderButton';
import { createThemedStyles, roundedCorners } from '@/theme';

/** A header button for a signed-in member, with a dot while messages are unread. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const unreadCount = useScreenQuery(getInboxSummaryOptions()).data?.unreadCount ?? 0;
  const label =
    unreadCount > 0
      ? t('notifications.inbox.buttonWithUnread', { count: unreadCount })
      : t('notifications.inbox.title');

  return (
    <View>
      <HeaderButton icon="bellOutline" label={label} onPress={() => router.push('/inbox')} />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    ...roundedCorners.full,
    position: 'absolute',
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    pointerEvents: 'none',
    backgroundColor: colors.live,
  },
}));
