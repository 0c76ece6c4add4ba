import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaEvent } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';

export interface GroupAction {
  label: string;
  onPress: () => void;
}

interface GroupHeaderProps {
  event: MediaEvent | null;
  /** Replaces the date, and the link to the event. */
  action?: GroupAction;
}

export function GroupHeader({ event, action }: GroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const title = event?.title ?? t('media.unmatched');
  const heading = (
    <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );

  if (action || !event) {
    return (
      <View style={styles.header}>
        {heading}
        {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
      </View>
    );
  }
  const date = formatInstant(event.startsAt, 'date', event.timeZone);
  return (
    <Touchable
      aria-label={t('media.gallery.openEvent', { title, date })}
      onPress={() => router.push(`/events/${event.id}`)}
      style={styles.header}
    >
      {heading}
      <AppText variant="footnote" color="secondaryText">
        {date}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE + spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  action: { marginRight: -spacing.xs },
});
