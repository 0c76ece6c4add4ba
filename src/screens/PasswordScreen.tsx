import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPage } from '@/features/settings/MemberPage';
import { PasswordChange } from '@/features/settings/PasswordChange';
import { UserBoundary } from '@/features/settings/UserBoundary';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <MemberPage title={t('settings.password')}>
      <UserBoundary>{(user) => <PasswordChange user={user} />}</UserBoundary>
    </MemberPage>
  );
}
