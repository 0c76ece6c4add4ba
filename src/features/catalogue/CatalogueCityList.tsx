import { keepPreviousData } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCatalogueCitiesOptions, type CatalogueCity } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenList } from '@/components/ScreenList';
import { joinDetails } from '@/utils/text';

import { CatalogueCityMap } from './CatalogueCityMap';
import { showAddEventsMenu } from './showAddEventsMenu';

interface CatalogueCityListProps {
  searchText: string;
  header: ReactNode;
  /** Shown when `searchText` matches nothing. */
  emptyView: ReactNode;
}

export function CatalogueCityList({
  searchText,
  header,
  emptyView,
}: CatalogueCityListProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const citiesQuery = useScreenQuery({
    ...listCatalogueCitiesOptions({ query: { q: searchText } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: searchText !== '' },
  });
  const cities = citiesQuery.data?.items ?? [];

  function openCity({ id, name }: CatalogueCity): void {
    router.push({ pathname: '/catalogue/shows', params: { cityId: id, title: name } });
  }

  function renderCity(city: CatalogueCity): ReactElement {
    const countText = t('catalogue.showCount', { count: city.eventCount });
    return (
      <ListRow
        leading={<IconTile icon="city" />}
        title={city.name}
        details={joinDetails([!city.region?.includes(city.name) && city.region, city.countryName])}
        trailing={
          <AppText variant="label" color="primary">
            {countText}
          </AppText>
        }
        trailingLabel={countText}
        onPress={() => openCity(city)}
      />
    );
  }

  const noCitiesView = (
    <EmptyView
      icon="map"
      title={t('catalogue.noCities.title')}
      message={t('catalogue.noCities.message')}
      action={{ label: t('catalogue.add.title'), onPress: showAddEventsMenu }}
    />
  );

  return (
    <ScreenList
      items={cities}
      getKey={(city) => city.id}
      renderItem={renderCity}
      estimatedItemSize={64}
      onRefresh={citiesQuery.refetch}
      header={
        <>
          {header}
          <CatalogueCityMap cities={cities} onSelectCity={openCity} />
        </>
      }
      emptyView={
        <QueryBoundary query={citiesQuery} placeholder={<RowPlaceholders />}>
          {() => (searchText === '' ? noCitiesView : emptyView)}
        </QueryBoundary>
      }
    />
  );
}
