import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

type PlatformScrollProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'automaticallyAdjustKeyboardInsets'
  | 'keyboardShouldPersistTaps'
  | 'nestedScrollEnabled'
>;

/** Returns the props that keep a screen's scroll content clear of the bars and the keyboard. */
export function useScrollProps(
  isUnderHeader: boolean,
): PlatformScrollProps & { paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const hasAutomaticInsets = Platform.OS === 'ios' && !isUnderHeader;
  const platformProps = Platform.select<PlatformScrollProps>({
    ios: {
      contentInsetAdjustmentBehavior: hasAutomaticInsets ? 'automatic' : 'never',
      automaticallyAdjustKeyboardInsets: true,
      keyboardShouldPersistTaps: 'handled',
    },
    // Without nested scrolling, a downward drag in a sheet's list dismisses the sheet.
    android: { keyboardShouldPersistTaps: 'handled', nestedScrollEnabled: true },
  });

  return { ...platformProps, paddingBottom: spacing.xl + (hasAutomaticInsets ? 0 : insets.bottom) };
}
