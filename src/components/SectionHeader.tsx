import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** A full-width heading above rows. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  action: { marginRight: -spacing.xs },
});
