import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  applyOpacity,
  getPictureTint,
  getSeededGradient,
  spacing,
  useIsDarkTheme,
  useThemeColors,
} from '@/theme';

import { Artwork, type ArtworkImage } from './Artwork';
import { OfflineBanner } from './OfflineBanner';
import { PlaceholderBlock, PlaceholderGroup } from './Placeholder';

/** The image's height below the status bar, as a fraction of the window's. */
const IMAGE_HEIGHT_FRACTION = 0.28;
/** How far the content reaches into the faded end of the image. */
const CONTENT_OVERLAP = 52;
const TINT_HEIGHT = 560;

function useImageHeight(): number {
  return Math.round(useWindowDimensions().height * IMAGE_HEIGHT_FRACTION);
}

interface DetailHeroProps {
  image?: ArtworkImage | null;
  seed: string;
  name: string;
  children: ReactNode;
}

/** The top of a detail screen: a photo that fades into a tinted background, then `children`. */
export function DetailHero({ image, seed, name, children }: DetailHeroProps): ReactNode {
  const { background } = useThemeColors();
  const insets = useSafeAreaInsets();
  const imageHeight = useImageHeight();
  const tint = getPictureTint(image?.dominantColor ?? getSeededGradient(seed)[0], useIsDarkTheme());
  const transparentTint = applyOpacity(tint, 0);

  return (
    <View>
      <View style={{ height: insets.top + imageHeight }}>
        <Artwork image={image} seed={seed} name={name} />
        <LinearGradient
          // The first stop keeps the status bar legible in both themes.
          colors={[
            applyOpacity(background, 0.65),
            applyOpacity(background, 0),
            applyOpacity(background, 0),
            applyOpacity(background, 0.86),
            background,
          ]}
          locations={[0, 0.26, 0.46, 0.8, 1]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
      </View>
      <LinearGradient
        colors={[transparentTint, tint, transparentTint]}
        locations={[0, 0.22, 1]}
        style={[styles.tint, { top: insets.top + imageHeight / 2 }]}
      />
      <View style={styles.content}>{children}</View>
      <OfflineBanner />
    </View>
  );
}

export function DetailHeroPlaceholder(): ReactNode {
  const insets = useSafeAreaInsets();
  const imageHeight = useImageHeight();

  return (
    <PlaceholderGroup>
      <PlaceholderBlock
        height={insets.top + imageHeight - CONTENT_OVERLAP}
        style={styles.imagePlaceholder}
      />
      <View style={styles.placeholderLines}>
        <PlaceholderBlock width="65%" height={32} />
        <PlaceholderBlock width="45%" height={16} />
        <PlaceholderBlock width="55%" height={16} />
      </View>
    </PlaceholderGroup>
  );
}

interface HeroScroll {
  /** True once the hero's title has scrolled under the header. */
  isHeroHidden: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useHeroScroll(): HeroScroll {
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const imageHeight = useImageHeight();

  return {
    isHeroHidden,
    onScroll: (event) =>
      setIsHeroHidden(event.nativeEvent.contentOffset.y > imageHeight - CONTENT_OVERLAP * 2),
  };
}

const styles = StyleSheet.create({
  // The extra point covers the rounding gap under a fractional image height.
  fade: { bottom: -1 },
  tint: { position: 'absolute', left: 0, right: 0, height: TINT_HEIGHT, pointerEvents: 'none' },
  content: { marginTop: -CONTENT_OVERLAP, paddingHorizontal: spacing.lg, gap: spacing.md },
  imagePlaceholder: { borderRadius: 0 },
  placeholderLines: { padding: spacing.lg, gap: spacing.md },
});
