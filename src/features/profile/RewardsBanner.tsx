import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserResponse } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { createThemedStyles, spacing } from '@/theme';

export function RewardsBanner({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { points, nextRewardPoints } = user;

  return (
    <Card style={styles.banner}>
      <View style={styles.title}>
        <AppIcon name="gift" size={18} color="award" />
        <AppText variant="label" color="award" style={styles.titleText}>
          {t('profile.rewards.title')}
        </AppText>
      </View>
      <ProgressBar
        color="award"
        fraction={points / nextRewardPoints}
        label={t('profile.rewards.progress')}
      />
      <AppText variant="footnote" color="secondaryText">
        {points === 0
          ? t('profile.rewards.noPoints')
          : t('profile.rewards.remaining', {
              count: nextRewardPoints - points,
              target: nextRewardPoints,
            })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: spacing.sm, paddingVertical: 14, backgroundColor: colors.awardFill },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xxs },
  titleText: { flex: 1 },
}));
