import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { AssetStrip } from './AssetStrip';

interface AssetGroupCardProps extends ComponentProps<typeof Touchable> {
  overline: string;
  title: string;
  details: string;
  assets: LibraryAsset[];
  /** A mark before the text. */
  leading?: ReactNode;
  /** A mark after the text. */
  trailing?: ReactNode;
  /** A control in the top corner, with its own press target. */
  action?: ReactNode;
  isDimmed?: boolean;
}

/** One evening's assets as a pressable card: a date, a title, details and previews. */
export function AssetGroupCard({
  overline,
  title,
  details,
  assets,
  leading,
  trailing,
  action,
  isDimmed = false,
  ...touchableProps
}: AssetGroupCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, overline, details].join(', ')}
        {...touchableProps}
        style={styles.content}
      >
        <View style={[styles.summary, Boolean(action) && styles.summaryBesideAction]}>
          {leading}
          <View style={styles.text}>
            <AppText variant="label" color="primary">
              {overline}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="detail" color="secondaryText" numberOfLines={2}>
              {details}
            </AppText>
          </View>
          {trailing}
        </View>
        <View style={isDimmed && styles.dimmed}>
          <AssetStrip assets={assets} />
        </View>
      </Touchable>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { padding: spacing.md, gap: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  summaryBesideAction: { paddingRight: MIN_TARGET_SIZE - spacing.sm },
  text: { flex: 1 },
  dimmed: { opacity: 0.35 },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
