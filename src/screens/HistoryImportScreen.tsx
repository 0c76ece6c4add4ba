import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { HistoryImportDone } from '@/features/historyImport/HistoryImportDone';
import { HistoryImportPreview } from '@/features/historyImport/HistoryImportPreview';
import { HistoryImportStart } from '@/features/historyImport/HistoryImportStart';
import { useHistoryImport } from '@/features/historyImport/useHistoryImport';

function HistoryImportSteps(): ReactNode {
  const flow = useHistoryImport();
  const { step } = flow;

  switch (step.name) {
    case 'start':
      return <HistoryImportStart flow={flow} />;
    case 'preview':
      return <HistoryImportPreview flow={flow} request={step.request} preview={step.preview} />;
    case 'done':
      return <HistoryImportDone result={step.result} onUndone={flow.restart} />;
  }
}

export function HistoryImportScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('historyImport.title')} />
      <MemberOnly>
        <HistoryImportSteps />
      </MemberOnly>
    </>
  );
}
