import { create } from 'zustand';

import type { MediaKind } from '@/services/mediaLibrary';
import type { Position } from '@/utils/geo';

export interface Upload {
  /** A library asset's ID, or a picked file's. */
  id: string;
  origin: 'library' | 'picker';
  /** The server restores a deleted item for a pick, and never for a scan. */
  source: 'pick' | 'scan';
  kind: MediaKind;
  takenAt: number | null;
  position: Position | null;
  durationS: number | null;
  /** The show that the item is expected to join. Only a manual one is sent to the server. */
  event: { id: string; title: string | null; isManual: boolean } | null;
  /** True if the "Wi-Fi only" setting applies. */
  isDeferrable: boolean;
  status: 'pending' | 'failed' | 'overLimit';
  /** Why the upload failed or is over a limit, in the member's words. */
  message: string | null;
  attemptCount: number;
  nextAttemptAt: number;
}

interface UploadQueueState {
  /** The account whose queue is loaded. The durable copy is in the record store. */
  userId: string | null;
  uploads: Upload[];
  /** The uploads in flight, each with a fraction from 0 to 1. */
  progressById: Partial<Record<string, number>>;
  /** The uploads finished since the queue was last empty. */
  completedCount: number;
  isOnWifi: boolean;
}

export const useUploadQueueStore = create<UploadQueueState>(() => ({
  userId: null,
  uploads: [],
  progressById: {},
  completedCount: 0,
  isOnWifi: false,
}));

/** Counts the signed-in account's uploads that have not reached the server yet. */
export function getPendingUploadCount(): number {
  return useUploadQueueStore.getState().uploads.filter(({ status }) => status !== 'overLimit')
    .length;
}
