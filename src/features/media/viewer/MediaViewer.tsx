import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getPageItems } from '@/api/queries';
import { useCloseScreen } from '@/components/useCloseScreen';
import { overlayColors } from '@/theme';

import type { MediaQuery } from '../mediaLists';
import { MediaPager } from './MediaPager';
import type { Size } from './pagerMath';
import { useCurrentIndex } from './useCurrentIndex';
import { ViewerBottomBar, ViewerTopBar } from './ViewerControls';
import type { ViewerItem } from './ViewerPage';
import { ViewerStatus } from './ViewerStatus';

/** A grid tile's width as a fraction of the screen's. */
const TILE_SCALE = 0.3;
const OPEN_ANIMATION = { duration: 260 };

export interface MediaViewerProps {
  initialId: string | undefined;
  /** The point of the screen that the first item grows out of. */
  origin: { x: number; y: number } | null;
  isConcurrentList: boolean;
}

export function MediaViewer({
  query,
  initialId,
  origin,
  isConcurrentList,
}: MediaViewerProps & { query: MediaQuery<ViewerItem> }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const windowSize = useWindowDimensions();
  const [measuredFrame, setMeasuredFrame] = useState<Size | null>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { index, hasShownItem, setIndex } = useCurrentIndex(query, initialId);
  const openProgress = useSharedValue(origin ? 0 : 1);
  const dismissOffset = useSharedValue(0);
  const { width, height } = measuredFrame ?? windowSize;
  const items = getPageItems(query.data);
  const item = index === null ? undefined : items[index];

  useEffect(() => openProgress.set(withTiming(1, OPEN_ANIMATION)), [openProgress]);

  const hasLostLastItem = hasShownItem && query.data !== undefined && items.length === 0;
  const closeEmptyViewer = useEffectEvent(closeScreen);
  useEffect(() => {
    if (hasLostLastItem) {
      closeEmptyViewer();
    }
  }, [hasLostLastItem]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(dismissOffset.get(), [0, height / 2], [1, 0], 'clamp'),
  }));
  const pagerStyle = useAnimatedStyle(() => {
    const remainder = 1 - openProgress.get();
    const openScale = interpolate(openProgress.get(), [0, 1], [TILE_SCALE, 1]);
    return {
      transform: [
        { translateX: origin ? (origin.x - width / 2) * remainder : 0 },
        { translateY: (origin ? (origin.y - height / 2) * remainder : 0) + dismissOffset.get() },
        { scale: openScale * (1 - dismissOffset.get() / (2 * height)) },
      ],
    };
  });

  if (index === null || item === undefined) {
    return <ViewerStatus query={query} isConcurrentList={isConcurrentList} />;
  }
  const positionKey = query.hasNextPage ? 'media.viewer.openPosition' : 'media.viewer.position';
  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setMeasuredFrame(nativeEvent.layout)}
      onAccessibilityEscape={closeScreen}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
        <MediaPager
          items={items}
          index={index}
          frame={{ width, height }}
          dismissOffset={dismissOffset}
          onIndexChange={setIndex}
          onTap={() => setAreControlsVisible(!areControlsVisible)}
          onDismiss={closeScreen}
        />
      </Animated.View>
      {(areControlsVisible || item.kind === 'video') && (
        <>
          <Animated.View style={fadeStyle}>
            <ViewerTopBar
              item={item}
              listTitle={isConcurrentList ? t('media.actions.concurrent') : undefined}
              positionText={t(positionKey, { position: index + 1, total: items.length })}
              onStep={(step) => setIndex(Math.min(Math.max(index + step, 0), items.length - 1))}
              onClose={closeScreen}
            />
          </Animated.View>
          <Animated.View style={fadeStyle}>
            <ViewerBottomBar item={item} />
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  backdrop: { backgroundColor: overlayColors.backdrop },
});
