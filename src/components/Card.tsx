import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, roundedCorners, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...roundedCorners.large,
    backgroundColor: colors.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
}));
