import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { ImportStart } from '@/features/library/components/ImportStart';
import { ScanResults } from '@/features/library/components/ScanResults';
import { ScanReview } from '@/features/library/components/ScanReview';
import { discardScan, useScanStore } from '@/features/library/scan/scanSession';
import { useImportContext } from '@/features/library/useImportContext';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useImportContext();
  const status = useScanStore((state) => state.status);

  const endButton = context && status !== 'idle' && (
    <HeaderButton
      label={t(status === 'finished' ? 'common.done' : 'common.cancel')}
      onPress={() => discardScan(context)}
    />
  );

  return (
    <>
      <ScreenHeader title={t('library.title')} actions={endButton} />
      <MemberOnly>
        {status === 'idle' && <ImportStart />}
        {status !== 'idle' && status !== 'finished' && <ScanReview />}
        {status === 'finished' && <ScanResults />}
      </MemberOnly>
    </>
  );
}
