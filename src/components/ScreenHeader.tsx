import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useThemeColors } from '@/theme';

import { HeaderButton } from './HeaderButton';
import { getHeaderOptions, type HeaderVariant } from './stackOptions';
import { useCloseScreen } from './useCloseScreen';

interface ScreenHeaderProps {
  /** An `overlay` header is transparent without a title and solid with one. */
  title?: string;
  /** `modal` is `compact` with a Close button. */
  variant?: HeaderVariant | 'modal';
  /** `HeaderButton`s for the trailing edge. */
  actions?: ReactNode;
  search?: NativeStackNavigationOptions['headerSearchBarOptions'];
}

/** Configures the native header of the screen that renders it. */
export function ScreenHeader({
  title = '',
  variant = 'large',
  actions,
  search,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const closeScreen = useCloseScreen();

  function renderLeadingButton(): ReactNode {
    return variant === 'modal' ? (
      <HeaderButton icon="close" label={t('common.close')} onPress={closeScreen} />
    ) : (
      <HeaderButton icon="back" label={t('common.back')} onPress={closeScreen} />
    );
  }

  return (
    <Stack.Screen
      options={{
        ...getHeaderOptions(variant === 'modal' ? 'compact' : variant, colors),
        ...(variant === 'overlay' &&
          title !== '' && { headerStyle: { backgroundColor: colors.background } }),
        title,
        // The system's back arrow has no background, so it would vanish over a photo.
        headerLeft: variant === 'modal' || variant === 'overlay' ? renderLeadingButton : undefined,
        headerTitleAlign: variant === 'modal' || variant === 'overlay' ? 'center' : undefined,
        headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
        headerSearchBarOptions: search && {
          hideWhenScrolling: false,
          placement: 'stacked',
          autoCapitalize: 'none',
          textColor: colors.text,
          tintColor: colors.primary,
          hintTextColor: colors.secondaryText,
          headerIconColor: colors.text,
          ...search,
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
