import { useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GalleryItem } from '@/api/generated';
import { getPageItems } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { PlaceholderBlock } from '@/components/Placeholder';
import { showToast } from '@/components/toast';
import { ImportStatus } from '@/features/library/components/ImportStatus';
import { OverLimitSection } from '@/features/library/components/OverLimitSection';
import { spacing, type IconName } from '@/theme';

import { showGalleryItemMenu } from '../itemActions';
import { ESTIMATED_GRID_ROW_HEIGHT, MediaGridPlaceholder, MediaGridRow } from '../MediaGrid';
import { useGalleryMedia, type GallerySource } from '../mediaLists';
import { useMediaActions, type MediaActions } from '../useMediaActions';
import { useSelection } from '../useSelection';
import { GalleryFilters, type ChipFilter } from './GalleryFilters';
import { buildGalleryRows, type GalleryRow, type GroupHeaderRow } from './galleryRows';
import { GroupHeader, type GroupAction } from './GroupHeader';
import { SELECTION_BAR_INSET, SelectionBar } from './SelectionBar';

const EMPTY_ICONS: Record<ChipFilter, IconName> = {
  all: 'photos',
  shared: 'globe',
  videos: 'video',
  unmatched: 'checkCircle',
};

interface GalleryListProps {
  /** Renders the screen's header for the current mode. */
  renderHeader: (mode: GalleryMode) => ReactNode;
}

export interface GalleryMode {
  isSelecting: boolean;
  hasItems: boolean;
  startSelecting: () => void;
  stopSelecting: () => void;
}

export function GalleryList({ renderHeader }: GalleryListProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState<ChipFilter>('all');
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useSelection();
  const source: GallerySource = { list: 'gallery', filter };
  const query = useGalleryMedia(source);
  const items = getPageItems(query.data);

  function startSelecting(selectedItems: readonly GalleryItem[] = []): void {
    setIsSelecting(true);
    selection.add(selectedItems);
  }

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.clear();
  }

  function changeFilter(nextFilter: ChipFilter): void {
    setFilter(nextFilter);
    stopSelecting();
  }

  const actions = useMediaActions({
    onSuccess: (message) => {
      stopSelecting();
      showToast(message);
    },
    onError: showToast,
  });
  const selectionActions: MediaActions = {
    ...actions,
    chooseEvent: (selectedItems) => {
      actions.chooseEvent(selectedItems);
      stopSelecting();
    },
  };

  function getGroupAction(group: GroupHeaderRow): GroupAction | undefined {
    if (isSelecting) {
      return { label: t('media.gallery.selectGroup'), onPress: () => selection.add(group.items) };
    }
    if (group.event !== null) {
      return undefined;
    }
    // Several Unmatched items can be from different shows, so the member reviews the selection.
    const chooseEvent = group.items.length === 1 ? actions.chooseEvent : startSelecting;
    return { label: t('media.chooseEvent'), onPress: () => chooseEvent(group.items) };
  }

  function showItemMenu(item: GalleryItem): void {
    showGalleryItemMenu(item, actions, [
      {
        label: t('media.actions.select'),
        icon: 'checkCircle',
        onPress: () => startSelecting([item]),
      },
    ]);
  }

  function renderRow(row: GalleryRow): ReactElement {
    if (row.type === 'header') {
      return <GroupHeader event={row.event} action={getGroupAction(row)} />;
    }
    return isSelecting ? (
      <MediaGridRow items={row.items} source={source} selection={selection} />
    ) : (
      <MediaGridRow items={row.items} source={source} onLongPress={showItemMenu} />
    );
  }

  const offersImport = filter === 'all' || filter === 'videos';
  return (
    <>
      {renderHeader({ isSelecting, hasItems: items.length > 0, startSelecting, stopSelecting })}
      <PagedList
        query={query}
        items={buildGalleryRows(items)}
        getKey={(row) => row.key}
        renderItem={renderRow}
        estimatedItemSize={ESTIMATED_GRID_ROW_HEIGHT}
        bottomInset={isSelecting ? SELECTION_BAR_INSET : 0}
        header={
          <>
            <ImportStatus />
            <GalleryFilters value={filter} onChange={changeFilter} />
            {offersImport && <OverLimitSection />}
          </>
        }
        placeholder={
          <>
            <PlaceholderBlock width="45%" height={17} style={styles.titlePlaceholder} />
            <MediaGridPlaceholder rowCount={4} />
          </>
        }
        emptyView={
          <EmptyView
            icon={EMPTY_ICONS[filter]}
            title={t(`media.gallery.empty.${filter}.title`)}
            message={t(`media.gallery.empty.${filter}.message`)}
            action={{
              label: t(`media.gallery.empty.${filter}.action`),
              onPress: () => (offersImport ? router.push('/import') : changeFilter('all')),
            }}
          />
        }
      />
      {isSelecting && (
        <SelectionBar
          items={items.filter((item) => selection.ids.has(item.id))}
          actions={selectionActions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titlePlaceholder: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
  },
});
