import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnRole, DateOrder, HistoryPreview } from '@/api/generated';
import { OptionPickerSheet } from '@/components/pickers/OptionPickerSheet';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { historyImport } from '@/i18n/en/historyImport';

import { assignColumnRole, listFilledColumns } from './columnRoles';

const COLUMN_ROLES = Object.keys(historyImport.columns.roles) as ColumnRole[];

interface ColumnMappingProps {
  preview: HistoryPreview;
  onChange: (options: { columnRoles?: ColumnRole[]; dateOrder?: DateOrder }) => void;
}

export function ColumnMapping({ preview, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { dateOrder } = preview;
  const roles = preview.columns.map((column) => column.role);
  const columns = listFilledColumns(preview.columns);
  const editedColumn = columns.find((column) => column.index === editedIndex);

  return (
    <>
      {dateOrder !== null && (
        <RowGroup>
          <GroupRow
            icon="calendar"
            label={t('historyImport.dateOrder.label')}
            value={t(`historyImport.dateOrder.${dateOrder}`)}
            accessory="swap"
            onPress={() =>
              onChange({ dateOrder: dateOrder === 'day_first' ? 'month_first' : 'day_first' })
            }
          />
        </RowGroup>
      )}
      <RowGroup footnote={t('historyImport.columns.footnote')}>
        {columns.map(({ index, name, example, role }) => (
          <GroupRow
            key={index}
            label={name}
            description={example}
            value={t(`historyImport.columns.roles.${role}`)}
            valueColor={role === 'ignored' ? 'secondaryText' : 'primary'}
            accessory="expand"
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <OptionPickerSheet
          isOpen
          title={editedColumn.name}
          options={COLUMN_ROLES.map((role) => ({
            value: role,
            label: t(`historyImport.columns.roles.${role}`),
          }))}
          value={editedColumn.role}
          onSelect={(role) =>
            onChange({ columnRoles: assignColumnRole(roles, editedColumn.index, role) })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
