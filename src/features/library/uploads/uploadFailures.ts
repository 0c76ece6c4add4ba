import { HttpStatusCode } from 'axios';

import { getErrorCode, getErrorMessage, getErrorStatus, isTransportError } from '@/api/errors';
import { i18n } from '@/i18n';
import type { Upload } from '@/stores/uploadQueueStore';

import { UnreadableFileError } from './sendUpload';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_SERVER_ERROR_ATTEMPT_COUNT = 8;

const OVER_LIMIT_CODES = new Set<unknown>(['media_too_large', 'too_many_pixels', 'video_too_long']);
const RETRYABLE_CLIENT_STATUSES = new Set<number>([
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
]);

/** Doubles with each attempt. The jitter keeps a venue's phones from retrying together. */
function calculateRetryDelayMs(attemptCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function shouldRetry(error: unknown, attemptCount: number): boolean {
  const status = getErrorStatus(error) ?? 0;
  if (isTransportError(error) || RETRYABLE_CLIENT_STATUSES.has(status)) {
    return true;
  }
  return status >= 500 && attemptCount < MAX_SERVER_ERROR_ATTEMPT_COUNT;
}

/** Returns `upload` after an attempt that threw `error`: waiting for a retry, or stopped. */
export function applyUploadFailure(upload: Upload, error: unknown): Upload {
  if (error instanceof UnreadableFileError) {
    return { ...upload, status: 'failed', message: i18n.t('library.uploads.unreadableFile') };
  }
  const message = getErrorMessage(error);
  const attemptCount = upload.attemptCount + 1;
  if (shouldRetry(error, attemptCount)) {
    const nextAttemptAt = Date.now() + calculateRetryDelayMs(attemptCount);
    return { ...upload, message, attemptCount, nextAttemptAt };
  }
  const status = OVER_LIMIT_CODES.has(getErrorCode(error)) ? 'overLimit' : 'failed';
  return { ...upload, status, message };
}
