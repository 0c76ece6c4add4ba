import { router } from 'expo-router';
import debounce from 'lodash.debounce';

import { showToast } from '@/components/toast';
import type { ImportContext } from '@/features/library/importContext';
import { recordMatchedEvent } from '@/features/library/matchedEvents';
import { i18n } from '@/i18n';
import { useUploadQueueStore, type Upload } from '@/stores/uploadQueueStore';
import { playSuccessHaptic } from '@/utils/haptics';

import type { UploadOutcome } from './sendUpload';
import type { UploadListener } from './uploadWorker';

const REFRESH_INTERVAL_MS = 3000;

function describeOutcomes(outcomes: UploadOutcome[]): string | undefined {
  const items = outcomes.flatMap((outcome) => (outcome.type === 'stored' ? [outcome.item] : []));
  const titlesByEventId = new Map(
    items.flatMap(({ event }) => (event ? [[event.id, event.title]] : [])),
  );
  const [firstTitle] = titlesByEventId.values();
  const count = items.length;

  if (count === 0) {
    const hasDuplicate = outcomes.some(({ type }) => type === 'duplicate');
    return hasDuplicate ? i18n.t('library.results.duplicate') : undefined;
  }
  if (firstTitle === undefined) {
    return i18n.t('library.results.unmatched', { count });
  }
  if (titlesByEventId.size === 1 && items.every(({ event }) => event)) {
    return i18n.t('library.results.oneShow', { count, title: firstTitle });
  }
  return i18n.t('library.results.gallery', { count });
}

/** Refreshes the screens while uploads finish, and sums up each run of uploads in one toast. */
export function createUploadReporter({ queryClient, userId }: ImportContext): UploadListener {
  const refreshQueries = debounce(() => void queryClient.invalidateQueries(), REFRESH_INTERVAL_MS, {
    maxWait: REFRESH_INTERVAL_MS,
  });
  let outcomes: UploadOutcome[] = [];
  let failures: Upload[] = [];

  function showSummary(): void {
    const [firstFailure] = failures;
    const summary = describeOutcomes(outcomes);
    if (summary === undefined && firstFailure?.message) {
      showToast(firstFailure.message);
    } else if (summary !== undefined) {
      playSuccessHaptic();
      const failureCount = i18n.t('library.results.failures', { count: failures.length });
      showToast(firstFailure ? `${summary} ${failureCount}` : summary, {
        label: i18n.t('library.results.view'),
        onPress: () => router.navigate('/gallery'),
      });
    }
  }

  return {
    onOutcome(upload, outcome) {
      // A scan's duplicates are routine, and nobody is waiting to hear about them.
      if (outcome.type === 'stored' || upload.source === 'pick') {
        outcomes.push(outcome);
      }
      useUploadQueueStore.setState(({ completedCount }) => ({
        completedCount: completedCount + 1,
      }));
      if (outcome.type === 'stored') {
        const { event, assignment } = outcome.item;
        if (event && assignment === 'automatic') {
          recordMatchedEvent(userId, event);
        }
        refreshQueries();
      }
    },

    onFailure: (upload) => failures.push(upload),

    onIdle() {
      refreshQueries.flush();
      showSummary();
      outcomes = [];
      failures = [];
      if (!useUploadQueueStore.getState().uploads.some(({ status }) => status === 'pending')) {
        useUploadQueueStore.setState({ completedCount: 0 });
      }
    },
  };
}
