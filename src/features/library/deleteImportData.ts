import { deleteImportPreferences } from '@/stores/importPreferencesStore';

import { getAssetStateCollection } from './assetStates';
import type { ImportContext } from './importContext';
import { getScanIndex } from './scan/scanIndex';
import { deleteUploadQueue } from './uploads/uploadQueue';

/** Removes what import keeps on this phone, when the account is deleted. */
export async function deleteImportData(context: ImportContext): Promise<void> {
  deleteImportPreferences(context.userId);
  await deleteUploadQueue(context);
  await getAssetStateCollection(context).clear();
  await getScanIndex(context.services.recordStore).clear();
}
