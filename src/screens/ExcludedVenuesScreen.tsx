import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  includeVenueMutation,
  listExcludedVenuesInfiniteOptions,
  type VenueSummary,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { ListIntro } from '@/features/library/components/ListIntro';
import { joinDetails } from '@/utils/text';

function ExcludedVenueRow({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const inclusion = useMutation(includeVenueMutation());

  return (
    <ListRow
      leading={<Artwork seed={venue.id} name={venue.name} size={48} />}
      title={venue.name}
      details={joinDetails([venue.city, venue.region !== venue.city && venue.region])}
      action={
        <Button
          variant="secondary"
          size="small"
          label={t('common.remove')}
          accessibilityLabel={t('library.excludedVenues.remove', { name: venue.name })}
          isLoading={inclusion.isPending}
          onPress={() => inclusion.mutate({ path: { venue_id: venue.id } })}
        />
      }
    />
  );
}

function ExcludedVenueList(): ReactNode {
  const { t } = useTranslation();
  const venuesQuery = usePagedQuery(listExcludedVenuesInfiniteOptions());
  const venues = getPageItems(venuesQuery.data);

  return (
    <PagedList
      query={venuesQuery}
      items={venues}
      getKey={(venue) => venue.id}
      renderItem={(venue) => <ExcludedVenueRow venue={venue} />}
      header={venues.length > 0 && <ListIntro text={t('library.excludedVenues.message')} />}
      emptyView={
        <EmptyView
          icon="pin"
          title={t('library.excludedVenues.emptyTitle')}
          message={t('library.excludedVenues.empty')}
        />
      }
    />
  );
}

export function ExcludedVenuesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('library.excludedVenues.title')} />
      <MemberOnly>
        <ExcludedVenueList />
      </MemberOnly>
    </>
  );
}
