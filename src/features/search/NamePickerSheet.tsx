import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SearchSheet } from '@/components/pickers/SearchSheet';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary, type QueryBoundaryProps } from '@/components/QueryBoundary';
import type { IconName } from '@/theme';

export interface NamePickerProps<Item> {
  isOpen: boolean;
  title?: string;
  onSelect: (item: Item) => void;
  /** Adds a row that takes the typed name, for something that the archive lacks. */
  onSelectNewName?: (name: string) => void;
  /** Called whenever the sheet closes, before the choice is reported. */
  onClose: () => void;
}

interface NamePickerSheetProps<Item> extends NamePickerProps<Item> {
  icon: IconName;
  title: string;
  fieldLabel: string;
  Results: ComponentType<{ query: string; onSelect: (item: Item) => void }>;
}

/** The shared body of the artist picker and the venue picker. */
export function NamePickerSheet<Item>({
  icon,
  onSelect,
  onSelectNewName,
  Results,
  ...sheetProps
}: NamePickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation();

  function selectItem(item: Item): void {
    sheetProps.onClose();
    onSelect(item);
  }

  function selectNewName(name: string): void {
    sheetProps.onClose();
    onSelectNewName?.(name);
  }

  function renderResults(query: string): ReactNode {
    if (query === '') {
      return <EmptyView isCompact icon={icon} title={t('search.picker.hint')} />;
    }
    return (
      <>
        {onSelectNewName && (
          <ListRow
            leading={<IconTile icon="add" color="primary" />}
            title={t('search.picker.addName', { name: query })}
            details={t('search.picker.addNameDetails')}
            onPress={() => selectNewName(query)}
          />
        )}
        <Results query={query} onSelect={selectItem} />
      </>
    );
  }

  return <SearchSheet {...sheetProps}>{renderResults}</SearchSheet>;
}

interface NamePickerResultsProps<Item> {
  query: QueryBoundaryProps<{ items: Item[] }>['query'];
  renderItem: (item: Item) => ReactNode;
}

export function NamePickerResults<Item>({
  query,
  renderItem,
}: NamePickerResultsProps<Item>): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryBoundary query={query} placeholder={<RowPlaceholders rowCount={4} />}>
      {({ items }) =>
        items.length > 0 ? (
          items.map((item) => renderItem(item))
        ) : (
          <EmptyView isCompact icon="search" title={t('search.picker.empty')} />
        )
      }
    </QueryBoundary>
  );
}
