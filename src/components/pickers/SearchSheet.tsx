import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { useSearchText } from '@/components/useSearchText';
import { spacing } from '@/theme';

const SHEET_HEIGHT = 680;

export interface SearchSheetProps {
  isOpen: boolean;
  title: string;
  fieldLabel: string;
  onClose: () => void;
  /** Renders the results for the debounced query, which starts empty. */
  children: (query: string) => ReactNode;
}

/** A tall sheet with a search field. It forgets its text when it closes. */
export function SearchSheet({ isOpen, ...contentProps }: SearchSheetProps): ReactNode {
  return (
    isOpen && (
      <BottomSheet isOpen onClose={contentProps.onClose}>
        <SearchSheetContent {...contentProps} />
      </BottomSheet>
    )
  );
}

function SearchSheetContent({
  title,
  fieldLabel,
  onClose,
  children,
}: Omit<SearchSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const search = useSearchText();

  return (
    <View style={styles.sheet}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subtitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
        </View>
        <SearchField label={fieldLabel} search={search} autoFocus />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {children(search.query)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { height: SHEET_HEIGHT, flexShrink: 1 },
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
