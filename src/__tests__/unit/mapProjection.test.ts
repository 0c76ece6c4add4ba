import { clusterPins } from '@/components/map/pinClusters';
import { fitCircle, fitPositions, projectPosition, unprojectPoint } from '@/utils/mapProjection';

const berlin = { lat: 52.5, lng: 13.4 };
const lisbon = { lat: 38.7, lng: -9.1 };

it('places a position one radius to the north on the fitted circle', () => {
  const camera = fitCircle(berlin, 11_132, 300);

  expect(projectPosition({ ...berlin, lat: 52.6 }, camera).y).toBeCloseTo(-150, 0);
});

it('unprojects a projected position', () => {
  const camera = { center: berlin, zoom: 4 };

  const position = unprojectPoint(projectPosition(lisbon, camera), camera);

  expect(position).toEqual({ lat: expect.closeTo(38.7), lng: expect.closeTo(-9.1) });
});

it('projects across the antimeridian by the shorter way', () => {
  const camera = { center: { lat: 0, lng: 179 }, zoom: 0 };

  expect(projectPosition({ lat: 0, lng: -179 }, camera).x).toBeCloseTo((2 / 360) * 512);
});

it('fits positions to the limiting side', () => {
  const camera = fitPositions([berlin, lisbon], { width: 200, height: 400 }, 12);

  expect(projectPosition(berlin, camera).x).toBeCloseTo(100);
});

it('fits a single position at the maximum zoom', () => {
  expect(fitPositions([berlin], { width: 200, height: 400 }, 12).zoom).toBe(12);
});

it('keeps pins at one position in a cluster that never expands', () => {
  const clusters = clusterPins([berlin, { ...berlin }], { center: berlin, zoom: 20 });

  expect(clusters).toMatchObject([{ items: [berlin, berlin], expansionZoom: null }]);
});

it('leaves out pins far outside the screen', () => {
  const clusters = clusterPins([berlin, lisbon], { center: berlin, zoom: 10 });

  expect(clusters.flatMap((cluster) => cluster.items)).toEqual([berlin]);
});

it.each([
  ['beside it', { x: 80, y: 0 }, false],
  ['below it', { x: 0, y: 80 }, true],
])('decides whether a name fits with another pin %s', (_title, offset, expected) => {
  const camera = { center: berlin, zoom: 12 };

  const [cluster] = clusterPins([berlin, unprojectPoint(offset, camera)], camera);

  expect(cluster.hasRoomForName).toBe(expected);
});
