import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow } from '@/components/FilterChip';
import { OptionPickerSheet } from '@/components/pickers/OptionPickerSheet';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { useDiscoverStore } from '@/stores/discoverStore';

import { formatKilometers, RADIUS_OPTIONS_KM } from './distances';
import type { NearbyEvents } from './useNearbyEvents';

export function NearbyFilters({ nearby }: { nearby: NearbyEvents }): ReactNode {
  const { t } = useTranslation();
  const [isRadiusPickerOpen, setIsRadiusPickerOpen] = useState(false);
  const setFavoritesOnly = useMemberAction((isFavoritesOnly: boolean) =>
    useDiscoverStore.setState({ isFavoritesOnly }),
  );
  const radius = formatKilometers(nearby.radiusKm);
  const venueLabel = t('discover.selectedVenues', {
    count: nearby.selectedVenues.length,
    name: nearby.selectedVenues[0]?.name ?? '',
  });

  return (
    <>
      <FilterChipRow>
        {nearby.selectedVenues.length > 0 && (
          <FilterChip
            label={venueLabel}
            accessibilityLabel={t('discover.clearVenues', { name: venueLabel })}
            trailingIcon="close"
            isSelected
            onPress={() => nearby.selectVenues([])}
          />
        )}
        <FilterChip
          label={radius}
          accessibilityLabel={t('discover.radiusLabel', { radius })}
          trailingIcon="chevronDown"
          onPress={() => setIsRadiusPickerOpen(true)}
        />
        <FilterChip
          label={t('discover.favoritesOnly')}
          icon={nearby.isFavoritesOnly ? 'heart' : 'heartOutline'}
          isSelected={nearby.isFavoritesOnly}
          onPress={() => setFavoritesOnly(!nearby.isFavoritesOnly)}
        />
      </FilterChipRow>
      <OptionPickerSheet<number>
        isOpen={isRadiusPickerOpen}
        title={t('discover.radiusTitle')}
        options={RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatKilometers(value) }))}
        value={nearby.radiusKm}
        onSelect={(radiusKm) => useDiscoverStore.setState({ radiusKm })}
        onClose={() => setIsRadiusPickerOpen(false)}
      />
    </>
  );
}
