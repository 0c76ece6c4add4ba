import { useRouter } from 'expo-router';

import { canReadLibrary, useLibraryPermission } from './libraryPermission';
import { buildManualEvent, enqueuePickedFiles } from './uploads/uploadQueue';
import { useImportAction } from './useImportAction';

/**
 * Returns a function that lets the member pick photos to upload, for the event `eventId` if given.
 * Android's system picker strips positions, so the app's own grid is used whenever it can be.
 */
export function useChoosePhotos(eventId?: string): () => void {
  const router = useRouter();
  const { ensurePermission } = useLibraryPermission();

  const { mutate } = useImportAction(async (context) => {
    if (canReadLibrary(await ensurePermission())) {
      router.push({ pathname: '/choose-photos', params: eventId ? { eventId } : {} });
    } else {
      const files = await context.services.imagePicker.pickFiles();
      await enqueuePickedFiles(context, files, buildManualEvent(eventId));
    }
  });
  return () => mutate();
}
