import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { EventRow } from '@/features/events/EventRow';
import { useDiscoverStore } from '@/stores/discoverStore';

import { formatDistance, formatKilometers, RADIUS_OPTIONS_KM } from './distances';
import type { NearbyEvents } from './useNearbyEvents';

interface NearbyEventListProps {
  nearby: NearbyEvents;
  onChooseCity: () => void;
}

export function NearbyEventList({ nearby, onChooseCity }: NearbyEventListProps): ReactNode {
  return (
    <PagedList
      query={nearby.eventsQuery}
      items={nearby.events}
      getKey={(event) => event.id}
      renderItem={(event) => (
        <EventRow
          event={event}
          details={event.venue?.name}
          trailingText={formatDistance(event.distanceM)}
        />
      )}
      onRefresh={nearby.refresh}
      emptyView={<NoNearbyEvents nearby={nearby} onChooseCity={onChooseCity} />}
    />
  );
}

function NoNearbyEvents({ nearby, onChooseCity }: NearbyEventListProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openCreateEvent = useMemberAction(() => router.push('/create-event'));
  const radius = formatKilometers(nearby.radiusKm);
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm > nearby.radiusKm);
  const lookFurther = widerRadiusKm
    ? {
        label: t('discover.empty.widen', { radius: formatKilometers(widerRadiusKm) }),
        onPress: () => useDiscoverStore.setState({ radiusKm: widerRadiusKm }),
      }
    : { label: t('discover.empty.otherCity'), onPress: onChooseCity };

  if (nearby.isFavoritesOnly) {
    return (
      <EmptyView
        isCompact
        icon="heartOutline"
        title={t('discover.empty.favoritesTitle', { radius })}
        message={t('discover.empty.favoritesMessage')}
        action={{
          label: t('discover.empty.showAll'),
          onPress: () => useDiscoverStore.setState({ isFavoritesOnly: false }),
        }}
        secondaryAction={lookFurther}
      />
    );
  }
  return (
    <EmptyView
      isCompact
      icon="compass"
      title={t('discover.empty.title', { radius })}
      message={t('discover.empty.message')}
      action={lookFurther}
      secondaryAction={{ label: t('discover.empty.addEvent'), onPress: openCreateEvent }}
    />
  );
}
