import { findAssetClusters } from '@/features/library/scan/assetClusters';
import type { ScannedAsset } from '@/features/library/scan/scanIndex';
import type { Position } from '@/utils/geo';
import { createScannedAsset, HOME_POSITION, VENUE_POSITION } from '@test/fixtures/library';

interface SeriesOptions {
  count?: number;
  intervalMinutes?: number;
  position?: Position | null;
}

function createSeries(
  startsAt: string,
  { count = 6, intervalMinutes = 10, position = VENUE_POSITION }: SeriesOptions = {},
) {
  return Array.from({ length: count }, (_, index) =>
    createScannedAsset({
      takenAt: Date.parse(startsAt) + index * intervalMinutes * 60_000,
      position,
    }),
  );
}

function summarizeClusters(assets: ScannedAsset[]) {
  return findAssetClusters(assets, assets).map(({ date, assets }) => `${date}: ${assets.length}`);
}

it('clusters an evening of photos at one location', () => {
  expect(summarizeClusters(createSeries('2019-05-12T20:30+02:00'))).toEqual(['2019-05-12: 6']);
});

it('dates a show that runs past midnight by its evening', () => {
  const assets = createSeries('2019-05-12T23:30+02:00', { intervalMinutes: 30 });

  expect(summarizeClusters(assets)).toEqual(['2019-05-12: 6']);
});

it.each([
  ['Los Angeles', '2019-05-12T20:30-07:00', { lat: 34.05, lng: -118.24 }],
  ['Tokyo', '2019-05-12T18:30+09:00', { lat: 35.68, lng: 139.69 }],
])('dates an evening in %s by its local day', (_city, startsAt, position) => {
  expect(summarizeClusters(createSeries(startsAt, { position }))).toEqual(['2019-05-12: 6']);
});

it.each([
  ['an afternoon', createSeries('2019-05-12T14:00+02:00')],
  ['four photos', createSeries('2019-05-12T20:30+02:00', { count: 4 })],
  ['a burst', createSeries('2019-05-12T20:30+02:00', { count: 30, intervalMinutes: 0.1 })],
  [
    'nine photos without a position',
    createSeries('2019-05-12T20:30', { count: 9, position: null }),
  ],
])('ignores %s', (_description, assets) => {
  expect(summarizeClusters(assets)).toEqual([]);
});

it('clusters ten photos without a position by the phone’s time zone', () => {
  const assets = createSeries('2019-05-12T20:30', { count: 10, position: null });

  expect(summarizeClusters(assets)).toEqual(['2019-05-12: 10']);
});

it('keeps photos from another location out of the cluster', () => {
  const assets = [
    ...createSeries('2019-05-12T20:30+02:00'),
    ...createSeries('2019-05-12T22:00+02:00', { count: 2, position: HOME_POSITION }),
  ];

  expect(summarizeClusters(assets)).toEqual(['2019-05-12: 6']);
});

it('leaves out a party at a location with daytime photos on many days', () => {
  const daytimeAssets = [1, 3, 5, 7, 9].flatMap((month) =>
    createSeries(`2018-0${month}-01T12:00+02:00`, { count: 1 }),
  );

  expect(summarizeClusters([...daytimeAssets, ...createSeries('2019-05-12T20:30+02:00')])).toEqual(
    [],
  );
});

it('leaves out a location that recurs every week', () => {
  const dates = ['05-01', '05-08', '05-15', '05-22', '05-29', '06-05'];

  expect(
    summarizeClusters(dates.flatMap((date) => createSeries(`2019-${date}T20:30+02:00`))),
  ).toEqual([]);
});

it('keeps every evening at a venue that recurs monthly, newest first', () => {
  const dates = [1, 2, 3, 4, 5, 6, 7, 8].map((month) => `2019-0${month}-10`);

  const summaries = summarizeClusters(dates.flatMap((date) => createSeries(`${date}T20:30+01:00`)));

  expect(summaries).toEqual(dates.map((date) => `${date}: 6`).reverse());
});
