import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { overlayColors, roundedCorners, spacing } from '@/theme';

import { SettingsButton } from './SettingsButton';

export function GuestProfile(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <ScreenHeader
        variant="compact"
        title={t('common.tabs.profile')}
        actions={<SettingsButton />}
      />
      <ScreenScrollView>
        <View style={styles.banner}>
          <Artwork seed="stage" name={t('common.appName')} />
          <AppText role="heading" variant="largeTitle" style={styles.title}>
            {t('profile.guest.title')}
          </AppText>
        </View>
        <Button label={t('profile.guest.signIn')} onPress={() => router.push('/sign-in')} />
        <RowGroup>
          <GroupRow
            icon="photos"
            label={t('profile.guest.archiveTitle')}
            description={t('profile.guest.archiveMessage')}
          />
          <GroupRow
            icon="navigate"
            label={t('profile.guest.checkinTitle')}
            description={t('profile.guest.checkinMessage')}
          />
          <GroupRow
            icon="trophy"
            label={t('profile.guest.rankTitle')}
            description={t('profile.guest.rankMessage')}
          />
        </RowGroup>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...roundedCorners.large,
    overflow: 'hidden',
    minHeight: 240,
    justifyContent: 'flex-end',
  },
  title: { padding: spacing.lg, color: overlayColors.text },
});
