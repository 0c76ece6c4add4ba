import { useEffect, useState } from 'react';

import { getPageItems } from '@/api/queries';

import { fetchNextMediaPage, type MediaQuery } from '../mediaLists';

const PREFETCH_DISTANCE = 5;

interface Cursor {
  id: string | undefined;
  /** Null until the first item has been found. */
  index: number | null;
}

function resolveIndex(items: readonly { id: string }[], cursor: Cursor): number | null {
  const index = items.findIndex((item) => cursor.id === undefined || item.id === cursor.id);
  if (index >= 0) {
    return index;
  }
  return cursor.index === null || items.length === 0
    ? null
    : Math.min(cursor.index, items.length - 1);
}

/**
 * Follows the current item while the list changes, and moves to its neighbour when it is removed.
 * The index is null while the item is not in the loaded pages. Further pages load as needed.
 */
export function useCurrentIndex(
  query: MediaQuery<{ id: string }>,
  initialId: string | undefined,
): { index: number | null; hasShownItem: boolean; setIndex: (index: number) => void } {
  const items = getPageItems(query.data);
  const [cursor, setCursor] = useState<Cursor>({ id: initialId, index: null });
  const index = resolveIndex(items, cursor);

  function setIndex(nextIndex: number): void {
    setCursor({ id: items[nextIndex]?.id, index: nextIndex });
  }

  if (index !== null && (index !== cursor.index || items[index]?.id !== cursor.id)) {
    setIndex(index);
  }

  const needsNextPage = index === null || index >= items.length - PREFETCH_DISTANCE;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextMediaPage(query);
    }
  }, [needsNextPage, query]);

  return { index, hasShownItem: cursor.index !== null, setIndex };
}
