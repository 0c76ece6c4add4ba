import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { VenueSummary } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/utils/text';

interface VenueListRowProps {
  venue: VenueSummary;
  /** Replaces opening the venue, in a picker. */
  onPress?: () => void;
}

export function VenueListRow({ venue, onPress }: VenueListRowProps): ReactNode {
  const router = useRouter();

  return (
    <ListRow
      leading={<IconTile icon="pin" color="primary" />}
      title={venue.name}
      details={joinDetails([
        venue.city,
        venue.region !== venue.city && venue.region,
        venue.country,
      ])}
      onPress={onPress ?? (() => router.push(`/venues/${venue.id}`))}
    />
  );
}
