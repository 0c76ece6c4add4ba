import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pauseScan, runScan, useScanStore } from '@/features/library/scan/scanSession';
import { useImportContext } from '@/features/library/useImportContext';

import { StatusCard } from './StatusCard';

/** The state of a scan that is running, paused or failed. */
export function ScanProgressCard(): ReactNode {
  const { t } = useTranslation();
  const context = useImportContext();
  const { status, matches, checkedCount, totalCount, errorMessage } = useScanStore();
  if (!context) {
    return null;
  }

  const resume = (): void => void runScan(context);
  const presentations = {
    scanning: {
      title:
        matches.length > 0
          ? t('library.scan.found', { count: matches.length })
          : t('library.scan.starting'),
      action: { label: t('library.scan.pause'), onPress: () => pauseScan(context) },
    },
    paused: {
      title: t('library.scan.paused'),
      action: { label: t('library.scan.resume'), onPress: resume },
    },
    failed: {
      title: t('library.scan.failed'),
      action: { label: t('common.retry'), onPress: resume },
    },
  };
  if (status !== 'scanning' && status !== 'paused' && status !== 'failed') {
    return null;
  }

  const progressText =
    totalCount > 0
      ? t('library.scan.progress', { checked: checkedCount, total: totalCount })
      : t('library.scan.listing');
  return (
    <StatusCard
      {...presentations[status]}
      progress={{
        fraction: checkedCount / Math.max(totalCount, 1),
        label: t('library.scan.progressLabel'),
      }}
      details={errorMessage ?? progressText}
    />
  );
}
