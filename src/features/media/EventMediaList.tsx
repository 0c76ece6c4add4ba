import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { getPageItems } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/components/toast';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { ImportStatus } from '@/features/library/components/ImportStatus';
import { useChoosePhotos } from '@/features/library/useChoosePhotos';
import { useLiveEvent } from '@/features/realtime/useLiveEvent';
import { formatNumber, joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { showGalleryItemMenu, showPublicItemMenu } from './itemActions';
import {
  buildGridRows,
  ESTIMATED_GRID_ROW_HEIGHT,
  MediaGridPlaceholder,
  MediaGridRow,
  MediaStrip,
} from './MediaGrid';
import {
  fetchNextMediaPage,
  useGalleryMedia,
  usePublicMedia,
  type GallerySource,
  type PublicSource,
} from './mediaLists';
import { useMediaActions } from './useMediaActions';

interface EventMediaListProps {
  event: EventDetail;
  header: ReactNode;
  onScroll: ScrollViewProps['onScroll'];
  /** Refetches the event itself. */
  onRefresh: () => Promise<unknown>;
}

const TOAST_LISTENERS = { onSuccess: showToast, onError: showToast };

/** The fans' shared items, under a strip of the member's own private ones. */
function PublicEventMedia({ event, header, onScroll, onRefresh }: EventMediaListProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const publicSource: PublicSource = { list: 'event', id: event.id };
  const ownSource: GallerySource = { list: 'gallery', filter: 'private', eventId: event.id };
  const publicQuery = usePublicMedia(publicSource);
  const ownQuery = useGalleryMedia(ownSource);
  const actions = useMediaActions(TOAST_LISTENERS);
  const openShareSheet = useMemberAction(() =>
    router.push({ pathname: '/share-media', params: { eventId: event.id } }),
  );
  useLiveEvent(event.id, () => void publicQuery.refetch());

  const publicItems = getPageItems(publicQuery.data);
  const ownItems = getPageItems(ownQuery.data);
  const isPublished = event.status === 'published';
  const hasStarted = now >= Date.parse(event.startsAt);

  return (
    <PagedList
      isUnderHeader
      query={publicQuery}
      items={buildGridRows(publicItems)}
      getKey={(row) => row.key}
      estimatedItemSize={ESTIMATED_GRID_ROW_HEIGHT}
      renderItem={(row) => (
        <MediaGridRow
          items={row.items}
          source={publicSource}
          onLongPress={(item) => showPublicItemMenu(item, actions)}
        />
      )}
      onScroll={onScroll}
      onRefresh={() =>
        Promise.all([onRefresh(), publicQuery.refetch(), ownQuery.isEnabled && ownQuery.refetch()])
      }
      placeholder={<MediaGridPlaceholder rowCount={2} />}
      header={
        <>
          {header}
          {ownItems.length > 0 && (
            <>
              <SectionHeader title={t('media.event.ownPrivate')} />
              <MediaStrip
                items={ownItems}
                source={ownSource}
                onLongPress={(item) => showGalleryItemMenu(item, actions)}
                onEndReached={() => fetchNextMediaPage(ownQuery)}
              />
            </>
          )}
          {(isPublished || publicItems.length > 0) && (
            <SectionHeader
              title={joinDetails([
                t('media.event.fanPhotos'),
                event.mediaCount > 0 && formatNumber(event.mediaCount),
              ])}
              action={
                isPublished
                  ? { label: t('media.event.shareMedia'), onPress: openShareSheet }
                  : undefined
              }
            />
          )}
        </>
      }
      emptyView={
        isPublished && (
          <EmptyView
            isCompact
            icon="photos"
            title={t('media.event.emptyTitle')}
            message={t(hasStarted ? 'media.event.emptyMessage' : 'media.event.upcomingMessage')}
          />
        )
      }
    />
  );
}

/** An event without a public page holds only the member's own items. */
function PrivateEventMedia({ event, header, onScroll, onRefresh }: EventMediaListProps): ReactNode {
  const { t } = useTranslation();
  const source: GallerySource = { list: 'gallery', eventId: event.id };
  const query = useGalleryMedia(source);
  const actions = useMediaActions(TOAST_LISTENERS);
  const choosePhotos = useChoosePhotos(event.id);

  return (
    <PagedList
      isUnderHeader
      query={query}
      items={buildGridRows(getPageItems(query.data))}
      getKey={(row) => row.key}
      estimatedItemSize={ESTIMATED_GRID_ROW_HEIGHT}
      renderItem={(row) => (
        <MediaGridRow
          items={row.items}
          source={source}
          onLongPress={(item) => showGalleryItemMenu(item, actions)}
        />
      )}
      onScroll={onScroll}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      placeholder={<MediaGridPlaceholder rowCount={1} />}
      header={
        <>
          {header}
          <SectionHeader
            title={t('media.event.ownPhotos')}
            action={{ label: t('media.event.addPhotos'), onPress: choosePhotos }}
          />
          <ImportStatus />
        </>
      }
      emptyView={
        <EmptyView
          isCompact
          icon="lock"
          title={t('media.event.emptyOwnTitle')}
          message={t('media.event.emptyOwnMessage')}
        />
      }
    />
  );
}

/** The scrolling root of Event detail: `header`, then a virtualised grid. */
export function EventMediaList(props: EventMediaListProps): ReactNode {
  const hasPublicPage = props.event.shareUrl !== null;
  return hasPublicPage ? <PublicEventMedia {...props} /> : <PrivateEventMedia {...props} />;
}
