import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { roundedCorners, spacing } from '@/theme';

export interface QueueProps {
  /** The control that selects the queue, which scrolls with the list. */
  header: ReactNode;
}

/** One item of a moderation queue. */
export function QueueCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

/** Buttons side by side, which wrap at large text sizes. Each takes `queueStyles.button`. */
export function QueueButtons({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

export function QueuePlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={styles.card}>
      <PlaceholderBlock height={220} style={roundedCorners.large} />
      <PlaceholderBlock height={220} style={roundedCorners.large} />
    </PlaceholderGroup>
  );
}

export const queueStyles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
