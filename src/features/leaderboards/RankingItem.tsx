import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';

import { getEntryTitle, type RankingEntry } from './rankingEntries';

interface RankingItemProps {
  entry: RankingEntry;
  onPress?: (entry: RankingEntry) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes an entry's content one screen reader item, which is a button if it has `onPress`. */
export function RankingItem({ entry, onPress, ...viewProps }: RankingItemProps): ReactNode {
  const { t } = useTranslation();
  const label = [
    t('leaderboards.rank', { rank: entry.rank }),
    getEntryTitle(entry),
    entry.details,
    entry.scoreText,
  ]
    .filter(Boolean)
    .join(', ');

  if (!onPress) {
    return <View accessible aria-label={label} {...viewProps} />;
  }
  return <Touchable aria-label={label} onPress={() => onPress(entry)} {...viewProps} />;
}
