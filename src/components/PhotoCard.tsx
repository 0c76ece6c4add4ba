import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { overlayColors, roundedCorners, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PhotoCardProps {
  /** An `Artwork` that fills the card. */
  artwork: ReactNode;
  title: string;
  overline?: string;
  details?: string;
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Describes `badge` and `trailing` to screen readers. */
  accessoryLabel?: string;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable picture with white text over its darkened lower edge. */
export function PhotoCard({
  artwork,
  title,
  overline,
  details,
  badge,
  trailing,
  accessoryLabel,
  onPress,
  onLongPress,
  style,
}: PhotoCardProps): ReactNode {
  return (
    <Touchable
      aria-label={[title, overline, details, accessoryLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.card, style]}
    >
      {artwork}
      <View style={styles.badge}>{badge}</View>
      <LinearGradient
        colors={[overlayColors.transparentScrim, overlayColors.scrim]}
        locations={[0, 0.7]}
        style={styles.caption}
      >
        <View style={styles.captionText}>
          {overline !== undefined && (
            <AppText variant="overline" style={styles.text}>
              {overline}
            </AppText>
          )}
          <AppText variant="subtitle" numberOfLines={2} style={styles.text}>
            {title}
          </AppText>
          {Boolean(details) && (
            <AppText variant="detail" numberOfLines={2} style={styles.text}>
              {details}
            </AppText>
          )}
        </View>
        {trailing}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...roundedCorners.large, overflow: 'hidden', justifyContent: 'space-between' },
  badge: { padding: spacing.md },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 44,
  },
  captionText: { flex: 1 },
  text: { color: overlayColors.text },
});
