import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSession } from '@/stores/sessionStore';

/** Renders `children` for a member, and a prompt to sign in for a guest. */
export function MemberOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();

  if (session) {
    return children;
  }
  return (
    <ScreenScrollView>
      <EmptyView
        icon="lock"
        title={t('common.signedOut.title')}
        message={t('common.signedOut.message')}
        action={{ label: t('common.signIn'), onPress: () => router.push('/sign-in') }}
      />
    </ScreenScrollView>
  );
}
