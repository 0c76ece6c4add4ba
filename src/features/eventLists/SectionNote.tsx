import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

/** A line of text in place of a section's rows. */
export function SectionNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="detail" color="secondaryText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
