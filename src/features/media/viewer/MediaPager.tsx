import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { fitIntoFrame, type Size } from './pagerMath';
import { usePagerGestures, type ZoomValues } from './usePagerGestures';
import { ViewerPage, type ViewerItem } from './ViewerPage';

const PAGE_GAP = 16;

interface PageSlotProps {
  index: number;
  pageWidth: number;
  position: SharedValue<number>;
  /** Only the current page has it. */
  zoom: ZoomValues | null;
  children: ReactNode;
}

function PageSlot({ index, pageWidth, position, zoom, children }: PageSlotProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const pageOffset = (index - position.get()) * (pageWidth + PAGE_GAP);
    return {
      transform: [
        { translateX: pageOffset + (zoom?.offsetX.get() ?? 0) },
        { translateY: zoom?.offsetY.get() ?? 0 },
        { scale: zoom?.scale.get() ?? 1 },
      ],
    };
  });

  return (
    <Animated.View aria-hidden={zoom === null} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface MediaPagerProps {
  items: readonly ViewerItem[];
  index: number;
  frame: Size;
  dismissOffset: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Mounts only the current item and its two neighbours. */
export function MediaPager({ items, ...options }: MediaPagerProps): ReactNode {
  const { index, frame } = options;
  const currentItem = items[index];
  const { gesture, position, zoom } = usePagerGestures({
    ...options,
    pageCount: items.length,
    photoSize: currentItem?.kind === 'photo' ? fitIntoFrame(currentItem, frame) : null,
  });
  const firstIndex = Math.max(index - 1, 0);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.pager}>
        {items.slice(firstIndex, index + 2).map((item, offset) => (
          <PageSlot
            key={item.id}
            index={firstIndex + offset}
            pageWidth={frame.width}
            position={position}
            zoom={item === currentItem ? zoom : null}
          >
            <ViewerPage item={item} isCurrent={item === currentItem} />
          </PageSlot>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
