import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { EventArtwork } from '@/features/events/EventArtwork';
import { formatVenue } from '@/features/events/eventText';
import {
  createThemedStyles,
  overlayColors,
  roundedCorners,
  spacing,
  useThemeColors,
  type ColorName,
} from '@/theme';
import { formatInstant } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

import type { CheckInResult } from './checkInResultStore';

const NOTCH_SIZE = 24;

function TicketFigure({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.figure}>
      <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="footnote" color="secondaryText" align="center">
        {label}
      </AppText>
    </View>
  );
}

function TicketPerforation(): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      {/* iOS draws no dashed border on a single side. */}
      <Svg height={2} style={styles.dashes}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.separator}
          strokeWidth={2}
          strokeDasharray="6 6"
        />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

export function CheckInTicket({ event, response }: CheckInResult): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.ticket}>
      <View style={styles.cover}>
        <EventArtwork event={event} />
        <LinearGradient
          colors={[overlayColors.transparentScrim, overlayColors.scrim]}
          locations={[0, 0.7]}
          style={StyleSheet.absoluteFill}
        />
        <AppText variant="overline" style={styles.coverText}>
          {formatInstant(response.attendedAt, 'weekdayDate', event.timeZone)}
        </AppText>
        <AppText variant="title" numberOfLines={2} style={styles.coverText}>
          {event.title}
        </AppText>
        <AppText variant="detail" numberOfLines={2} style={styles.coverText}>
          {formatVenue(event.venue)}
        </AppText>
      </View>
      <TicketPerforation />
      {response.pointsEarned > 0 ? (
        <View style={styles.stub}>
          <TicketFigure
            value={`+${response.pointsEarned}`}
            label={t('checkins.success.points')}
            color="award"
          />
          <TicketFigure
            value={formatNumber(response.totalPoints)}
            label={t('checkins.success.totalPoints')}
          />
          <TicketFigure
            value={formatNumber(response.checkinCount)}
            label={t('checkins.success.checkinCount', { count: response.checkinCount })}
          />
        </View>
      ) : (
        <AppText variant="detail" color="secondaryText" align="center" style={styles.stub}>
          {t('checkins.success.pendingEvent')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: { ...roundedCorners.large, overflow: 'hidden', backgroundColor: colors.card },
  cover: { minHeight: 168, justifyContent: 'flex-end', padding: spacing.lg },
  coverText: { color: overlayColors.text },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    ...roundedCorners.full,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    backgroundColor: colors.background,
  },
  dashes: { flex: 1 },
  stub: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  figure: { flex: 1, alignItems: 'center' },
}));
