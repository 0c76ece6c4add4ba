import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { getImportErrorMessage } from '@/features/library/useImportAction';
import { applyOpacity, spacing, useThemeColors } from '@/theme';

/** The space that a list leaves after its last row. */
export const FLOATING_ACTION_INSET = 72;

type FloatingActionProps = ComponentProps<typeof Button> & { error?: Error | null };

/** A screen's main button, over the bottom of its list. */
export function FloatingAction({ error, ...buttonProps }: FloatingActionProps): ReactNode {
  const { background } = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[applyOpacity(background, 0), background]}
      locations={[0, 0.4]}
      style={[styles.container, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {error && <InlineMessage tone="error" message={getImportErrorMessage(error)} />}
      <Button {...buttonProps} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
