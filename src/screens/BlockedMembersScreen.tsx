import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { BlockedMemberList } from '@/features/settings/BlockedMemberList';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('settings.blocked.title')} />
      <MemberOnly>
        <BlockedMemberList />
      </MemberOnly>
    </>
  );
}
