import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchBarCommands } from 'react-native-screens';

import { EmptyView } from '@/components/EmptyView';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSearchText } from '@/components/useSearchText';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { CatalogueArtistGrid } from '@/features/catalogue/CatalogueArtistGrid';
import { CatalogueCityList } from '@/features/catalogue/CatalogueCityList';
import { CatalogueFilterChips } from '@/features/catalogue/CatalogueFilterChips';
import { CatalogueSummaryLine } from '@/features/catalogue/CatalogueSummaryLine';
import { CatalogueTimeline } from '@/features/catalogue/CatalogueTimeline';
import { EmptyCatalogue } from '@/features/catalogue/EmptyCatalogue';
import { showAddEventsMenu } from '@/features/catalogue/showAddEventsMenu';
import {
  hasFilters,
  useCatalogueSummary,
  type CatalogueFilters,
} from '@/features/catalogue/useCatalogueSummary';
import { useSession } from '@/stores/sessionStore';
import { spacing } from '@/theme';

const VIEWS = ['years', 'artists', 'cities'] as const;

function CatalogueContent(): ReactNode {
  const { t } = useTranslation();
  const searchBarRef = useRef<SearchBarCommands>(null);
  const search = useSearchText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('years');
  /** Null while the row of filters is hidden. */
  const [chipFilters, setChipFilters] = useState<CatalogueFilters | null>(null);
  const summary = useCatalogueSummary();
  const isEmpty = summary?.eventCount === 0;
  const isTimeline = view === 'years' || isEmpty;
  const filters = isTimeline ? { ...chipFilters, q: search.query || undefined } : {};

  function clearFilters(): void {
    searchBarRef.current?.clearText();
    search.submitText('');
    setChipFilters(null);
  }

  const header = !isEmpty && (
    <View style={styles.header}>
      <CatalogueSummaryLine filters={filters} />
      <SegmentedControl
        segments={VIEWS.map((value) => ({ value, label: t(`catalogue.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.segments}
      />
      {isTimeline && chipFilters && (
        <CatalogueFilterChips
          filters={chipFilters}
          years={summary?.years ?? []}
          onChange={setChipFilters}
        />
      )}
    </View>
  );
  const emptyView =
    search.query !== '' || hasFilters(filters) ? (
      <EmptyView
        icon="search"
        title={t('catalogue.noMatches.title')}
        message={t('catalogue.noMatches.message')}
        action={{ label: t('catalogue.filters.clear'), onPress: clearFilters }}
      />
    ) : (
      <EmptyCatalogue />
    );

  function renderView(): ReactNode {
    if (isTimeline) {
      return <CatalogueTimeline filters={filters} header={header} emptyView={emptyView} />;
    }
    const SearchableView = view === 'artists' ? CatalogueArtistGrid : CatalogueCityList;
    return <SearchableView searchText={search.query} header={header} emptyView={emptyView} />;
  }

  return (
    <>
      <ScreenHeader
        title={t('catalogue.title')}
        search={
          isEmpty && search.text === ''
            ? undefined
            : {
                ref: searchBarRef,
                placeholder: t(`catalogue.searchPlaceholder.${view}`),
                onChangeText: ({ nativeEvent }) => search.changeText(nativeEvent.text),
              }
        }
        actions={
          <>
            {isTimeline && !isEmpty && (
              <HeaderButton
                icon="filter"
                color={chipFilters ? 'primary' : 'text'}
                label={t(chipFilters ? 'catalogue.filters.hide' : 'catalogue.filters.show')}
                onPress={() => setChipFilters(chipFilters ? null : {})}
              />
            )}
            <HeaderButton icon="add" label={t('catalogue.add.title')} onPress={showAddEventsMenu} />
          </>
        }
      />
      {renderView()}
    </>
  );
}

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  return (
    <>
      {!session && <ScreenHeader title={t('catalogue.title')} />}
      <MemberOnly>
        <CatalogueContent />
      </MemberOnly>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  segments: { marginHorizontal: spacing.lg },
});
