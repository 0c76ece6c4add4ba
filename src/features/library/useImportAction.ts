import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';

import type { ImportContext } from './importContext';
import { useImportContext } from './useImportContext';

/** An error that is not from a request comes from the phone's storage or library. */
export function getImportErrorMessage(error: unknown): string {
  return isAxiosError(error) ? getErrorMessage(error) : i18n.t('library.deviceError');
}

/** Runs `action` for the signed-in account. A failure shows a toast, unless `hasInlineError`. */
export function useImportAction<Argument = void>(
  action: (context: ImportContext, argument: Argument) => Promise<unknown>,
  { hasInlineError = false } = {},
): UseMutationResult<unknown, Error, Argument> {
  const context = useImportContext();
  return useMutation({
    mutationFn: async (argument) => context && action(context, argument),
    meta: { hasInlineError: true },
    onError(error) {
      if (!hasInlineError) {
        showToast(getImportErrorMessage(error));
      }
    },
  });
}
