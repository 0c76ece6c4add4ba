import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';

import type { DiscoverOrigin } from './useDiscoverOrigin';

interface OriginPickerSheetProps {
  isOpen: boolean;
  origin: DiscoverOrigin;
  onLocate: () => void;
  onClose: () => void;
}

export function OriginPickerSheet({
  isOpen,
  origin: { homeCity, selectCity },
  onLocate,
  onClose,
}: OriginPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CityPickerSheet
      isOpen={isOpen}
      onClose={onClose}
      onSelect={selectCity}
      shortcuts={
        <>
          <ListRow
            leading={<IconTile icon="navigate" color="primary" />}
            title={t('discover.origin.useMyLocation')}
            details={t('discover.origin.useMyLocationDetails')}
            onPress={() => {
              onClose();
              onLocate();
            }}
          />
          {homeCity && (
            <ListRow
              leading={<IconTile icon="heart" color="primary" />}
              title={homeCity.name}
              details={t('discover.origin.homeCity')}
              onPress={() => {
                onClose();
                selectCity(homeCity);
              }}
            />
          )}
        </>
      }
    />
  );
}
