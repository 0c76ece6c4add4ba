import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';

import { KeyboardInset } from './KeyboardInset';
import { OfflineBanner } from './OfflineBanner';
import { useManualRefresh } from './useManualRefresh';
import { useScrollProps } from './useScrollProps';

export interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  estimatedItemSize?: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows when `items` is empty. */
  emptyView?: ReactNode;
  /** The content starts at the top of the screen, under an `overlay` header. */
  isUnderHeader?: boolean;
  /** `header` holds a sheet's title, so the offline banner follows it. */
  isInSheet?: boolean;
  /** Extra space after the last row, for a control that floats over the list. */
  bottomInset?: number;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** The virtualised root of a screen. Rows span the full width and pad themselves. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemSize = 80,
  header,
  footer,
  emptyView,
  isUnderHeader = false,
  isInSheet = false,
  bottomInset = 0,
  onRefresh,
  onEndReached,
  onScroll,
}: ScreenListProps<Item>): ReactNode {
  const { paddingBottom, ...scrollProps } = useScrollProps(isUnderHeader);
  const refresh = useManualRefresh(onRefresh);

  return (
    <KeyboardInset>
      <LegendList
        {...scrollProps}
        {...refresh}
        style={{ flex: 1 }}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        // LegendList re-renders a row only when its item or `extraData` changes.
        extraData={renderItem}
        estimatedItemSize={estimatedItemSize}
        recycleItems={false}
        maintainVisibleContentPosition={false}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScroll={onScroll}
        ListHeaderComponent={
          <View>
            {!isUnderHeader && !isInSheet && <OfflineBanner />}
            {header}
            {isInSheet && <OfflineBanner />}
            {items.length === 0 && emptyView}
          </View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: paddingBottom + bottomInset }}>{footer}</View>
        }
      />
    </KeyboardInset>
  );
}
