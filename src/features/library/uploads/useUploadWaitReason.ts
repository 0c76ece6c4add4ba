import { useIsOnline } from '@/api/connectivity';
import { useImportPreferences } from '@/stores/importPreferencesStore';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';

import { isWaitingForWifi } from './uploadWorker';

/** Returns a function that says what keeps a pending upload from being sent, if anything. */
export function useUploadWaitReason(): (upload: Upload) => 'offline' | 'wifi' | null {
  const isOnline = useIsOnline();
  const { isWifiOnly } = useImportPreferences();
  const isOnWifi = useUploadQueueStore((state) => state.isOnWifi);

  return (upload) => {
    if (!isOnline) {
      return 'offline';
    }
    return isWaitingForWifi(upload, isWifiOnly, isOnWifi) ? 'wifi' : null;
  };
}
