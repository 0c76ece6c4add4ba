import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useThemeColors } from '@/theme';

import { Button } from './Button';
import { RowPlaceholders } from './Placeholder';
import { QueryBoundary } from './QueryBoundary';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface PagedListProps<Item> extends Omit<ScreenListProps<Item>, 'onEndReached'> {
  /** The result of `usePagedQuery`. `items` is derived from its data. */
  query: UseInfiniteQueryResult<unknown, unknown>;
  placeholder?: ReactNode;
}

/** A `ScreenList` with endless scroll, pull to refresh, and loading, error and empty states. */
export function PagedList<Item>({
  query,
  placeholder = <RowPlaceholders />,
  emptyView,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator color={colors.secondaryText} style={styles.footer} />;
    }
    if (query.isFetchNextPageError) {
      return <Button variant="plain" label={t('common.retry')} onPress={loadNextPage} />;
    }
    return footer;
  }

  return (
    <ScreenList
      onRefresh={query.refetch}
      {...listProps}
      onEndReached={loadNextPage}
      footer={renderFooter()}
      emptyView={
        <QueryBoundary query={query} placeholder={placeholder}>
          {() => emptyView}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
