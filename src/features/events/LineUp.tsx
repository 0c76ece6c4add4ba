import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, roundedCorners, spacing } from '@/theme';
import { formatNumber, joinDetails } from '@/utils/text';

/** The billed artists in order, each a link to the artist's page. */
export function LineUp({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();

  return (
    <View>
      <SectionHeader
        title={joinDetails([
          t('events.lineUp'),
          event.artistCount > 1 && formatNumber(event.artistCount),
        ])}
      />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
        data={event.artists}
        keyExtractor={(artist) => artist.id}
        renderItem={({ item: artist }) => (
          <Touchable
            aria-label={artist.name}
            onPress={() => router.push(`/artists/${artist.id}`)}
            style={styles.artist}
          >
            <Artwork seed={artist.id} name={artist.name} size={32} shape="circle" />
            <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
              {artist.name}
            </AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  artist: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    backgroundColor: colors.card,
  },
  name: { maxWidth: 220 },
}));
