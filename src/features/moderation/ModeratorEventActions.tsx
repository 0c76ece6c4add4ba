import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelEventMutation, restoreEventMutation, type EventCard } from '@/api/generated';
import { showActionMenu, type MenuAction } from '@/components/actionMenu';
import { runAfterDismissal } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { useServices } from '@/services';

import { ApprovalButtons } from './ApprovalButtons';
import { MergeTargetSheet } from './MergeTargetSheet';
import { useEventMerge } from './useEventMerge';

const MODERATED_STATUSES: EventCard['status'][] = ['pending', 'published', 'cancelled'];

function ModerateButton({ event }: { event: EventCard }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs } = useServices();
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const { confirmMerge, isMerging } = useEventMerge();
  const cancellation = useMutation(cancelEventMutation());
  const restoration = useMutation(restoreEventMutation());
  const request = { path: { event_id: event.id } };

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('moderation.events.cancelTitle', { title: event.title }),
      message: t('moderation.events.cancelMessage'),
      confirmLabel: t('moderation.events.cancel'),
      cancelLabel: t('moderation.events.cancelBack'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate(request);
    }
  }

  // The sheet stays open under the question: iOS cannot present an alert while a modal closes.
  async function mergeInto(target: EventCard): Promise<void> {
    await confirmMerge(event, target);
    setIsChoosingTarget(false);
  }

  function showMenu(): void {
    const actions: MenuAction[] = [
      {
        icon: 'edit',
        label: t('moderation.events.edit'),
        onPress: () => router.push(`/edit-event?eventId=${event.id}`),
      },
      {
        icon: 'people',
        label: t('moderation.events.checkins'),
        onPress: () => router.push(`/event-checkins?eventId=${event.id}`),
      },
      {
        icon: 'merge',
        label: t('moderation.events.merge'),
        onPress: () => runAfterDismissal(() => setIsChoosingTarget(true)),
      },
    ];
    if (event.status === 'published') {
      actions.push({
        icon: 'closeCircle',
        label: t('moderation.events.cancel'),
        isDestructive: true,
        onPress: () => void confirmCancellation(),
      });
    } else if (event.status === 'cancelled') {
      actions.push({
        icon: 'undo',
        label: t('moderation.events.restore'),
        onPress: () => restoration.mutate(request),
      });
    }
    showActionMenu({ title: event.title, actions });
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon="shield"
        label={t('moderation.events.moderate')}
        isLoading={isMerging || cancellation.isPending || restoration.isPending}
        onPress={showMenu}
      />
      <MergeTargetSheet
        source={event}
        isOpen={isChoosingTarget}
        onSelect={(target) => void mergeInto(target)}
        onClose={() => setIsChoosingTarget(false)}
      />
    </>
  );
}

/** The moderator's controls on Event detail. Renders nothing for anyone else. */
export function ModeratorEventActions({ event }: { event: EventCard }): ReactNode {
  const { data: user } = useCurrentUser();

  if (user?.role !== 'moderator' || !MODERATED_STATUSES.includes(event.status)) {
    return null;
  }
  return (
    <>
      {event.status === 'pending' && <ApprovalButtons event={event} />}
      <ModerateButton event={event} />
    </>
  );
}
