import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SchematicMap } from '@/components/map/SchematicMap';
import { RowPlaceholders } from '@/components/Placeholder';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DiscoverMap } from '@/features/discover/DiscoverMap';
import { ListPanel } from '@/features/discover/ListPanel';
import { LocationPrompt } from '@/features/discover/LocationPrompt';
import { NearbyEventList } from '@/features/discover/NearbyEventList';
import { NearbyFilters } from '@/features/discover/NearbyFilters';
import { OriginControls } from '@/features/discover/OriginControls';
import { OriginPickerSheet } from '@/features/discover/OriginPickerSheet';
import { useDiscoverOrigin } from '@/features/discover/useDiscoverOrigin';
import { useLocateAction } from '@/features/discover/useLocateAction';
import { useNearbyEvents } from '@/features/discover/useNearbyEvents';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

const MAP_HEIGHT_FRACTION = 0.44;
const EMPTY_MAP_HEIGHT_FRACTION = 0.28;
/** The map continues under the panel's rounded corners. */
const PANEL_OVERLAP = 24;
const EMPTY_CAMERA = { center: { lat: 0, lng: 0 }, zoom: 0 };

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const origin = useDiscoverOrigin();
  const { locate, isLocating, requestCount } = useLocateAction(origin);
  const nearby = useNearbyEvents(origin.position);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const blockingProblem = origin.position ? null : origin.locationProblem;

  const controlsTop = insets.top + spacing.sm;
  const controlsBottom = controlsTop + MIN_TARGET_SIZE;
  const panelTop = height * (blockingProblem ? EMPTY_MAP_HEIGHT_FRACTION : MAP_HEIGHT_FRACTION);

  function openCityPicker(): void {
    setIsCityPickerOpen(true);
  }

  function getTitle(): string {
    const { eventCount: count } = nearby;
    const { cityName: city } = origin;
    if (city === null) {
      return count ? t('discover.count', { count }) : t('discover.title');
    }
    return count ? t('discover.countInCity', { count, city }) : t('discover.titleInCity', { city });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('common.tabs.discover')} variant="hidden" />
      <View style={{ height: panelTop + PANEL_OVERLAP }}>
        {origin.position ? (
          <DiscoverMap
            origin={origin.position}
            radiusKm={nearby.radiusKm}
            resetCount={requestCount}
            venues={nearby.venues}
            selectedVenues={nearby.selectedVenues}
            onSelectVenues={nearby.selectVenues}
            topInset={controlsBottom}
            visibleHeight={panelTop - controlsBottom}
            bottomInset={PANEL_OVERLAP}
          />
        ) : (
          <SchematicMap camera={EMPTY_CAMERA} markers={[]} onCameraChange={() => {}} />
        )}
      </View>
      <OriginControls
        name={
          origin.cityName ??
          t(blockingProblem ? 'discover.origin.noOrigin' : 'discover.origin.nearMe')
        }
        isLocating={isLocating}
        top={controlsTop}
        onChooseCity={openCityPicker}
        onLocate={locate}
      />
      <ListPanel
        title={getTitle()}
        collapsedTop={panelTop}
        expandedTop={controlsBottom + spacing.sm}
      >
        {blockingProblem ? (
          <LocationPrompt
            problem={blockingProblem}
            onChooseCity={openCityPicker}
            onRetry={locate}
          />
        ) : (
          <>
            <NearbyFilters nearby={nearby} />
            {origin.position ? (
              <NearbyEventList nearby={nearby} onChooseCity={openCityPicker} />
            ) : (
              <RowPlaceholders />
            )}
          </>
        )}
      </ListPanel>
      <OriginPickerSheet
        isOpen={isCityPickerOpen}
        origin={origin}
        onLocate={locate}
        onClose={() => setIsCityPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
