import exifr from 'exifr';

import type { PickedFile } from '@/services/imagePicker';

import type { FakeAsset } from './sampleAssets';

interface ExifValues {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  latitude?: number;
  longitude?: number;
}

const MEDIA_INPUT_ATTRIBUTES = { multiple: true, accept: 'image/*,video/*,.heic' };

export function chooseFiles(attributes = MEDIA_INPUT_ATTRIBUTES): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The ID is an object URL, which lasts until the page reloads. The server measures a video. */
export function describeFile(file: File): PickedFile {
  const kind = file.type.startsWith('video/') ? 'video' : 'photo';
  return { id: URL.createObjectURL(file), kind, durationS: null };
}

async function rasterizeDrawing(svgUri: string): Promise<Blob> {
  const image = new Image();
  image.src = svgUri;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Returns a file's bytes. A sample picture is a drawing, and becomes a JPEG here. */
export async function loadFile(fileUri: string): Promise<Blob> {
  if (fileUri.startsWith('data:image/svg+xml')) {
    return rasterizeDrawing(fileUri);
  }
  return (await fetch(fileUri)).blob();
}

function parseCaptureTime({ DateTimeOriginal, OffsetTimeOriginal = '' }: ExifValues): number {
  const localTime = DateTimeOriginal?.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  return Date.parse(`${localTime}${OffsetTimeOriginal}`);
}

/** Indexes a file as a phone's library would: by its EXIF values, else by its modification time. */
export async function convertFileToAsset(file: File): Promise<FakeAsset> {
  const { id, kind } = describeFile(file);
  // exifr rejects for a video and for any other format without EXIF.
  const [parseResult] = await Promise.allSettled([exifr.parse(file, { reviveValues: false })]);
  const exif = (parseResult.status === 'fulfilled' ? (parseResult.value ?? {}) : {}) as ExifValues;
  const { latitude: lat, longitude: lng } = exif;
  return {
    id,
    kind,
    fileUri: id,
    takenAt: parseCaptureTime(exif) || file.lastModified,
    position: lat === undefined || lng === undefined ? null : { lat, lng },
  };
}
