import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { HistoryImportResult, HistoryPreview } from '@/api/generated';
import { useServices } from '@/services';
import { playSuccessHaptic } from '@/utils/haptics';

import { requestCommit, requestPreview, type ImportRequest } from './requests';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportStep =
  | { name: 'start' }
  | { name: 'preview'; request: ImportRequest; preview: HistoryPreview }
  | { name: 'done'; result: HistoryImportResult };

export interface HistoryImportFlow {
  step: ImportStep;
  errorMessage: string | null;
  isReading: boolean;
  isCommitting: boolean;
  chooseFile: () => void;
  loadPreview: (request: ImportRequest) => void;
  commit: (request: ImportRequest) => void;
  restart: () => void;
}

/** A failed request leaves `step` as it was, so the preview always matches what would be sent. */
export function useHistoryImport(): HistoryImportFlow {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const errorHandlers = {
    onMutate: () => setErrorMessage(null),
    onError: (error: unknown) => setErrorMessage(getErrorMessage(error)),
  };
  const previewMutation = useMutation({
    ...errorHandlers,
    mutationFn: requestPreview,
    meta: { hasInlineError: true, isReadOnly: true },
  });
  const commitMutation = useMutation({
    ...errorHandlers,
    mutationFn: requestCommit,
    meta: { hasInlineError: true },
    onSuccess: (result) => {
      playSuccessHaptic();
      setStep({ name: 'done', result });
    },
  });

  function loadPreview(request: ImportRequest): void {
    if (!commitMutation.isPending) {
      // A callback given to `mutate` runs only for the latest call, so a late response is ignored.
      previewMutation.mutate(request, {
        onSuccess: (preview) => setStep({ name: 'preview', request, preview }),
      });
    }
  }

  function chooseFile(): void {
    documentPicker.pickDocument().then(
      (document) => {
        if (document && document.sizeBytes > MAX_FILE_BYTES) {
          setErrorMessage(t('historyImport.tooLarge'));
        } else if (document) {
          loadPreview({ document });
        }
      },
      () => setErrorMessage(t('historyImport.pickFailed')),
    );
  }

  return {
    step,
    errorMessage,
    isReading: previewMutation.isPending,
    isCommitting: commitMutation.isPending,
    chooseFile,
    loadPreview,
    commit: commitMutation.mutate,
    restart: () => setStep({ name: 'start' }),
  };
}
