import {
  checkMediaChecksums,
  getMediaItem,
  updateMediaItem,
  type GalleryItem,
  type MediaLimits,
} from '@/api/generated';
import type { ImportContext } from '@/features/library/importContext';
import type { Upload } from '@/stores/uploadQueueStore';

import { postMediaFile } from './postMediaFile';

export type UploadOutcome =
  | { type: 'stored'; item: GalleryItem }
  | { type: 'duplicate' | 'deleted' }
  | { type: 'overLimit'; message: string };

interface SendOptions {
  limits: MediaLimits;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export class UnreadableFileError extends Error {}

interface LocalFile {
  fileUri: string;
  sizeBytes: number;
  sha256: string;
}

async function inspectLocalFile(
  { imagePicker, mediaLibrary, uploader }: ImportContext['services'],
  { id, origin }: Upload,
): Promise<LocalFile> {
  try {
    const fileUri =
      origin === 'picker' ? imagePicker.getFileUri(id) : await mediaLibrary.getFileUri(id);
    return { fileUri, ...(await uploader.inspectFile(fileUri)) };
  } catch (cause) {
    throw new UnreadableFileError(`The file of upload id=${id} cannot be read`, { cause });
  }
}

function buildFormFields({ source, takenAt, position, event }: Upload): Record<string, string> {
  return {
    source,
    ...(takenAt !== null && { takenAt: new Date(takenAt).toISOString() }),
    ...(position && { lat: String(position.lat), lng: String(position.lng) }),
    ...(event?.isManual && { eventId: event.id }),
  };
}

/** Makes one attempt. The file is sent only if it is within the limits and new to the server. */
export async function sendUpload(
  services: ImportContext['services'],
  upload: Upload,
  { limits, signal, onProgress }: SendOptions,
): Promise<UploadOutcome> {
  if (Math.round(upload.durationS ?? 0) > limits.maxVideoDurationS) {
    return { type: 'overLimit', message: limits.videoDurationMessage };
  }
  const { fileUri, sizeBytes, sha256 } = await inspectLocalFile(services, upload);
  if (upload.kind === 'photo' && sizeBytes > limits.maxPhotoBytes) {
    return { type: 'overLimit', message: limits.photoSizeMessage };
  }
  if (sizeBytes > limits.maxVideoBytes) {
    return { type: 'overLimit', message: limits.videoSizeMessage };
  }

  const { data: checksums } = await checkMediaChecksums({ body: { checksums: [sha256] }, signal });
  const [knownFile] = checksums.items;
  if (knownFile?.status === 'deleted' && upload.source === 'scan') {
    return { type: 'deleted' };
  }
  if (!knownFile?.mediaId) {
    const fields = buildFormFields(upload);
    const item = await postMediaFile(services.uploader, { fileUri, fields, signal, onProgress });
    return { type: 'stored', item };
  }
  if (upload.event?.isManual && knownFile.eventId === null) {
    const { data: item } = await updateMediaItem({
      path: { media_id: knownFile.mediaId },
      body: { eventId: upload.event.id },
      signal,
    });
    return { type: 'stored', item };
  }
  if (upload.attemptCount > 0) {
    // An earlier attempt may have stored the file and lost the response.
    const { data: item } = await getMediaItem({ path: { media_id: knownFile.mediaId }, signal });
    return { type: 'stored', item };
  }
  return { type: 'duplicate' };
}
