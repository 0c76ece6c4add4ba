import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { SearchBarCommands } from 'react-native-screens';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { useSearchText } from '@/components/useSearchText';
import { GroupedResults } from '@/features/search/GroupedResults';
import { SearchSuggestions } from '@/features/search/SearchSuggestions';
import { addRecentSearch } from '@/stores/recentSearchesStore';
import { spacing } from '@/theme';

// Android's header hides its search field behind an icon, so there the field is in the content.
const HAS_HEADER_FIELD = Platform.OS !== 'android';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const searchBarRef = useRef<SearchBarCommands>(null);
  const search = useSearchText();
  const isFocused = useIsFocused();

  // Leaving the screen, as when a result opens, marks the query as finished.
  useEffect(() => {
    if (!isFocused && search.query !== '') {
      addRecentSearch(search.query);
    }
  }, [isFocused, search.query]);

  function repeatSearch(query: string): void {
    searchBarRef.current?.setText(query);
    search.submitText(query);
  }

  return (
    <>
      <ScreenHeader
        title={t('common.tabs.search')}
        search={
          HAS_HEADER_FIELD
            ? {
                ref: searchBarRef,
                placeholder: t('search.fieldLabel'),
                obscureBackground: false,
                onChangeText: (event) => search.changeText(event.nativeEvent.text),
                onSearchButtonPress: (event) => search.submitText(event.nativeEvent.text),
                onCancelButtonPress: () => search.changeText(''),
              }
            : undefined
        }
      />
      {!HAS_HEADER_FIELD && (
        <View style={styles.field}>
          <SearchField label={t('search.fieldLabel')} search={search} />
        </View>
      )}
      <ScreenScrollView isPadded={false} keyboardDismissMode="on-drag">
        {search.query === '' ? (
          <SearchSuggestions onSelect={repeatSearch} />
        ) : (
          <GroupedResults query={search.query} />
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
