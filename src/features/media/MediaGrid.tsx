import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { spacing } from '@/theme';
import { splitIntoChunks } from '@/utils/collections';

import type { MediaSource } from './mediaLists';
import type { TileItem } from './mediaText';
import { MediaTile } from './MediaTile';
import { useOpenViewer } from './useOpenViewer';
import type { Selection } from './useSelection';

const COLUMN_INDEXES = [0, 1, 2];
const STRIP_TILE_SIZE = 88;
export const ESTIMATED_GRID_ROW_HEIGHT = 120;

export interface GridRow<Item> {
  key: string;
  items: Item[];
}

/** Splits `items` into the rows of a virtualised grid. */
export function buildGridRows<Item>(items: readonly Item[], keyPrefix = 'row'): GridRow<Item>[] {
  // Keys by index keep the rows mounted when a new item shifts every tile by one.
  return splitIntoChunks(items, COLUMN_INDEXES.length).map((rowItems, index) => ({
    key: `${keyPrefix}-${index}`,
    items: rowItems,
  }));
}

interface MediaGridProps<Item> {
  items: readonly Item[];
  /** The list that the viewer pages through. */
  source: MediaSource;
  /** With it, a press selects a tile instead of opening the viewer. */
  selection?: Selection;
  onLongPress?: (item: Item) => void;
}

export function MediaGridRow<Item extends TileItem>({
  items,
  source,
  selection,
  onLongPress,
}: MediaGridProps<Item>): ReactNode {
  const openViewer = useOpenViewer();

  return (
    <View style={styles.row}>
      {COLUMN_INDEXES.map((columnIndex) => {
        const item = items[columnIndex];
        return (
          <View key={item?.id ?? columnIndex} style={styles.cell}>
            {item && (
              <MediaTile
                item={item}
                isPrivate={source.list === 'gallery'}
                isSelected={selection?.ids.has(item.id)}
                onPress={(event) =>
                  selection ? selection.toggle(item.id) : openViewer(source, item, event)
                }
                onLongPress={onLongPress && (() => onLongPress(item))}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

export function MediaGridPlaceholder({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <PlaceholderGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {COLUMN_INDEXES.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <PlaceholderBlock style={styles.square} />
            </View>
          ))}
        </View>
      ))}
    </PlaceholderGroup>
  );
}

interface MediaStripProps<Item> extends Omit<MediaGridProps<Item>, 'selection'> {
  onEndReached?: () => void;
}

/** One horizontally scrolling row of tiles. */
export function MediaStrip<Item extends TileItem>({
  items,
  source,
  onLongPress,
  onEndReached,
}: MediaStripProps<Item>): ReactNode {
  const openViewer = useOpenViewer();

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={onEndReached}
      contentContainerStyle={styles.row}
      renderItem={({ item }) => (
        <MediaTile
          item={item}
          size={STRIP_TILE_SIZE}
          isPrivate={source.list === 'gallery'}
          onPress={(event) => openViewer(source, item, event)}
          onLongPress={onLongPress && (() => onLongPress(item))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  cell: { flex: 1 },
  square: { aspectRatio: 1 },
});
