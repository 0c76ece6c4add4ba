import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewerEventCard } from '@/api/generated';
import { getPageItems } from '@/api/queries';
import { useHeroScroll } from '@/components/DetailHero';
import { PagedList } from '@/components/PagedList';
import { RowPlaceholders } from '@/components/Placeholder';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { ShareLinkButton } from '@/components/ShareLinkButton';
import { useMemberAction } from '@/features/auth/useMemberAction';

import { ExpandableEventSection, type EventListQuery } from './ExpandableEventSection';
import { SectionNote } from './SectionNote';
import { useRefreshScreen } from './useRefreshScreen';

interface EventListPageProps {
  subject: { name: string; shareUrl: string | null };
  upcomingQuery: EventListQuery;
  pastQuery: EventListQuery;
  renderEvent: (event: ViewerEventCard) => ReactElement;
  /** A `DetailHero` and any sections that precede the events. */
  header: ReactNode;
  /** Sections between the upcoming and the past events. */
  children?: ReactNode;
}

/** The page of an artist or a venue: a hero, its upcoming events, then its past events. */
export function EventListPage({
  subject,
  upcomingQuery,
  pastQuery,
  renderEvent,
  header,
  children,
}: EventListPageProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { isHeroHidden, onScroll } = useHeroScroll();
  const refreshScreen = useRefreshScreen();
  const openCreateEvent = useMemberAction(() => router.push('/create-event'));

  return (
    <>
      <ScreenHeader
        variant="overlay"
        title={isHeroHidden ? subject.name : ''}
        actions={<ShareLinkButton title={subject.name} url={subject.shareUrl} />}
      />
      <PagedList
        isUnderHeader
        query={pastQuery}
        items={getPageItems(pastQuery.data)}
        getKey={(event) => event.id}
        renderItem={renderEvent}
        onScroll={onScroll}
        onRefresh={refreshScreen}
        header={
          <>
            {header}
            <ExpandableEventSection
              title={t('saved.lists.upcoming')}
              query={upcomingQuery}
              renderEvent={renderEvent}
              emptyText={t('saved.lists.noUpcoming')}
              emptyAction={{ label: t('saved.lists.addEvent'), onPress: openCreateEvent }}
            />
            {children}
            <SectionHeader title={t('saved.lists.past')} />
          </>
        }
        placeholder={<RowPlaceholders rowCount={3} />}
        emptyView={<SectionNote text={t('saved.lists.noPast')} />}
      />
    </>
  );
}
