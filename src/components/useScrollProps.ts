import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

type PlatformScrollProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'automaticallyAdjustKeyboardInsets'
  | 'keyboardShouldPersistTaps'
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
    android: { keyboardShouldPersistTaps: 'handled' },
  });

  return { ...platformProps, paddingBottom: spacing.xl + (hasAutomaticInsets ? 0 : insets.bottom) };
}
