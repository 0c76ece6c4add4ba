import { Redirect, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HeadlinerStanding } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SheetContent } from '@/components/SheetContent';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useCheckInResultStore } from '@/features/checkins/checkInResultStore';
import { CheckInTicket } from '@/features/checkins/CheckInTicket';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';

function HeadlinerBanner({ standing }: { standing: HeadlinerStanding }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { artistName, rank, points } = standing;

  return (
    <View style={styles.banner}>
      <AppIcon name="trophy" color="award" />
      <AppText variant="detailStrong" color="award" style={styles.wrappingText}>
        {rank === null
          ? t('checkins.success.fanPoints', { artistName, points })
          : t('checkins.success.rank', { artistName, rank })}
      </AppText>
    </View>
  );
}

export function CheckInSuccessScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const result = useCheckInResultStore((state) => state.result);

  if (!result) {
    return <Redirect href="/" />;
  }
  const { eventId, headliner } = result.response;
  return (
    <SheetContent>
      <View style={styles.heading}>
        <AppIcon name="checkCircle" size={28} color="success" />
        <AppText role="heading" variant="subtitle" style={styles.wrappingText}>
          {t('checkins.success.title')}
        </AppText>
      </View>
      <CheckInTicket {...result} />
      {headliner && <HeadlinerBanner standing={headliner} />}
      <View style={styles.actions}>
        <Button
          icon="photos"
          label={t('checkins.success.addPhotos')}
          onPress={() => router.replace({ pathname: '/share-media', params: { eventId } })}
        />
        <Button variant="plain" size="small" label={t('common.done')} onPress={closeScreen} />
      </View>
    </SheetContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  banner: {
    ...roundedCorners.large,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.awardFill,
  },
  wrappingText: { flexShrink: 1 },
  actions: { gap: spacing.xs },
}));
