import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventOptions, type EventDetail } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { DetailBoundary } from '@/components/DetailBoundary';
import { DetailHero, useHeroScroll } from '@/components/DetailHero';
import { HeaderButton } from '@/components/HeaderButton';
import { IconLine } from '@/components/IconLine';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ShareLinkButton } from '@/components/ShareLinkButton';
import { AttendanceSection } from '@/features/attendance/AttendanceSection';
import { CheckInButton } from '@/features/checkins/CheckInButton';
import { getEventArtworkSeed } from '@/features/events/EventArtwork';
import { EventSummary } from '@/features/events/EventSummary';
import { LineUp } from '@/features/events/LineUp';
import { useSavedEvent } from '@/features/favorites/useSavedEvent';
import { EventMediaList } from '@/features/media/EventMediaList';
import { ModeratorEventActions } from '@/features/moderation/ModeratorEventActions';

interface EventContentProps {
  event: EventDetail;
  onRefresh: () => Promise<unknown>;
}

function EventContent({ event, onRefresh }: EventContentProps): ReactNode {
  const { t } = useTranslation();
  const { isHeroHidden, onScroll } = useHeroScroll();
  const [isSaved, toggleSaved] = useSavedEvent(event.id, event.viewer?.isSaved ?? false);
  const isPublic = event.shareUrl !== null;

  return (
    <>
      <ScreenHeader
        variant="overlay"
        title={isHeroHidden ? event.title : ''}
        actions={
          isPublic && (
            <>
              <ShareLinkButton title={event.title} url={event.shareUrl} />
              <HeaderButton
                icon={isSaved ? 'bookmark' : 'bookmarkOutline'}
                color={isSaved ? 'primary' : 'text'}
                label={t(isSaved ? 'favorites.unsave' : 'favorites.save')}
                onPress={toggleSaved}
              />
            </>
          )
        }
      />
      <EventMediaList
        event={event}
        onScroll={onScroll}
        onRefresh={onRefresh}
        header={
          <>
            <DetailHero image={event.cover} seed={getEventArtworkSeed(event)} name={event.title}>
              <EventSummary event={event} />
              <CheckInButton event={event} />
              <AttendanceSection event={event} />
              {event.checkinCount > 0 && (
                <IconLine
                  isMuted
                  icon="people"
                  text={t('events.checkinCount', { count: event.checkinCount })}
                />
              )}
              <ModeratorEventActions event={event} />
            </DetailHero>
            {isPublic && event.artistCount > 0 && <LineUp event={event} />}
          </>
        }
      />
    </>
  );
}

export function EventScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const eventQuery = useScreenQuery(getEventOptions({ path: { event_id: eventId } }));

  return (
    <DetailBoundary query={eventQuery}>
      {(event) => <EventContent event={event} onRefresh={eventQuery.refetch} />}
    </DetailBoundary>
  );
}
