import { useIsFocused, type NativeStackHeaderProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderButton } from '@/components/HeaderButton';
import { spacing } from '@/theme';

import { STATUS_BAR_HEIGHT } from './metrics';
import { PreviewSearchBar } from './PreviewSearchBar';

const LARGE_TITLE_HEIGHT = 48;

/** Returns whether the focused screen has scrolled past its large title. */
function useIsScrolled(): boolean {
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);

  useEffect(() => {
    function handleScroll({ target }: Event): void {
      if (
        !isFocused ||
        !(target instanceof HTMLElement) ||
        target.scrollHeight <= target.clientHeight
      ) {
        return;
      }
      // Collapsing enlarges the viewport. The threshold keeps that from scrolling back to the top.
      if (target.scrollTop > LARGE_TITLE_HEIGHT + spacing.sm) {
        setIsScrolled(true);
      } else if (target.scrollTop === 0) {
        setIsScrolled(false);
      }
    }
    document.addEventListener('scroll', handleScroll, { capture: true });
    return () => document.removeEventListener('scroll', handleScroll, { capture: true });
  }, [isFocused]);

  return isScrolled;
}

/** Imitates the iOS navigation bar from a screen's native header options. */
export function PreviewHeader({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  const isScrolled = useIsScrolled();
  const hasLargeTitle = options.headerLargeTitleEnabled === true && !isScrolled;

  function renderLeadingItem(): ReactNode {
    if (options.headerLeft) {
      return options.headerLeft({ canGoBack: back !== undefined });
    }
    return (
      back &&
      options.headerBackVisible !== false && (
        <HeaderButton icon="back" label="Back" onPress={() => navigation.goBack()} />
      )
    );
  }

  return (
    <View testID="system-bar" style={[styles.header, options.headerStyle]}>
      <View style={styles.bar}>
        <View style={styles.side}>{renderLeadingItem()}</View>
        {!hasLargeTitle && Boolean(options.title) && (
          <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {options.title}
          </AppText>
        )}
        <View style={[styles.side, styles.trailingSide]}>{options.headerRight?.({})}</View>
      </View>
      {hasLargeTitle && (
        <AppText role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
          {options.title}
        </AppText>
      )}
      {options.headerSearchBarOptions && <PreviewSearchBar {...options.headerSearchBarOptions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: STATUS_BAR_HEIGHT, paddingHorizontal: spacing.lg },
  bar: {
    height: 50,
    paddingBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  largeTitle: { height: LARGE_TITLE_HEIGHT },
});
