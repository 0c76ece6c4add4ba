import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LibraryAsset } from '@/services/mediaLibrary';
import type { Position } from '@/utils/geo';

import { DEFAULT_POSITION } from '../services/fakeLocation';
import type { SampleScene } from './samplePictures';

export interface FakeAsset extends Partial<LibraryAsset> {
  id: string;
  takenAt: number | null;
  position: Position | null;
  /** Without it, the file is a picture of `scene`. */
  fileUri?: string;
  scene?: SampleScene;
}

interface SampleEvening {
  name: string;
  startsAt: string;
  position: Position | null;
  photoCount: number;
  hue: number;
}

const PHOTO_INTERVAL_MS = 4 * millisecondsInMinute;
const HOME = { lat: 52.5451, lng: 13.4189 };
const LIDO = { lat: 52.4992, lng: 13.445 };
const COLUMBIAHALLE = { lat: 52.4844, lng: 13.3925 };
const TEMPODROM = { lat: 52.5016, lng: 13.3811 };
const HUXLEYS = { lat: 52.4863, lng: 13.4213 };
const WALDBUEHNE = { lat: 52.5158, lng: 13.2292 };

// The first four are shows of the demo seed. The seed has no show on the last evening.
const EVENINGS: SampleEvening[] = [
  { name: 'lido', startsAt: '2025-11-08T20:30+01:00', position: LIDO, photoCount: 7, hue: 205 },
  {
    name: 'columbiahalle',
    startsAt: '2024-07-13T21:00+02:00',
    position: COLUMBIAHALLE,
    photoCount: 5,
    hue: 315,
  },
  {
    name: 'tempodrom',
    startsAt: '2023-03-24T20:45+01:00',
    position: TEMPODROM,
    photoCount: 4,
    hue: 25,
  },
  {
    name: 'huxleys',
    startsAt: '2019-09-20T21:15+02:00',
    position: HUXLEYS,
    photoCount: 3,
    hue: 165,
  },
  {
    name: 'columbiahalle-no-gps',
    startsAt: '2024-07-13T22:00+02:00',
    position: null,
    photoCount: 3,
    hue: 315,
  },
  {
    name: 'waldbuehne',
    startsAt: '2019-05-12T20:10+02:00',
    position: WALDBUEHNE,
    photoCount: 34,
    hue: 255,
  },
];

const VIDEOS: FakeAsset[] = [
  {
    id: 'lido-clip',
    durationS: 6,
    fileUri: '/sample-clip-6s.mp4',
    takenAt: Date.parse('2025-11-08T21:30+01:00'),
  },
  {
    id: 'lido-encore',
    durationS: 90,
    fileUri: '/sample-clip-90s.mp4',
    takenAt: Date.parse('2025-11-08T22:40+01:00'),
  },
].map((video) => ({ ...video, kind: 'video', position: LIDO, scene: { type: 'stage', hue: 205 } }));

function buildEveningPhotos({
  name,
  startsAt,
  position,
  photoCount,
  hue,
}: SampleEvening): FakeAsset[] {
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `${name}-${index + 1}`,
    takenAt: Date.parse(startsAt) + index * PHOTO_INTERVAL_MS,
    position,
    scene: { type: 'stage', hue },
  }));
}

/** One daytime photo every five days since 2018, which matches no show. */
function buildEverydayPhotos(): FakeAsset[] {
  const firstTakenAt = Date.parse('2018-01-06T11:00Z');
  return Array.from({ length: 560 }, (_, index) => ({
    id: `everyday-${index + 1}`,
    takenAt: firstTakenAt + index * 5 * millisecondsInDay,
    position: HOME,
    scene: { type: 'landscape' },
  }));
}

/** The preview's library. Its newest photos are one at the live show, one without GPS, one at home. */
export function buildSampleAssets(now: number): FakeAsset[] {
  const takenAt = now - (now % (10 * millisecondsInMinute));
  return [
    { id: 'live-show', takenAt, position: DEFAULT_POSITION, scene: { type: 'stage', hue: 345 } },
    {
      id: 'no-gps',
      takenAt: takenAt - 2 * millisecondsInDay,
      position: null,
      scene: { type: 'stage', hue: 45 },
    },
    {
      id: 'at-home',
      takenAt: takenAt - 3 * millisecondsInDay,
      position: HOME,
      scene: { type: 'landscape' },
    },
    ...EVENINGS.flatMap(buildEveningPhotos),
    ...VIDEOS,
    ...buildEverydayPhotos(),
  ];
}
