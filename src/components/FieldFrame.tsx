import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, roundedCorners, spacing } from '@/theme';

import { AppText } from './AppText';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  children: ReactNode;
}

/** A form field's label above its control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="footnote" color="error">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="footnote" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The styles of the control inside a `FieldFrame`. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    ...roundedCorners.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
