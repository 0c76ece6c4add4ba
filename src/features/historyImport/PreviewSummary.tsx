import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateOrder, HistoryPreview, ImportOutcome, MissingInput } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { i18n } from '@/i18n';
import type { IconName } from '@/theme';

import { listFilledColumns } from './columnRoles';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
const OUTCOME_ICONS: [ImportOutcome, IconName][] = [
  ['matched', 'link'],
  ['private', 'lock'],
  ['existing', 'catalogue'],
];

interface MissingInputQuestionProps {
  missingInput: MissingInput;
  ambiguousDate: string | null;
  isDisabled: boolean;
  onSelectDateOrder: (dateOrder: DateOrder) => void;
}

export function MissingInputQuestion({
  missingInput,
  ambiguousDate,
  isDisabled,
  onSelectDateOrder,
}: MissingInputQuestionProps): ReactNode {
  const { t } = useTranslation();
  const needsDateOrder = missingInput === 'date_order';

  return (
    <>
      <AppText role="heading" variant="subtitle">
        {t(`historyImport.missingInput.${missingInput}`, { date: ambiguousDate ?? '' })}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {t(`historyImport.missingInput.${needsDateOrder ? 'dateOrderMessage' : 'columnMessage'}`)}
      </AppText>
      {needsDateOrder &&
        DATE_ORDERS.map((dateOrder) => (
          <Button
            key={dateOrder}
            variant="secondary"
            size="small"
            label={t(`historyImport.dateOrder.${dateOrder}Example`)}
            isDisabled={isDisabled}
            onPress={() => onSelectDateOrder(dateOrder)}
          />
        ))}
    </>
  );
}

function formatCommitLabel({ addedEventCount, addedNoteCount }: HistoryPreview): string | null {
  if (addedEventCount > 0) {
    return i18n.t('historyImport.preview.addShows', { count: addedEventCount });
  }
  return addedNoteCount > 0
    ? i18n.t('historyImport.preview.addNotes', { count: addedNoteCount })
    : null;
}

interface PreviewSummaryProps {
  preview: HistoryPreview;
  isBusy: boolean;
  onCommit: () => void;
}

export function PreviewSummary({ preview, isBusy, onCommit }: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const commitLabel = formatCommitLabel(preview);
  const skippedCount = preview.skippedRows.length;
  const ignoredNames = listFilledColumns(preview.columns)
    .filter((column) => column.role === 'ignored')
    .map((column) => column.name);

  function renderOutcome([outcome, icon]: [ImportOutcome, IconName]): ReactNode {
    const count = preview.events.filter((event) => event.outcome === outcome).length;
    const text = t(`historyImport.preview.${outcome}`, { count });
    return count > 0 && <IconLine key={outcome} icon={icon} text={text} />;
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {t('historyImport.preview.found', { count: preview.eventCount })}
      </AppText>
      {OUTCOME_ICONS.map(renderOutcome)}
      {skippedCount > 0 && (
        <IconLine icon="alert" text={t('historyImport.preview.skipped', { count: skippedCount })} />
      )}
      {ignoredNames.length > 0 && (
        <IconLine
          icon="eyeOff"
          text={t('historyImport.preview.ignoredColumns', {
            count: ignoredNames.length,
            names: ignoredNames.join(', '),
          })}
        />
      )}
      <Button
        label={commitLabel ?? t('historyImport.preview.nothingNew')}
        isDisabled={commitLabel === null}
        isLoading={isBusy}
        onPress={onCommit}
      />
    </>
  );
}
