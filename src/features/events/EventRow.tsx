import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventCard, EventViewerState } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { EventArtwork } from './EventArtwork';
import { formatEventDate, formatEventTitle, formatVenue, isEventLive } from './eventText';
import { PhotoCount } from './PhotoCount';
import { useEventMenu } from './useEventMenu';

type RowEvent = EventCard & { viewer?: EventViewerState | null };

interface Accessory {
  element: ReactNode;
  label: string;
}

interface EventRowProps {
  event: RowEvent;
  /** Replaces the event's title, as on an artist's page, where the venue is the title. */
  title?: string;
  /** Replaces the venue and city. */
  details?: string;
  /** Replaces the badge or photo count, such as with a distance. */
  trailingText?: string;
  /** A control beside the row. */
  action?: ReactNode;
  /** Replaces opening the event, in a picker. */
  onPress?: () => void;
}

function createBadge(label: string, color?: 'error' | 'success'): Accessory {
  return { label, element: <StatusBadge label={label} color={color} /> };
}

/** Returns the most important of the event's status, the member's relation to it and its photos. */
function getAccessory({ status, viewer, mediaCount }: RowEvent): Accessory | null {
  if (status !== 'published' && status !== 'merged') {
    return createBadge(
      i18n.t(`events.status.${status}`),
      status === 'cancelled' ? 'error' : undefined,
    );
  }
  if (viewer?.checkinMethod || viewer?.hasSelfReportedAttendance) {
    return createBadge(i18n.t('events.attended'), 'success');
  }
  if (viewer?.isMissed) {
    return createBadge(i18n.t('events.missed'));
  }
  if (viewer?.isSaved) {
    return {
      label: i18n.t('favorites.saved'),
      element: <AppIcon name="bookmark" size={17} color="secondaryText" />,
    };
  }
  if (mediaCount > 0) {
    return {
      label: i18n.t('events.photoCount', { count: mediaCount }),
      element: <PhotoCount count={mediaCount} />,
    };
  }
  return null;
}

function createTextAccessory(text: string): Accessory {
  return {
    label: text,
    element: (
      <AppText variant="footnote" color="secondaryText">
        {text}
      </AppText>
    ),
  };
}

export function EventRow({
  event,
  title,
  details,
  trailingText,
  action,
  onPress,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const showMenu = useEventMenu(event);
  const isLive = isEventLive(event, now);
  const accessory =
    trailingText === undefined ? getAccessory(event) : createTextAccessory(trailingText);

  return (
    <ListRow
      leading={<EventArtwork event={event} size={60} />}
      overline={joinDetails([
        isLive ? t('events.liveNow') : formatEventDate(event, now),
        event.type === 'festival' && t('events.festival'),
      ])}
      overlineColor={isLive ? 'live' : 'primary'}
      title={title ?? formatEventTitle(event)}
      details={details ?? formatVenue(event.venue)}
      trailing={accessory?.element}
      trailingLabel={accessory?.label}
      action={action}
      onPress={onPress ?? (() => router.push(`/events/${event.id}`))}
      onLongPress={!onPress && event.status === 'published' ? showMenu : undefined}
    />
  );
}
