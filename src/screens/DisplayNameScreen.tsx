import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/features/settings/DisplayNameForm';
import { MemberPage } from '@/features/settings/MemberPage';
import { UserBoundary } from '@/features/settings/UserBoundary';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <MemberPage title={t('settings.displayName')}>
      <UserBoundary>{(user) => <DisplayNameForm displayName={user.displayName} />}</UserBoundary>
    </MemberPage>
  );
}
