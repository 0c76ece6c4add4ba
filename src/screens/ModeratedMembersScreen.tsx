import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/features/moderation/MemberList';
import { NameSearchPage } from '@/features/moderation/NameSearchPage';

export function ModeratedMembersScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <NameSearchPage title={t('moderation.members.title')}>
      {(nameQuery) => <MemberList nameQuery={nameQuery} />}
    </NameSearchPage>
  );
}
