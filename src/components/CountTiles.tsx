import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

import { AppText } from './AppText';
import { Card } from './Card';

interface CountTilesProps {
  /** A tile whose `count` is still unknown shows a dash. */
  tiles: { count: number | undefined; label: string }[];
}

export function CountTiles({ tiles }: CountTilesProps): ReactNode {
  return (
    <Card style={styles.card}>
      {tiles.map(({ count, label }) => {
        const value = count === undefined ? '–' : formatNumber(count);
        return (
          <View key={label} accessible aria-label={`${value} ${label}`} style={styles.tile}>
            <AppText variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText
              variant="footnote"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 14 },
  tile: { flex: 1, alignItems: 'center' },
});
