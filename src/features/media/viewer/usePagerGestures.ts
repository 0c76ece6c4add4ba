import { useEffect } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampScale,
  clampZoomOffset,
  getSwipeTargetIndex,
  shouldDismiss,
  type Size,
} from './pagerMath';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;
/** A pan keeps to the axis along which it first covers this distance. */
const AXIS_DISTANCE = 4;
const SETTLE_ANIMATION = { duration: 220 };

interface PagerOptions {
  index: number;
  pageCount: number;
  frame: Size;
  /** The size of the current photo inside `frame`. Null for a video, which has its own controls. */
  photoSize: Size | null;
  dismissOffset: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

export interface ZoomValues {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

interface PagerGestures {
  gesture: ComposedGesture;
  /** The scroll position in pages. It is fractional during a swipe. */
  position: SharedValue<number>;
  zoom: ZoomValues;
}

/** One pan gesture moves a zoomed photo, changes the page or dismisses, so they never compete. */
export function usePagerGestures({
  index,
  pageCount,
  frame,
  photoSize,
  dismissOffset,
  onIndexChange,
  onTap,
  onDismiss,
}: PagerOptions): PagerGestures {
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const panMode = useSharedValue<'undecided' | 'zoom' | 'page' | 'dismiss'>('undecided');
  const contentSize = photoSize ?? frame;

  useEffect(() => {
    // The index also changes when items are added before the current one, which must not scroll.
    const isSwipe = Math.abs(position.get() - index) < 1;
    position.set(isSwipe ? withTiming(index, SETTLE_ANIMATION) : index);
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, position, scale, offsetX, offsetY]);

  function moveZoomedPhoto(x: number, y: number): void {
    'worklet';
    offsetX.set(clampZoomOffset(x, contentSize.width * scale.get(), frame.width));
    offsetY.set(clampZoomOffset(y, contentSize.height * scale.get(), frame.height));
  }

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      panMode.set(scale.get() > 1 || numberOfPointers > 1 ? 'zoom' : 'undecided');
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      if (panMode.get() === 'undecided' && Math.hypot(translationX, translationY) > AXIS_DISTANCE) {
        panMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'dismiss' : 'page');
      }
      if (panMode.get() === 'zoom') {
        moveZoomedPhoto(offsetX.get() + changeX, offsetY.get() + changeY);
      } else if (panMode.get() === 'page') {
        position.set(index - translationX / frame.width);
      } else if (panMode.get() === 'dismiss') {
        dismissOffset.set(Math.max(translationY, 0));
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
      if (panMode.get() === 'page') {
        const swipe = { translation: translationX, velocity: velocityX };
        const targetIndex = getSwipeTargetIndex(index, pageCount, swipe, frame.width);
        position.set(withTiming(targetIndex, SETTLE_ANIMATION));
        scheduleOnRN(onIndexChange, targetIndex);
      } else if (panMode.get() === 'dismiss') {
        if (shouldDismiss({ translation: translationY, velocity: velocityY })) {
          scheduleOnRN(onDismiss);
        } else {
          dismissOffset.set(withTiming(0, SETTLE_ANIMATION));
        }
      }
    },
  });

  const pinch = usePinchGesture({
    enabled: photoSize !== null,
    onActivate: () => {
      // A second finger turns a swipe in progress into a zoom.
      panMode.set('zoom');
      position.set(withTiming(index, SETTLE_ANIMATION));
      dismissOffset.set(withTiming(0, SETTLE_ANIMATION));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clampScale(scale.get() * scaleChange);
      const ratio = nextScale / scale.get();
      const fromCenterX = focalX - frame.width / 2;
      const fromCenterY = focalY - frame.height / 2;
      scale.set(nextScale);
      // The point between the fingers stays where it is.
      moveZoomedPhoto(
        fromCenterX + (offsetX.get() - fromCenterX) * ratio,
        fromCenterY + (offsetY.get() - fromCenterY) * ratio,
      );
    },
  });

  const doubleTap = useTapGesture({
    enabled: photoSize !== null,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const nextX = (frame.width / 2 - x) * (nextScale - 1);
      const nextY = (frame.height / 2 - y) * (nextScale - 1);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(clampZoomOffset(nextX, contentSize.width * nextScale, frame.width)));
      offsetY.set(withTiming(clampZoomOffset(nextY, contentSize.height * nextScale, frame.height)));
    },
  });

  const singleTap = useTapGesture({
    enabled: photoSize !== null,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => scheduleOnRN(onTap),
  });

  const drags = useSimultaneousGestures(pan, pinch);
  const taps = useExclusiveGestures(doubleTap, singleTap);
  const gesture = useCompetingGestures(drags, taps);
  return { gesture, position, zoom: { scale, offsetX, offsetY } };
}
