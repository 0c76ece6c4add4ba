import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useDataExport } from '@/features/account/useDataExport';
import { MemberPage } from '@/features/settings/MemberPage';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { startExport, cancelExport, isDownloading, downloadedByteCount, hasFailed } =
    useDataExport();
  const megabytes = Math.floor(downloadedByteCount / BYTES_PER_MEGABYTE);

  return (
    <MemberPage title={t('account.export.title')}>
      <RowGroup title={t('account.export.contents')} footnote={t('account.export.footnote')}>
        <GroupRow
          icon="catalogue"
          label={t('account.export.catalogue')}
          description={t('account.export.catalogueDescription')}
        />
        <GroupRow
          icon="photos"
          label={t('account.export.media')}
          description={t('account.export.mediaDescription')}
        />
        <GroupRow
          icon="person"
          label={t('account.export.account')}
          description={t('account.export.accountDescription')}
        />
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
