import type { GalleryItem, MediaEvent } from '@/api/generated';
import { appendToGroup } from '@/utils/collections';

import { buildGridRows, type GridRow } from '../MediaGrid';

export interface GroupHeaderRow extends GridRow<GalleryItem> {
  type: 'header';
  event: MediaEvent | null;
}

export type GalleryRow = GroupHeaderRow | ({ type: 'tiles' } & GridRow<GalleryItem>);

/** Returns a header and the rows of tiles for each event, in the order of `items`. */
export function buildGalleryRows(items: readonly GalleryItem[]): GalleryRow[] {
  const groups = new Map<string, GalleryItem[]>();
  for (const item of items) {
    appendToGroup(groups, item.eventId ?? 'unmatched', item);
  }
  return [...groups].flatMap(([key, groupItems]): GalleryRow[] => [
    { type: 'header', key, event: groupItems[0]?.event ?? null, items: groupItems },
    ...buildGridRows(groupItems, key).map((row) => ({ ...row, type: 'tiles' as const })),
  ]);
}
