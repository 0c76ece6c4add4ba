import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { SearchText } from './useSearchText';

interface SearchFieldProps {
  label: string;
  search: SearchText;
  autoFocus?: boolean;
}

export function SearchField({ label, search, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon="search"
      value={search.text}
      onChangeText={search.changeText}
      onSubmitEditing={() => search.submitText(search.text)}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        search.text !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="closeCircle"
              label={t('search.clearText')}
              color="secondaryText"
              hasBackground={false}
              onPress={() => search.changeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
