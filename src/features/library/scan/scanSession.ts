import { create } from 'zustand';

import { saveAssetStates } from '@/features/library/assetStates';
import type { ImportContext } from '@/features/library/importContext';
import { canReadLibrary } from '@/features/library/libraryPermission';
import { enqueueMatches } from '@/features/library/uploads/uploadQueue';
import { getImportErrorMessage } from '@/features/library/useImportAction';
import type { LibraryPermission } from '@/services/mediaLibrary';
import { getImportPreferences, updateImportPreferences } from '@/stores/importPreferencesStore';

import type { EventMatch } from './geofenceMatcher';
import { getScanIndex } from './scanIndex';
import { scanLibrary, type LibraryScan } from './scanLibrary';

export interface ScanState extends LibraryScan {
  status: 'idle' | 'scanning' | 'paused' | 'failed' | 'review' | 'finished';
  checkedCount: number;
  totalCount: number;
  errorMessage: string | null;
  /** The permission that the scan ran with. */
  permission: LibraryPermission | null;
  deselectedEventIds: string[];
  acceptedMatches: EventMatch[];
}

/** The manual scan. Its results stay in memory, because the scan index makes a rerun quick. */
export const useScanStore = create<ScanState>(() => ({
  status: 'idle',
  checkedCount: 0,
  totalCount: 0,
  errorMessage: null,
  permission: null,
  matches: [],
  deselectedEventIds: [],
  acceptedMatches: [],
  unlocatedGroups: [],
  clusters: [],
  hasPositions: true,
}));

let scanController: AbortController | undefined;

function storeUnfinishedScan(userId: string, isPaused: boolean): void {
  const { checkedCount, totalCount } = useScanStore.getState();
  updateImportPreferences(userId, { unfinishedScan: { isPaused, checkedCount, totalCount } });
}

/** Forgets the scan in memory. An unfinished one is restored when the account is active again. */
export function unloadScan(): void {
  scanController?.abort();
  useScanStore.setState(useScanStore.getInitialState());
}

export function discardScan({ userId }: ImportContext): void {
  unloadScan();
  updateImportPreferences(userId, { unfinishedScan: null });
}

export function pauseScan({ userId }: ImportContext): void {
  scanController?.abort();
  useScanStore.setState({ status: 'paused' });
  storeUnfinishedScan(userId, true);
}

/** Starts a scan, or continues one that was paused, failed or interrupted. */
export async function runScan(context: ImportContext): Promise<void> {
  scanController?.abort();
  scanController = new AbortController();
  const { signal } = scanController;
  const updateScan = (changes: Partial<ScanState>): void => {
    signal.throwIfAborted();
    useScanStore.setState(changes);
  };

  updateScan({ status: 'scanning', errorMessage: null, acceptedMatches: [] });
  storeUnfinishedScan(context.userId, false);
  try {
    const permission = await context.services.mediaLibrary.getPermission();
    if (!canReadLibrary(permission)) {
      discardScan(context);
      return;
    }
    updateScan({ permission });
    const scan = await scanLibrary(context, {
      signal,
      canReadPositions: permission.canReadPositions,
      onProgress: (checkedCount, totalCount) => updateScan({ checkedCount, totalCount }),
      onMatches: (matches) => updateScan({ matches }),
    });
    updateScan({ ...scan, status: scan.matches.length > 0 ? 'review' : 'finished' });
    if (scan.matches.length === 0) {
      updateImportPreferences(context.userId, { unfinishedScan: null });
    }
  } catch (error) {
    if (!signal.aborted) {
      updateScan({ status: 'failed', errorMessage: getImportErrorMessage(error) });
    }
  }
}

/** Scans again. An index without any position may be the system's doing, so it is not trusted. */
export async function repeatScan(context: ImportContext): Promise<void> {
  if (!useScanStore.getState().hasPositions) {
    await getScanIndex(context.services.recordStore).clear();
  }
  void runScan(context);
}

/** Scans again if `permission` shows more than the one that the current scan ran with. */
export function rescanAfterGrant(context: ImportContext, permission: LibraryPermission): void {
  const { status, permission: scanPermission } = useScanStore.getState();
  if (!scanPermission || status === 'paused') {
    return;
  }
  const hasMorePositions = permission.canReadPositions && !scanPermission.canReadPositions;
  const hasMoreAssets = permission.access === 'full' && scanPermission.access === 'limited';
  if (hasMorePositions || hasMoreAssets) {
    void runScan(context);
  }
}

/** After a restart, shows a paused scan as paused and runs an interrupted one again. */
export function restoreScan(context: ImportContext): void {
  const { unfinishedScan } = getImportPreferences(context.userId);
  if (unfinishedScan?.isPaused) {
    const { checkedCount, totalCount } = unfinishedScan;
    useScanStore.setState({ status: 'paused', checkedCount, totalCount });
  } else if (unfinishedScan) {
    void runScan(context);
  }
}

export function toggleMatch(eventId: string): void {
  useScanStore.setState(({ deselectedEventIds }) => ({
    deselectedEventIds: deselectedEventIds.includes(eventId)
      ? deselectedEventIds.filter((id) => id !== eventId)
      : [...deselectedEventIds, eventId],
  }));
}

export function removeVenueMatches(venueId: string): void {
  useScanStore.setState(({ matches }) => ({
    matches: matches.filter(({ event }) => event.venueId !== venueId),
  }));
}

/** Ends the review: queues the selected shows' assets and records the others as skipped. */
export async function confirmMatches(context: ImportContext): Promise<void> {
  const { matches, deselectedEventIds, unlocatedGroups } = useScanStore.getState();
  const accepted = matches.filter(({ event }) => !deselectedEventIds.includes(event.eventId));
  const declined = matches.filter((match) => !accepted.includes(match));
  const acceptedEventIds = new Set(accepted.map(({ event }) => event.eventId));

  await enqueueMatches(context, accepted);
  await saveAssetStates(
    context,
    declined.flatMap((match) => match.assets),
    'skipped',
  );
  updateImportPreferences(context.userId, { unfinishedScan: null });
  useScanStore.setState({
    status: 'finished',
    matches: [],
    deselectedEventIds: [],
    acceptedMatches: accepted,
    unlocatedGroups: unlocatedGroups.filter(
      ({ event, isAttended }) => isAttended || acceptedEventIds.has(event.eventId),
    ),
  });
}
