import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/theme';

interface StatusCardProps {
  title: string;
  details?: string;
  progress?: { fraction: number; label: string };
  action: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Work in the background: a title with one action, a progress bar and a line of details. */
export function StatusCard({
  title,
  details,
  progress,
  action,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <Button variant="plain" size="small" style={styles.action} {...action} />
      </View>
      {progress && <ProgressBar {...progress} />}
      {details !== undefined && (
        <AppText variant="footnote" color="secondaryText">
          {details}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.xs },
});
