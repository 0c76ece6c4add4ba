import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ArtistDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { FollowButton } from '@/features/favorites/FollowButton';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

/** An artist's name, rank and Follow button. The button wraps below a long name. */
export function ArtistHeading({ artist }: { artist: ArtistDetail }): ReactNode {
  const { t } = useTranslation();
  const { rank, viewer, disambiguation } = artist;
  const attendedCount = viewer?.attendedEventCount ?? 0;
  const details = joinDetails([
    rank !== null && t('artists.rankPeriod'),
    attendedCount > 0 && t('artists.attendedCount', { count: attendedCount }),
  ]);

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {artist.name}
        </AppText>
        {disambiguation !== null && (
          <AppText variant="detail" color="secondaryText">
            {disambiguation}
          </AppText>
        )}
        {details !== '' && (
          <AppText variant="detail" color="secondaryText">
            {rank !== null && (
              <AppText variant="detailStrong" color="award">
                {`${t('artists.rank', { rank })} `}
              </AppText>
            )}
            {details}
          </AppText>
        )}
      </View>
      <FollowButton artist={artist} isFollowed={viewer?.isFollowed ?? false} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
