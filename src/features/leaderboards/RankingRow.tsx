import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

import { getEntryTitle, type RankingEntry } from './rankingEntries';
import { RankingItem } from './RankingItem';

export const RANKING_ROW_HEIGHT = 60;

interface RankingRowProps {
  entry: RankingEntry;
  onPress?: (entry: RankingEntry) => void;
}

export function RankingRow({ entry, onPress }: RankingRowProps): ReactNode {
  return (
    <RankingItem entry={entry} onPress={onPress} style={styles.row}>
      <AppText
        variant="detailStrong"
        color={entry.isViewer ? 'primary' : 'secondaryText'}
        style={styles.rank}
      >
        {formatNumber(entry.rank)}
      </AppText>
      <Artwork image={entry.picture} seed={entry.id} name={entry.name} size={40} shape="circle" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getEntryTitle(entry)}
        </AppText>
        {entry.details !== null && (
          <AppText variant="footnote" color="secondaryText" numberOfLines={2}>
            {entry.details}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" color={entry.isViewer ? 'primary' : 'text'}>
        {formatNumber(entry.score)}
      </AppText>
    </RankingItem>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: RANKING_ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 24, textAlign: 'center' },
  text: { flex: 1 },
});
