import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SignOutRows } from '@/features/account/SignOutRows';
import { ImportSettings } from '@/features/library/components/ImportSettings';
import { AboutRows } from '@/features/settings/AboutRows';
import { AccountRows } from '@/features/settings/AccountRows';
import { PrivacyRows } from '@/features/settings/PrivacyRows';
import { UserBoundary } from '@/features/settings/UserBoundary';
import { SpotifySettings } from '@/features/spotify/SpotifySettings';
import { useSession } from '@/stores/sessionStore';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('settings.title')} />
      {session ? (
        <UserBoundary>
          {(user) => (
            <>
              <AccountRows user={user} />
              <SpotifySettings />
              <ImportSettings />
              <RowGroup>
                <GroupRow
                  icon="bell"
                  label={t('settings.notifications')}
                  onPress={() => router.push('/settings/notifications')}
                />
              </RowGroup>
              <PrivacyRows user={user} />
            </>
          )}
        </UserBoundary>
      ) : (
        <RowGroup title={t('settings.account')}>
          <GroupRow
            icon="person"
            label={t('common.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </RowGroup>
      )}
      <AboutRows />
      {session && <SignOutRows />}
    </ScreenScrollView>
  );
}
