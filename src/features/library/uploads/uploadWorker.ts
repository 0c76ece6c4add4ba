import { onlineManager } from '@tanstack/react-query';

import { getMediaLimits, type MediaLimits } from '@/api/generated';
import type { ImportContext } from '@/features/library/importContext';
import type { NetworkStatus } from '@/services/network';
import { getImportPreferences, useImportPreferencesStore } from '@/stores/importPreferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';

import { sendUpload, type UploadOutcome } from './sendUpload';
import { applyUploadFailure } from './uploadFailures';
import { loadUploadQueue, removeUploads, saveUploads, unloadUploadQueue } from './uploadQueue';

const MAX_CONCURRENT_UPLOAD_COUNT = 2;

export interface UploadListener {
  onOutcome(upload: Upload, outcome: UploadOutcome): void;
  onFailure(upload: Upload): void;
  /** Called when nothing is in flight any more. */
  onIdle(): void;
}

export function isWaitingForWifi(upload: Upload, isWifiOnly: boolean, isOnWifi: boolean): boolean {
  return upload.isDeferrable && isWifiOnly && !isOnWifi;
}

function setProgress(uploadId: string, fraction: number | undefined): void {
  const progressById = { ...useUploadQueueStore.getState().progressById, [uploadId]: fraction };
  if (fraction === undefined) {
    delete progressById[uploadId];
  }
  useUploadQueueStore.setState({ progressById });
}

/** Sends one account's queue. It reacts to the queue, the network and the Wi-Fi setting. */
export class UploadWorker {
  private readonly controllersByUpload = new Map<Upload, AbortController>();
  private unsubscribers: (() => void)[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private limits: MediaLimits | undefined;

  constructor(
    private readonly context: ImportContext,
    private readonly listener: UploadListener,
  ) {}

  start(): void {
    const { network } = this.context.services;
    const schedule = (): void => this.scheduleUploads();
    const recordNetworkStatus = ({ isWifi }: NetworkStatus): void =>
      useUploadQueueStore.setState({ isOnWifi: isWifi });

    this.unsubscribers = [
      useUploadQueueStore.subscribe((state, previousState) => {
        if (state.uploads !== previousState.uploads || state.isOnWifi !== previousState.isOnWifi) {
          schedule();
        }
      }),
      useImportPreferencesStore.subscribe(schedule),
      useSessionStore.subscribe(schedule),
      onlineManager.subscribe(schedule),
      network.subscribe(recordNetworkStatus),
    ];
    void network.getStatus().then(recordNetworkStatus);
    void loadUploadQueue(this.context);
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.unsubscribers = [];
    clearTimeout(this.retryTimer);
    this.controllersByUpload.forEach((controller) => controller.abort());
    unloadUploadQueue();
  }

  /** Picks come first, so that they do not wait behind a scan's thousands of files. */
  private listSendableUploads(): Upload[] {
    const { userId } = this.context;
    if (useSessionStore.getState().session?.userId !== userId) {
      return [];
    }
    const { uploads, isOnWifi } = useUploadQueueStore.getState();
    const { isWifiOnly } = getImportPreferences(userId);
    return uploads
      .filter(({ status }) => status === 'pending')
      .filter((upload) => !isWaitingForWifi(upload, isWifiOnly, isOnWifi))
      .sort((first, second) => Number(first.isDeferrable) - Number(second.isDeferrable));
  }

  private scheduleUploads(): void {
    clearTimeout(this.retryTimer);
    const uploads = this.listSendableUploads();
    for (const [upload, controller] of this.controllersByUpload) {
      if (!uploads.includes(upload)) {
        controller.abort();
      }
    }
    if (!onlineManager.isOnline()) {
      return;
    }

    const now = Date.now();
    let nextRetryAt = Infinity;
    for (const upload of uploads.filter((candidate) => !this.controllersByUpload.has(candidate))) {
      if (upload.nextAttemptAt > now) {
        nextRetryAt = Math.min(nextRetryAt, upload.nextAttemptAt);
      } else if (this.controllersByUpload.size < MAX_CONCURRENT_UPLOAD_COUNT) {
        void this.runUpload(upload);
      }
    }
    if (nextRetryAt !== Infinity) {
      this.retryTimer = setTimeout(() => this.scheduleUploads(), nextRetryAt - now);
    }
  }

  private async runUpload(upload: Upload): Promise<void> {
    const controller = new AbortController();
    this.controllersByUpload.set(upload, controller);
    setProgress(upload.id, 0);
    try {
      await this.attemptUpload(upload, controller.signal);
    } finally {
      this.controllersByUpload.delete(upload);
      this.continueAfter(upload);
    }
  }

  private continueAfter(upload: Upload): void {
    const isStopped = this.unsubscribers.length === 0;
    if (isStopped) {
      return;
    }
    setProgress(upload.id, undefined);
    this.scheduleUploads();
    if (this.controllersByUpload.size === 0) {
      this.listener.onIdle();
    }
  }

  private async attemptUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    let outcome: UploadOutcome;
    try {
      this.limits ??= (await getMediaLimits({ signal })).data;
      outcome = await sendUpload(this.context.services, upload, {
        limits: this.limits,
        signal,
        onProgress: (fraction) => setProgress(upload.id, fraction),
      });
      // Reading a file cannot be aborted, and takes minutes for an original in iCloud.
      signal.throwIfAborted();
    } catch (error) {
      // An aborted upload was removed, replaced or put on hold, and its record is already right.
      if (!signal.aborted) {
        await this.recordFailure(applyUploadFailure(upload, error));
      }
      return;
    }

    if (outcome.type === 'overLimit') {
      await this.recordFailure({ ...upload, status: 'overLimit', message: outcome.message });
    } else {
      this.listener.onOutcome(upload, outcome);
      await removeUploads(this.context, [upload]);
    }
  }

  private recordFailure(upload: Upload): Promise<void> {
    if (upload.status !== 'pending') {
      this.listener.onFailure(upload);
    }
    return saveUploads(this.context, [upload]);
  }
}
