import type { ColumnRole, HistoryColumn } from '@/api/generated';
import { i18n } from '@/i18n';

const REPEATABLE_ROLES: ColumnRole[] = [
  'artists',
  'supporting_artists',
  'unseen_artists',
  'note',
  'ignored',
];

/** Returns the columns that have values, each with its index in the file and a name to show. */
export function listFilledColumns(columns: HistoryColumn[]): (HistoryColumn & { index: number })[] {
  return columns
    .map((column, index) => ({
      ...column,
      index,
      name: column.name || i18n.t('historyImport.columns.unnamed', { number: index + 1 }),
    }))
    .filter((column) => column.example !== '');
}

/** Gives column `index` the `role`, and takes a role that only one column can have from the other. */
export function assignColumnRole(
  roles: ColumnRole[],
  index: number,
  role: ColumnRole,
): ColumnRole[] {
  const isExclusive = !REPEATABLE_ROLES.includes(role);
  const nextRoles = roles.map((other) => (isExclusive && other === role ? 'ignored' : other));
  nextRoles[index] = role;
  return nextRoles;
}
