import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listHistoryImportsInfiniteOptions, type HistoryImportSummary } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';

import { UndoImportButton } from './UndoImportButton';
import type { HistoryImportFlow } from './useHistoryImport';

const FORMATS = [
  { key: 'spreadsheet', icon: 'list' },
  { key: 'concertArchives', icon: 'ticket' },
  { key: 'ownExport', icon: 'catalogue' },
] as const;

export function HistoryImportStart({ flow }: { flow: HistoryImportFlow }): ReactNode {
  const { t } = useTranslation();
  const importsQuery = usePagedQuery(listHistoryImportsInfiniteOptions());

  function renderImport(item: HistoryImportSummary, index: number): ReactElement {
    return (
      <>
        {index === 0 && <SectionHeader title={t('historyImport.pastImports.title')} />}
        <ListRow
          overline={formatInstant(item.createdAt, 'dateTime')}
          title={item.fileName}
          details={t('historyImport.done.title', { count: item.addedEventCount })}
          action={
            <UndoImportButton
              importId={item.id}
              label={t('common.undo')}
              accessibilityLabel={t('historyImport.pastImports.undo', { fileName: item.fileName })}
            />
          }
        />
      </>
    );
  }

  return (
    <PagedList
      query={importsQuery}
      items={getPageItems(importsQuery.data)}
      getKey={(item) => item.id}
      renderItem={renderImport}
      placeholder={null}
      header={
        <View style={styles.header}>
          <Card>
            <AppText role="heading" variant="subtitle">
              {t('historyImport.intro.title')}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {t('historyImport.intro.message')}
            </AppText>
            {flow.errorMessage !== null && (
              <InlineMessage tone="error" message={flow.errorMessage} />
            )}
            <Button
              icon="document"
              label={t(
                flow.isReading ? 'historyImport.intro.reading' : 'historyImport.intro.choose',
              )}
              isLoading={flow.isReading}
              onPress={flow.chooseFile}
            />
          </Card>
          <RowGroup
            title={t('historyImport.intro.formats')}
            footnote={t('historyImport.intro.footnote')}
          >
            {FORMATS.map(({ key, icon }) => (
              <GroupRow
                key={key}
                icon={icon}
                label={t(`historyImport.intro.${key}`)}
                description={t(`historyImport.intro.${key}Description`)}
              />
            ))}
          </RowGroup>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl },
});
