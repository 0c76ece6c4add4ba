export interface Size {
  width: number;
  height: number;
}

/** A finished drag along one axis, in points and points per second. */
interface Swipe {
  translation: number;
  velocity: number;
}

const MAX_SCALE = 5;
/** A swipe counts as if it went on at its last velocity for this long. */
const PROJECTION_S = 0.2;
const PAGE_CHANGE_FRACTION = 1 / 3;
const DISMISS_DISTANCE = 140;

function projectSwipe({ translation, velocity }: Swipe): number {
  'worklet';
  return translation + velocity * PROJECTION_S;
}

export function getSwipeTargetIndex(
  index: number,
  pageCount: number,
  swipe: Swipe,
  pageWidth: number,
): number {
  'worklet';
  const distance = projectSwipe(swipe);
  if (Math.abs(distance) < pageWidth * PAGE_CHANGE_FRACTION) {
    return index;
  }
  return Math.min(Math.max(index - Math.sign(distance), 0), pageCount - 1);
}

export function shouldDismiss(swipe: Swipe): boolean {
  'worklet';
  return projectSwipe(swipe) > DISMISS_DISTANCE;
}

export function clampScale(scale: number): number {
  'worklet';
  return Math.min(Math.max(scale, 1), MAX_SCALE);
}

/** Keeps a zoomed photo's edges from moving inside the frame, along one axis. */
export function clampZoomOffset(
  offset: number,
  contentLength: number,
  frameLength: number,
): number {
  'worklet';
  const maxOffset = Math.max((contentLength - frameLength) / 2, 0);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the largest size with the aspect ratio of `content` that fits into `frame`. */
export function fitIntoFrame(content: Size, frame: Size): Size {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
