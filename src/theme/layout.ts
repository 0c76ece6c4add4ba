import { StyleSheet, type ViewStyle } from 'react-native';

/** A 4 pt grid. `spacing.lg` is the screen margin. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const roundedCorners = {
  small: { borderRadius: 8, borderCurve: 'continuous' },
  medium: { borderRadius: 12, borderCurve: 'continuous' },
  large: { borderRadius: 16, borderCurve: 'continuous' },
  full: { borderRadius: 999 },
} as const satisfies Record<string, ViewStyle>;

export const MIN_TARGET_SIZE = 44;

/** Only the view's children take touches. react-native-web ignores `box-none` in a plain object. */
export const { transparentToTouches } = StyleSheet.create({
  transparentToTouches: { pointerEvents: 'box-none' },
});
