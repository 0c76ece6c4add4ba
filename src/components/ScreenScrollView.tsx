import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

import { KeyboardInset } from './KeyboardInset';
import { OfflineBanner } from './OfflineBanner';
import { useManualRefresh } from './useManualRefresh';
import { useScrollProps } from './useScrollProps';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Pads the content by the screen margin and spaces the children. */
  isPadded?: boolean;
  /** The content starts at the top of the screen, under an `overlay` header. */
  isUnderHeader?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The root of a screen with a bounded amount of content. */
export function ScreenScrollView({
  isPadded = true,
  isUnderHeader = false,
  onRefresh,
  children,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const { paddingBottom, ...scrollProps } = useScrollProps(isUnderHeader);
  const refresh = useManualRefresh(onRefresh);

  return (
    <KeyboardInset>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={onRefresh && <RefreshControl {...refresh} />}
        {...scrollViewProps}
      >
        {!isUnderHeader && <OfflineBanner />}
        <View style={isPadded && styles.padded}>{children}</View>
      </ScrollView>
    </KeyboardInset>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
});
