import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VenueDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconLine } from '@/components/IconLine';
import { showToast } from '@/components/toast';
import { useServices } from '@/services';
import { joinDetails } from '@/utils/text';

import { buildMapUrl } from './buildMapUrl';

export function VenueHeading({ venue }: { venue: VenueDetail }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { name, city, region, countryName, lat, lng } = venue;

  function openMap(url: string): void {
    system.openUrl(url).catch(() => showToast(t('venues.mapsUnavailable')));
  }

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {joinDetails([city, !region?.includes(city) && region, countryName])}
        </AppText>
      </View>
      {lat !== null && lng !== null && (
        <IconLine
          icon="map"
          text={t('venues.openInMaps')}
          onPress={() => openMap(buildMapUrl(name, lat, lng))}
        />
      )}
    </>
  );
}
