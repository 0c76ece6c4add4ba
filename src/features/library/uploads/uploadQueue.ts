import { saveAssetStates } from '@/features/library/assetStates';
import type { ImportContext } from '@/features/library/importContext';
import type { EventMatch } from '@/features/library/scan/geofenceMatcher';
import { hasCaptureTime, readIndexEntries } from '@/features/library/scan/scanIndex';
import type { PickedFile } from '@/services/imagePicker';
import type { LibraryAsset } from '@/services/mediaLibrary';
import type { RecordCollection } from '@/services/recordStore';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';
import type { Position } from '@/utils/geo';

const FIRST_ATTEMPT = {
  status: 'pending',
  message: null,
  attemptCount: 0,
  nextAttemptAt: 0,
} satisfies Partial<Upload>;

export type PositionedAsset = LibraryAsset & { position: Position | null };

export interface AssetBatch {
  event: Upload['event'];
  assets: PositionedAsset[];
}

function getUploadCollection({ services, userId }: ImportContext): RecordCollection<Upload> {
  return services.recordStore.getCollection(`uploads:${userId}`);
}

/** Does nothing once another account's queue is loaded. */
function updateLoadedQueue(context: ImportContext, update: (uploads: Upload[]) => Upload[]): void {
  useUploadQueueStore.setState(({ userId, uploads }) =>
    userId === context.userId ? { uploads: update(uploads) } : {},
  );
}

function mergeUploads(uploads: Upload[], replacements: Upload[]): Upload[] {
  return [...new Map([...uploads, ...replacements].map((upload) => [upload.id, upload])).values()];
}

export async function loadUploadQueue(context: ImportContext): Promise<void> {
  useUploadQueueStore.setState({ userId: context.userId });
  const storedUploads = await getUploadCollection(context).list();
  updateLoadedQueue(context, (uploads) => mergeUploads(storedUploads, uploads));
}

export function unloadUploadQueue(): void {
  useUploadQueueStore.setState(useUploadQueueStore.getInitialState());
}

/** Adds or replaces uploads. Replacing one that is in flight restarts it. */
export function saveUploads(context: ImportContext, changedUploads: Upload[]): Promise<void> {
  const write = getUploadCollection(context).put(changedUploads);
  updateLoadedQueue(context, (uploads) => mergeUploads(uploads, changedUploads));
  return write;
}

/** Removes uploads and the app's copies of picked files. One that is in flight is aborted. */
export async function removeUploads(context: ImportContext, removed: Upload[]): Promise<void> {
  const removedIds = new Set(removed.map((upload) => upload.id));
  updateLoadedQueue(context, (uploads) => uploads.filter(({ id }) => !removedIds.has(id)));
  await getUploadCollection(context).remove([...removedIds]);
  for (const { id } of removed.filter(({ origin }) => origin === 'picker')) {
    context.services.imagePicker.deleteFile(id);
  }
}

/** Removes uploads that the member gave up on. A manual scan can offer their assets again. */
export async function cancelUploads(context: ImportContext, uploads: Upload[]): Promise<void> {
  await removeUploads(context, uploads);
  const assets = uploads
    .filter(({ origin }) => origin === 'library')
    .map(({ id }) => ({ id, modifiedAt: null }));
  await saveAssetStates(context, assets, 'skipped');
}

export async function deleteUploadQueue(context: ImportContext): Promise<void> {
  await removeUploads(context, await getUploadCollection(context).list());
}

/** Queues uploads again at once, on any network. */
export function retryUploads(context: ImportContext, uploads: Upload[]): Promise<void> {
  return saveUploads(
    context,
    uploads.map((upload) => ({ ...upload, ...FIRST_ATTEMPT, isDeferrable: false })),
  );
}

export async function enqueueAssets(
  context: ImportContext,
  source: Upload['source'],
  batches: AssetBatch[],
): Promise<void> {
  const uploads = batches.flatMap(({ event, assets }) =>
    assets.map(({ id, kind, takenAt, position, durationS }): Upload => ({
      ...FIRST_ATTEMPT,
      id,
      origin: 'library',
      source,
      kind,
      takenAt,
      position,
      durationS,
      event,
      isDeferrable: source === 'scan',
    })),
  );
  // In this order, a crash in between makes the next scan offer an asset again and not lose it.
  await saveUploads(context, uploads);
  await saveAssetStates(
    context,
    batches.flatMap((batch) => batch.assets),
    'imported',
  );
}

export function enqueuePickedFiles(
  context: ImportContext,
  files: PickedFile[],
  event: Upload['event'],
): Promise<void> {
  return saveUploads(
    context,
    files.map((file) => ({
      ...FIRST_ATTEMPT,
      ...file,
      origin: 'picker',
      source: 'pick',
      takenAt: null,
      position: null,
      event,
      isDeferrable: false,
    })),
  );
}

/** Queues a scan's matches. The server checks each one again and picks the event itself. */
export function enqueueMatches(context: ImportContext, matches: EventMatch[]): Promise<void> {
  const batches = matches.map(({ event, assets }) => ({
    event: { id: event.eventId, title: event.title, isManual: false },
    assets,
  }));
  return enqueueAssets(context, 'scan', batches);
}

/** Queues assets that the member picked. Each uploads, whether or not it matches a show. */
export async function enqueuePickedAssets(
  context: ImportContext,
  assets: LibraryAsset[],
  event: Upload['event'],
): Promise<void> {
  const entries = await readIndexEntries(context.services.mediaLibrary, assets);
  const positionsById = new Map(entries.map(({ id, position }) => [id, position]));
  const positionedAssets = assets.map((asset) => ({
    ...asset,
    takenAt: hasCaptureTime(asset) ? asset.takenAt : null,
    position: positionsById.get(asset.id) ?? null,
  }));
  await enqueueAssets(context, 'pick', [{ event, assets: positionedAssets }]);
}

export function buildManualEvent(eventId: string | undefined): Upload['event'] {
  return eventId === undefined ? null : { id: eventId, title: null, isManual: true };
}
