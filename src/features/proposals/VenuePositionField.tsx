import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNearestCityOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { PositionPicker } from '@/components/map/PositionPicker';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';
import { useLibraryPermission } from '@/features/library/libraryPermission';
import { locateDevice } from '@/features/location/locateDevice';
import { useServices } from '@/services';
import type { Position } from '@/utils/geo';

import { PhotoPositionSheet } from './PhotoPositionSheet';

type LocationFailure = 'denied' | 'approximate' | 'unavailable';

function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <InlineMessage tone="warning" message={t(`proposals.venue.locationFailures.${failure}`)}>
      {failure === 'unavailable' ? undefined : (
        <Button
          variant="plain"
          size="small"
          label={t('common.openSettings')}
          onPress={() => void system.openSettings()}
        />
      )}
    </InlineMessage>
  );
}

function PinHint({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const { data: city } = useScreenQuery({
    ...getNearestCityOptions({ query: position }),
    meta: { isTransient: true },
  });

  return city
    ? t('proposals.venue.tapToMoveNear', { city: city.name, country: city.countryName })
    : t('proposals.venue.tapToMove');
}

interface VenuePositionFieldProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function VenuePositionField({ position, onChange }: VenuePositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { ensurePermission } = useLibraryPermission();
  const [mapCenter, setMapCenter] = useState(position);
  const [openSheet, setOpenSheet] = useState<'photo' | 'city' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function placePin({ lat, lng }: Position): void {
    setMapCenter({ lat, lng });
    onChange({ lat, lng });
  }

  // The pin is cleared, because a city's centre is not the venue's position.
  function showCity({ lat, lng }: Position): void {
    setMapCenter({ lat, lng });
    onChange(null);
  }

  async function openPhotoSheet(): Promise<void> {
    await ensurePermission();
    setOpenSheet('photo');
  }

  const locating = useMutation({
    async mutationFn(): Promise<LocationFailure | null> {
      const permission = await location.requestPermission();
      if (permission !== 'precise') {
        return permission === 'approximate' ? 'approximate' : 'denied';
      }
      const devicePosition = await locateDevice(location);
      if (!devicePosition) {
        return 'unavailable';
      }
      placePin(devicePosition);
      return null;
    },
    meta: { isReadOnly: true },
  });

  return (
    <>
      {mapCenter && (
        <>
          <PositionPicker
            key={`${mapCenter.lat},${mapCenter.lng}`}
            initialCenter={mapCenter}
            position={position}
            onChange={onChange}
          />
          <AppText variant="footnote" color="secondaryText">
            {position ? <PinHint position={position} /> : t('proposals.venue.tapToPlace')}
          </AppText>
        </>
      )}
      <RowGroup>
        <GroupRow
          icon="navigate"
          label={t('proposals.venue.fromDevice')}
          accessory={null}
          isLoading={locating.isPending}
          onPress={() => locating.mutate()}
        />
        <GroupRow
          icon="photos"
          label={t('proposals.venue.fromPhoto')}
          onPress={() => void openPhotoSheet()}
        />
        <GroupRow
          icon="map"
          label={t(mapCenter ? 'proposals.venue.changeCity' : 'proposals.venue.fromMap')}
          onPress={() => setOpenSheet('city')}
        />
      </RowGroup>
      {locating.data && <LocationFailureNotice failure={locating.data} />}
      {openSheet === 'photo' && <PhotoPositionSheet onSelect={placePin} onClose={closeSheet} />}
      <CityPickerSheet
        isOpen={openSheet === 'city'}
        title={t('proposals.venue.mapCityTitle')}
        onSelect={showCity}
        onClose={closeSheet}
      />
    </>
  );
}
