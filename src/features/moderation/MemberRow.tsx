import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reinstateMemberMutation, suspendMember, type ModeratedMember } from '@/api/generated';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { showToast } from '@/components/toast';
import { formatInstant } from '@/utils/dates';

import { ReasonPrompt } from './ReasonPrompt';

export function SuspensionButton({ member }: { member: ModeratedMember }): ReactNode {
  const { t } = useTranslation();
  const name = member.displayName;
  const path = { user_id: member.id };
  const reinstatement = useMutation({
    ...reinstateMemberMutation(),
    onSuccess: () => showToast(t('moderation.members.reinstatedToast', { name })),
  });

  if (member.isModerator) {
    return <StatusBadge icon="shield" label={t('moderation.members.moderator')} />;
  }
  if (member.isSuspended) {
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('moderation.members.reinstate')}
        accessibilityLabel={t('moderation.members.reinstateLabel', { name })}
        isLoading={reinstatement.isPending}
        onPress={() => reinstatement.mutate({ path })}
      />
    );
  }
  return (
    <ReasonPrompt
      label={t('moderation.members.suspend')}
      accessibilityLabel={t('moderation.members.suspendLabel', { name })}
      title={t('moderation.members.suspendTitle', { name })}
      message={t('moderation.members.suspendMessage')}
      confirmLabel={t('moderation.members.suspendConfirm')}
      successMessage={t('moderation.members.suspendedToast', { name })}
      sendRequest={(body) => suspendMember({ path, body, throwOnError: true })}
    />
  );
}

export function MemberRow({ member }: { member: ModeratedMember }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<Artwork seed={member.id} name={member.displayName} size={44} shape="circle" />}
      overline={t('moderation.members.joined', { date: formatInstant(member.createdAt, 'date') })}
      title={member.displayName}
      details={t('moderation.members.points', { count: member.points })}
      action={<SuspensionButton member={member} />}
    />
  );
}
