import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/AppText';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { roundedCorners, spacing, type ColorName } from '@/theme';

export const AVATAR_SIZE = 56;
const TILE_WIDTH = 76;
const PLACEHOLDER_COUNT = 5;

/** A horizontally scrolling row of `AvatarTile`s. */
export function AvatarStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

interface AvatarTileProps {
  avatar: ReactNode;
  name: string;
  nameColor?: ColorName;
  caption?: string;
}

export function AvatarTile({ avatar, name, nameColor, caption }: AvatarTileProps): ReactNode {
  const textScale = Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));

  return (
    <View style={[styles.tile, { width: TILE_WIDTH * textScale }]}>
      <View style={styles.avatar}>{avatar}</View>
      <AppText
        variant="label"
        color={nameColor}
        align="center"
        numberOfLines={caption === undefined ? 2 : 1}
      >
        {name}
      </AppText>
      {caption !== undefined && (
        <AppText variant="footnote" color="secondaryText" numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function AvatarStripPlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={[styles.strip, styles.placeholder]}>
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, styles.placeholderTile]}>
          <PlaceholderBlock width={AVATAR_SIZE} height={AVATAR_SIZE} style={roundedCorners.full} />
          <PlaceholderBlock width={48} height={12} />
          <PlaceholderBlock width={36} height={12} />
        </View>
      ))}
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  tile: { width: TILE_WIDTH, alignItems: 'center' },
  avatar: { marginBottom: spacing.sm },
  placeholder: { flexDirection: 'row', overflow: 'hidden' },
  placeholderTile: { gap: 10 },
});
