import {
  clampZoomOffset,
  fitIntoFrame,
  getSwipeTargetIndex,
  shouldDismiss,
} from '@/features/media/viewer/pagerMath';

const PAGE_WIDTH = 390;
const PAGE_COUNT = 3;

it.each([
  ['a long drag to the left opens the next page', 1, -200, 0, 2],
  ['a short fast swipe to the right opens the previous page', 1, 30, 900, 0],
  ['a short slow drag stays on the page', 1, -60, -100, 1],
  ['a drag that is reversed at the end stays on the page', 1, -200, 600, 1],
  ['the first page has no previous page', 0, 300, 0, 0],
  ['the last page has no next page', 2, -300, 0, 2],
])('%s', (_title, index, translation, velocity, expectedIndex) => {
  expect(getSwipeTargetIndex(index, PAGE_COUNT, { translation, velocity }, PAGE_WIDTH)).toBe(
    expectedIndex,
  );
});

it.each([
  ['a long drag down dismisses', 200, 0, true],
  ['a short slow drag down does not dismiss', 50, 100, false],
  ['a drag up does not dismiss', -300, -900, false],
])('%s', (_title, translation, velocity, expected) => {
  expect(shouldDismiss({ translation, velocity })).toBe(expected);
});

it('stops a zoomed photo at its edge', () => {
  expect(clampZoomOffset(500, 2 * PAGE_WIDTH, PAGE_WIDTH)).toBe(PAGE_WIDTH / 2);
});

it('centres a photo along an axis on which it is smaller than the frame', () => {
  expect(clampZoomOffset(80, 300, 844)).toBe(0);
});

it('fits a landscape photo to the width of a portrait frame', () => {
  const size = fitIntoFrame({ width: 4000, height: 2000 }, { width: 400, height: 800 });

  expect(size).toEqual({ width: 400, height: 200 });
});
