import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { ProposalList } from '@/features/proposals/ProposalList';

export function ProposalsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openCreateEvent = useMemberAction(() => router.push('/create-event'));

  return (
    <>
      <ScreenHeader
        title={t('proposals.title')}
        actions={<HeaderButton icon="add" label={t('proposals.add')} onPress={openCreateEvent} />}
      />
      <MemberOnly>
        <ProposalList onAddEvent={openCreateEvent} />
      </MemberOnly>
    </>
  );
}
