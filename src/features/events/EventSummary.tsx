import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconLine } from '@/components/IconLine';
import { InlineMessage } from '@/components/InlineMessage';
import { StatusBadge } from '@/components/StatusBadge';
import { spacing } from '@/theme';
import { useCurrentTime } from '@/utils/useCurrentTime';

import {
  formatEventSchedule,
  formatSupportingArtists,
  formatVenue,
  isEventLive,
} from './eventText';
import { LiveBadge } from './LiveBadge';

const LONG_TITLE_LENGTH = 24;

/** An event's badges, title, venue and times. */
export function EventSummary({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const { status, venue } = event;
  const supportingArtists = formatSupportingArtists(event);
  const venueText = formatVenue(venue);
  const hasVenuePage = venue !== null && event.shareUrl !== null;

  return (
    <>
      <View>
        <View style={styles.badges}>
          {isEventLive(event, now) && <LiveBadge />}
          {event.type === 'festival' && <StatusBadge color="text" label={t('events.festival')} />}
          {status === 'private' && (
            <StatusBadge color="text" icon="lock" label={t('events.status.private')} />
          )}
          {event.viewer?.isMissed && <StatusBadge color="text" label={t('events.missed')} />}
        </View>
        <AppText
          role="heading"
          variant={event.title.length > LONG_TITLE_LENGTH ? 'title' : 'largeTitle'}
        >
          {event.title}
        </AppText>
        {supportingArtists !== null && (
          <AppText variant="detail" color="secondaryText">
            {supportingArtists}
          </AppText>
        )}
      </View>
      {venueText !== '' && (
        <IconLine
          icon="pin"
          text={venueText}
          onPress={hasVenuePage ? () => router.push(`/venues/${venue.id}`) : undefined}
        />
      )}
      <IconLine icon="clock" text={formatEventSchedule(event)} />
      {(status === 'cancelled' || status === 'pending' || status === 'rejected') && (
        <InlineMessage
          tone={status === 'cancelled' ? 'warning' : 'info'}
          message={t(`events.${status}Notice`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.sm, minHeight: 24, marginBottom: 6 },
});
