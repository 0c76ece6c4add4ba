import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CatalogueEntry } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatSupportingArtists, formatVenue } from '@/features/events/eventText';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { formatMilestones } from './catalogueText';
import { CatalogueThumbnails } from './CatalogueThumbnails';

const RAIL_WIDTH = 22;
const DOT_SIZE = 10;
const DOT_TOP = spacing.md + 4;

interface CatalogueEntryRowProps {
  entry: CatalogueEntry;
  isFirstOfYear: boolean;
}

export function CatalogueEntryRow({ entry, isFirstOfYear }: CatalogueEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { event, isVerified, noteExcerpt, ownMedia } = entry;
  const { status } = event;
  const milestones = formatMilestones(entry);
  const hasMilestone = milestones !== '';
  const overline = joinDetails([
    milestones.toUpperCase(),
    formatInstant(event.startsAt, 'dayMonth', event.timeZone),
    event.type === 'festival' && t('events.festival'),
    (status === 'pending' || status === 'rejected' || status === 'cancelled') &&
      t(`events.status.${status}`),
  ]);
  const details = [formatSupportingArtists(event), formatVenue(event.venue)].filter(Boolean);
  const labelParts = [
    event.title,
    isVerified && t('catalogue.verified'),
    overline,
    ...details,
    noteExcerpt,
    ownMedia.count > 0 && t('events.photoCount', { count: ownMedia.count }),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/events/${event.id}`)}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View style={[styles.line, isFirstOfYear && styles.firstLine]} />
        <View style={[styles.dot, hasMilestone && styles.milestoneDot]} />
      </View>
      <View style={styles.content}>
        <AppText variant="label" color={hasMilestone ? 'award' : 'primary'}>
          {overline}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrinkingText}>
            {event.title}
          </AppText>
          {isVerified && <AppIcon name="checkCircle" size={16} color="success" />}
        </View>
        {details.map((text) => (
          <AppText key={text} variant="detail" color="secondaryText" numberOfLines={1}>
            {text}
          </AppText>
        ))}
        {noteExcerpt !== null && (
          <AppText variant="footnote" numberOfLines={2} style={styles.note}>
            {noteExcerpt}
          </AppText>
        )}
        {ownMedia.count > 0 && <CatalogueThumbnails media={ownMedia} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.separator },
  firstLine: { top: DOT_TOP },
  dot: {
    ...roundedCorners.full,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_TOP,
    backgroundColor: colors.primary,
  },
  milestoneDot: {
    borderRadius: 2,
    backgroundColor: colors.award,
    transform: [{ rotate: '45deg' }, { scale: 1.2 }],
  },
  content: { flex: 1, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkingText: { flexShrink: 1 },
  note: {
    ...roundedCorners.small,
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.fill,
  },
}));
