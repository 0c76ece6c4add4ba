import { isAxiosError, isCancel } from 'axios';

import { i18n } from '@/i18n';

import type { ErrorResponse } from './generated';

/** True when the request got no response: no network, a timeout or an unreachable server. */
export function isTransportError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

// A proxy or a captive portal can answer with a body that is not an ErrorResponse.
function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<Partial<ErrorResponse> | undefined>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): ErrorResponse['code'] | undefined {
  return getErrorBody(error)?.code;
}

/** Returns the text to show for `error`. The server words its own refusals for members. */
export function getErrorMessage(error: unknown): string {
  if (isTransportError(error)) {
    return i18n.t('common.errors.offline');
  }
  return getErrorBody(error)?.message ?? i18n.t('common.errors.unexpected');
}
