import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryPreview, HistoryPreviewEvent, HistorySkippedRow } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenList } from '@/components/ScreenList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { ColumnMapping } from './ColumnMapping';
import { PreviewEventRow, SkippedRow } from './PreviewRows';
import { MissingInputQuestion, PreviewSummary } from './PreviewSummary';
import type { ImportRequest } from './requests';
import type { HistoryImportFlow } from './useHistoryImport';

const SECTIONS = ['events', 'skippedRows', 'columns'] as const;

interface HistoryImportPreviewProps {
  flow: HistoryImportFlow;
  request: ImportRequest;
  preview: HistoryPreview;
}

export function HistoryImportPreview({
  flow,
  request,
  preview,
}: HistoryImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>('events');
  const { missingInput } = preview;
  const section = missingInput === null ? selectedSection : 'columns';
  const rows: (HistoryPreviewEvent | HistorySkippedRow)[] =
    section === 'columns' ? [] : preview[section];

  function changeMapping(options: Partial<ImportRequest>): void {
    setSelectedSection('columns');
    flow.loadPreview({ ...request, ...options });
  }

  return (
    <ScreenList
      items={rows}
      getKey={(row) => `${section}:${row.rowNumber}`}
      renderItem={(row) =>
        'reason' in row ? <SkippedRow row={row} /> : <PreviewEventRow event={row} />
      }
      header={
        <View style={styles.header}>
          <Card>
            <View style={styles.file}>
              <AppIcon name="document" size={18} color="secondaryText" />
              <AppText variant="detail" color="secondaryText" numberOfLines={1} style={styles.name}>
                {request.document.name}
              </AppText>
              <Button
                variant="plain"
                size="small"
                label={t('historyImport.preview.changeFile')}
                accessibilityLabel={t('historyImport.preview.changeFileLabel')}
                isDisabled={flow.isCommitting}
                onPress={flow.chooseFile}
              />
            </View>
            {missingInput === null ? (
              <PreviewSummary
                preview={preview}
                isBusy={flow.isReading || flow.isCommitting}
                onCommit={() => flow.commit(request)}
              />
            ) : (
              <MissingInputQuestion
                missingInput={missingInput}
                ambiguousDate={preview.ambiguousDate}
                isDisabled={flow.isReading}
                onSelectDateOrder={(dateOrder) => flow.loadPreview({ ...request, dateOrder })}
              />
            )}
            {flow.errorMessage !== null && (
              <InlineMessage tone="error" message={flow.errorMessage} />
            )}
          </Card>
          {missingInput === null && (
            <SegmentedControl
              segments={SECTIONS.map((value) => ({
                value,
                label: t(`historyImport.preview.sections.${value}`),
              }))}
              value={section}
              onChange={setSelectedSection}
            />
          )}
          {section === 'columns' && <ColumnMapping preview={preview} onChange={changeMapping} />}
        </View>
      }
      emptyView={
        section !== 'columns' && (
          <EmptyView
            isCompact
            icon={section === 'events' ? 'alert' : 'checkCircle'}
            title={t(
              `historyImport.preview.${section === 'events' ? 'noEvents' : 'noSkippedRows'}`,
            )}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.lg },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
});
