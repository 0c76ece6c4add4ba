import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRankedFansOptions, type RankedFan } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { SectionNote } from '@/features/eventLists/SectionNote';
import { useSession } from '@/stores/sessionStore';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

import { AVATAR_SIZE, AvatarStrip, AvatarStripPlaceholder, AvatarTile } from './AvatarStrip';

const TOP_FAN_COUNT = 10;

function FanTile({ fan }: { fan: RankedFan }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isViewer = useSession()?.userId === fan.userId;
  const { rank, points } = fan;
  const name = isViewer ? t('artists.you') : fan.displayName;
  const isFirst = rank === 1;

  return (
    <View accessible aria-label={t('artists.fanLabel', { rank, name, points })}>
      <AvatarTile
        name={name}
        nameColor={isViewer ? 'primary' : 'text'}
        caption={t('artists.fanPoints', { points })}
        avatar={
          <>
            <Artwork seed={fan.userId} name={fan.displayName} size={AVATAR_SIZE} shape="circle" />
            <View style={[styles.rank, isFirst && styles.firstRank]}>
              <AppText
                variant="caption"
                maxFontSizeMultiplier={1.2}
                color={isFirst ? 'background' : 'text'}
              >
                {formatNumber(rank)}
              </AppText>
            </View>
          </>
        }
      />
    </View>
  );
}

export function TopFans({ artistId }: { artistId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const fansQuery = useScreenQuery(
    listRankedFansOptions({ query: { artistId, limit: TOP_FAN_COUNT } }),
  );
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('artists.seeAllFans'),
    onPress: () => router.navigate({ pathname: '/leaderboards', params: { artistId } }),
  };

  return (
    <>
      <SectionHeader
        title={t('artists.topFans')}
        action={fansQuery.data?.items.length ? seeAllAction : undefined}
      />
      <QueryBoundary query={fansQuery} placeholder={<AvatarStripPlaceholder />}>
        {({ items: fans }) =>
          fans.length === 0 ? (
            <SectionNote text={t('artists.noFans')} />
          ) : (
            <AvatarStrip>
              {fans.map((fan) => (
                <FanTile key={fan.userId} fan={fan} />
              ))}
            </AvatarStrip>
          )
        }
      </QueryBoundary>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rank: {
    ...roundedCorners.full,
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.fill,
  },
  firstRank: { backgroundColor: colors.award },
}));
