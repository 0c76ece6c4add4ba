import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useServices } from '@/services';

const SOURCES = [
  { key: 'musicBrainz', url: 'https://musicbrainz.org/doc/About/Data_License' },
  { key: 'geoNames', url: 'https://www.geonames.org' },
  { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { key: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
  { key: 'spaceGrotesk', url: 'https://github.com/floriankarsten/space-grotesk' },
] as const;

export function DataCreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('settings.credits.title')} />
      <RowGroup footnote={t('settings.credits.footnote')}>
        {SOURCES.map(({ key, url }) => (
          <GroupRow
            key={key}
            label={t(`settings.credits.${key}.name`)}
            description={t(`settings.credits.${key}.description`)}
            accessory="link"
            onPress={() => void system.openUrl(url)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
