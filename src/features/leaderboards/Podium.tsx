import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { applyOpacity, createThemedStyles, darkColors, roundedCorners, spacing } from '@/theme';

import { getEntryTitle, type RankingEntry } from './rankingEntries';
import { RankingItem } from './RankingItem';

/** Three columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;
/** From left to right, as indexes into the ranking. */
const DISPLAY_ORDER = [1, 0, 2];
export const PODIUM_SIZE = DISPLAY_ORDER.length;

const CENTRE_PICTURE_SIZE = 84;
const SIDE_PICTURE_SIZE = 62;

function getPictureSize(index: number): number {
  return index === 0 ? CENTRE_PICTURE_SIZE : SIDE_PICTURE_SIZE;
}

interface PodiumEntryProps {
  entry: RankingEntry;
  size: number;
  onPress?: (entry: RankingEntry) => void;
}

function PodiumEntry({ entry, size, onPress }: PodiumEntryProps): ReactNode {
  const styles = useStyles();
  const isFirst = entry.rank === 1;

  return (
    <RankingItem entry={entry} onPress={onPress} style={styles.column}>
      <View style={styles.pictureArea}>
        <View style={[styles.ring, isFirst && styles.firstRing]}>
          <Artwork
            image={entry.picture}
            seed={entry.id}
            name={entry.name}
            size={size}
            shape="circle"
          />
        </View>
      </View>
      <View style={[styles.badge, isFirst && styles.firstBadge]}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="detailStrong"
          style={isFirst && styles.firstBadgeText}
        >
          {entry.rank}
        </AppText>
      </View>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="detailStrong"
        color={entry.isViewer ? 'primary' : 'text'}
        align="center"
        numberOfLines={2}
      >
        {getEntryTitle(entry)}
      </AppText>
      {entry.details !== null && (
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="footnote"
          color="secondaryText"
          align="center"
          numberOfLines={1}
        >
          {entry.details}
        </AppText>
      )}
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="footnote"
        color="secondaryText"
        align="center"
      >
        {entry.scoreText}
      </AppText>
    </RankingItem>
  );
}

interface PodiumProps {
  entries: RankingEntry[];
  onPress?: (entry: RankingEntry) => void;
}

export function Podium({ entries, onPress }: PodiumProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.map((index) => {
        const entry = entries[index];
        return entry ? (
          <PodiumEntry
            key={entry.id}
            entry={entry}
            size={getPictureSize(index)}
            onPress={onPress}
          />
        ) : (
          <View key={index} style={styles.column} />
        );
      })}
    </View>
  );
}

export function PodiumPlaceholder(): ReactNode {
  const styles = useStyles();

  return (
    <PlaceholderGroup style={styles.podium}>
      {DISPLAY_ORDER.map((index) => (
        <View key={index} style={[styles.column, styles.placeholderColumn]}>
          <View style={styles.pictureArea}>
            <PlaceholderBlock
              width={getPictureSize(index)}
              height={getPictureSize(index)}
              style={roundedCorners.full}
            />
          </View>
          <PlaceholderBlock width="65%" height={14} />
          <PlaceholderBlock width="45%" height={11} />
        </View>
      ))}
    </PlaceholderGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  column: { flex: 1, alignItems: 'center', paddingTop: spacing.lg },
  placeholderColumn: { gap: spacing.md },
  pictureArea: { height: CENTRE_PICTURE_SIZE + 12, justifyContent: 'flex-end' },
  ring: { ...roundedCorners.full, padding: 3, borderWidth: 3, borderColor: 'transparent' },
  // The dark theme's gold is decoration here, and the light theme's would read as brown.
  firstRing: {
    borderColor: darkColors.award,
    boxShadow: `0 0 18px ${applyOpacity(darkColors.award, 0.3)}`,
  },
  badge: {
    ...roundedCorners.full,
    minWidth: 28,
    minHeight: 28,
    marginTop: -20,
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  firstBadge: { backgroundColor: darkColors.award },
  firstBadgeText: { color: darkColors.background },
}));
