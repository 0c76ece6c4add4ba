import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { fontFamilies, getSeededGradient, overlayColors, roundedCorners } from '@/theme';
import { getInitials } from '@/utils/text';

import { StageLights } from './StageLights';

export interface ArtworkImage {
  url: string;
  thumbnailUrl: string;
  dominantColor: string | null;
}

interface ArtworkProps {
  image?: ArtworkImage | null;
  /** Selects the gradient that shows without an image. */
  seed: string;
  /** Gives the initials that show without an image. */
  name: string;
  /** The side of a square. Without it the artwork fills its parent and loads the large image. */
  size?: number;
  shape?: 'rounded' | 'circle';
  /** Request headers, for a private image. */
  headers?: Record<string, string>;
  style?: StyleProp<ViewStyle>;
}

/** The picture of an event, artist, venue or member: a photo, or a seeded gradient. */
export function Artwork({
  image,
  seed,
  name,
  size,
  shape = 'rounded',
  headers,
  style,
}: ArtworkProps): ReactNode {
  const isCircle = shape === 'circle';
  const frameStyle =
    size === undefined
      ? StyleSheet.absoluteFill
      : [{ width: size, height: size }, isCircle ? roundedCorners.full : roundedCorners.medium];

  if (image) {
    const backgroundColor = image.dominantColor ?? getSeededGradient(seed)[1];
    return (
      <View aria-hidden style={[styles.frame, frameStyle, { backgroundColor }, style]}>
        <Image
          source={{ uri: size === undefined ? image.url : image.thumbnailUrl, headers }}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, frameStyle, style]}>
      <LinearGradient
        colors={getSeededGradient(seed)}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {size === undefined ? (
        <StageLights />
      ) : (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.36 }]}>
          {getInitials(name, isCircle ? 1 : 2)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.bold, color: overlayColors.text },
});
