import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { excludeVenue } from '@/api/generated';
import { showActionMenu } from '@/components/actionMenu';
import { AppIcon } from '@/components/AppIcon';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toast';
import { formatAssetCount } from '@/features/library/assetText';
import type { EventMatch } from '@/features/library/scan/geofenceMatcher';
import { removeVenueMatches, toggleMatch, useScanStore } from '@/features/library/scan/scanSession';
import { useImportAction } from '@/features/library/useImportAction';
import { formatInstant } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/text';

import { AssetGroupCard } from './AssetGroupCard';

/** A show that the scan found. Pressing it leaves it out of the import or puts it back. */
export function MatchCard({ match: { event, assets } }: { match: EventMatch }): ReactNode {
  const { t } = useTranslation();
  const isSelected = useScanStore((state) => !state.deselectedEventIds.includes(event.eventId));
  const isUnderReview = useScanStore((state) => state.status === 'review');
  const exclusion = useImportAction(async () => {
    await excludeVenue({ path: { venue_id: event.venueId } });
    removeVenueMatches(event.venueId);
    showToast(t('library.matches.excluded'));
  });

  function showOptions(): void {
    showActionMenu({
      title: event.venueName,
      actions: [
        {
          icon: 'block',
          label: t('library.matches.exclude'),
          description: t('library.matches.excludeDescription'),
          onPress: () => exclusion.mutate(),
        },
      ],
    });
  }

  return (
    <AssetGroupCard
      role="checkbox"
      aria-checked={isSelected}
      overline={joinDetails([
        formatInstant(event.startsAt, 'date', event.timeZone),
        formatAssetCount(assets),
      ])}
      title={event.title}
      details={joinDetails([event.venueName, event.city])}
      assets={assets}
      isDimmed={!isSelected}
      leading={
        <AppIcon
          name={isSelected ? 'checkCircle' : 'circle'}
          size={26}
          color={isSelected ? 'primary' : 'secondaryText'}
        />
      }
      action={
        isUnderReview && (
          <IconButton
            icon="more"
            color="secondaryText"
            hasBackground={false}
            label={t('library.matches.options', { title: event.title })}
            onPress={showOptions}
          />
        )
      }
      onPress={() => {
        playSelectionHaptic();
        toggleMatch(event.eventId);
      }}
    />
  );
}
