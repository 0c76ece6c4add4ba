import { focusManager, onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';

import { isTransportError } from '@/api/errors';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useImportPreferences } from '@/stores/importPreferencesStore';

import { archiveNewAssets } from './autoArchive';
import type { ImportContext } from './importContext';
import { canReadLibrary, useLibraryPermission } from './libraryPermission';
import { rescanAfterGrant, restoreScan, unloadScan } from './scan/scanSession';
import { createUploadReporter } from './uploads/uploadReporter';
import { UploadWorker } from './uploads/uploadWorker';
import { getImportErrorMessage } from './useImportAction';
import { useImportContext } from './useImportContext';

// A burst or an iCloud sync reports many library changes in a row.
const LIBRARY_CHANGE_DELAY_MS = 1000;

/** Runs auto-archive now, on foreground, on reconnect and on library changes, one run at a time. */
function startAutoArchive(context: ImportContext): () => void {
  const controller = new AbortController();
  let lastRun = Promise.resolve();

  function reportError(error: unknown): void {
    // An offline run has marked nothing as seen, so the run after the reconnect covers it.
    if (!controller.signal.aborted && !isTransportError(error)) {
      showToast(i18n.t('library.autoArchive.failed', { reason: getImportErrorMessage(error) }));
    }
  }

  function queueRun(): void {
    lastRun = lastRun.then(() => archiveNewAssets(context, controller.signal)).catch(reportError);
  }

  const queueDelayedRun = debounce(queueRun, LIBRARY_CHANGE_DELAY_MS);
  const unsubscribers = [
    focusManager.subscribe((isFocused) => isFocused && queueRun()),
    onlineManager.subscribe((isOnline) => isOnline && queueRun()),
    context.services.mediaLibrary.subscribe(queueDelayedRun),
  ];
  queueRun();

  return () => {
    controller.abort();
    queueDelayedRun.cancel();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Runs the signed-in account's upload queue, unfinished scan and auto-archive. Mount it once. */
export function LibraryTasks(): null {
  const context = useImportContext();
  const { permission } = useLibraryPermission();
  const { autoArchive } = useImportPreferences();
  // On iOS, observing the library without permission would show the system's prompt.
  const canAutoArchive = autoArchive !== null && canReadLibrary(permission);

  useEffect(() => {
    if (!context) {
      return undefined;
    }
    const worker = new UploadWorker(context, createUploadReporter(context));
    worker.start();
    restoreScan(context);
    return () => {
      worker.stop();
      unloadScan();
    };
  }, [context]);

  useEffect(() => {
    if (context && permission) {
      rescanAfterGrant(context, permission);
    }
  }, [context, permission]);

  useEffect(
    () => (context && canAutoArchive ? startAutoArchive(context) : undefined),
    [context, canAutoArchive],
  );

  return null;
}
