import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogueSummary, UserResponse } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { CountTiles } from '@/components/CountTiles';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { roundedCorners, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { RewardsBanner } from './RewardsBanner';

const AVATAR_SIZE = 64;

interface ProfileSummaryProps {
  user: UserResponse;
  catalogue: CatalogueSummary | undefined;
}

/** The member's name, totals and reward progress. */
export function ProfileSummary({ user, catalogue }: ProfileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const firstYear = catalogue?.firstYear;
  const history = firstYear
    ? t('profile.firstShow', { year: firstYear })
    : t('profile.memberSince', { date: formatInstant(user.createdAt, 'monthYear') });

  return (
    <>
      <View style={styles.identity}>
        <Artwork seed={user.id} name={user.displayName} size={AVATAR_SIZE} shape="circle" />
        <View style={styles.name}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {joinDetails([user.homeCity, history])}
          </AppText>
        </View>
      </View>
      <CountTiles
        tiles={[
          { count: user.points, label: t('profile.points', { count: user.points }) },
          { count: user.checkinCount, label: t('profile.checkins', { count: user.checkinCount }) },
          {
            count: catalogue?.artistCount,
            label: t('stats.artists', { count: catalogue?.artistCount ?? 0 }),
          },
        ]}
      />
      <RewardsBanner user={user} />
    </>
  );
}

export function ProfileSummaryPlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={styles.placeholder}>
      <View style={styles.identity}>
        <PlaceholderBlock width={AVATAR_SIZE} height={AVATAR_SIZE} style={roundedCorners.full} />
        <PlaceholderBlock width="50%" height={28} />
      </View>
      <PlaceholderBlock height={74} style={roundedCorners.large} />
      <PlaceholderBlock height={88} style={roundedCorners.large} />
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  placeholder: { gap: spacing.lg },
});
