import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useDataExport } from '@/features/account/useDataExport';
import { MemberPage } from '@/features/settings/MemberPage';

const BYTES_PER_MEGABYTE = 1_000_000;

const CONTENTS = [
  { key: 'catalogue', icon: 'catalogue' },
  { key: 'media', icon: 'photos' },
  { key: 'account', icon: 'person' },
] as const;

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { startExport, cancelExport, isDownloading, downloadedByteCount, hasFailed } =
    useDataExport();
  const megabytes = Math.floor(downloadedByteCount / BYTES_PER_MEGABYTE);

  return (
    <MemberPage title={t('account.export.title')}>
      <RowGroup title={t('account.export.contents')} footnote={t('account.export.footnote')}>
        {CONTENTS.map(({ key, icon }) => (
          <GroupRow
            key={key}
            icon={icon}
            label={t(`account.export.${key}Title`)}
            description={t(`account.export.${key}Description`)}
          />
        ))}
      </RowGroup>
      {hasFailed && <InlineMessage tone="error" message={t('account.export.failed')} />}
      <Button
        icon="download"
        label={
          isDownloading ? t('account.export.progress', { megabytes }) : t('account.export.start')
        }
        isLoading={isDownloading}
        onPress={startExport}
      />
      {isDownloading && (
        <Button variant="plain" label={t('common.cancel')} onPress={cancelExport} />
      )}
    </MemberPage>
  );
}
