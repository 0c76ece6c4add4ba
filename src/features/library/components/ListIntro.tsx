import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

/** A sentence above a list's rows that says what they are. */
export function ListIntro({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="detail" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
