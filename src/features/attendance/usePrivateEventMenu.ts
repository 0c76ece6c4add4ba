import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deletePrivateEventMutation, getEventQueryKey, type EventDetail } from '@/api/generated';
import { showActionMenu } from '@/components/actionMenu';
import { showToast } from '@/components/toast';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useServices } from '@/services';

/** Returns the function that opens the menu to edit, propose or delete a private event. */
export function usePrivateEventMenu(event: EventDetail): () => void {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const closeScreen = useCloseScreen();
  const request = { path: { event_id: event.id } };
  const deleteMutation = useMutation(deletePrivateEventMutation());

  function handleDeleted(): void {
    closeScreen();
    queryClient.removeQueries({ queryKey: getEventQueryKey(request) });
    showToast(t('attendance.privateShow.deleted'));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('attendance.privateShow.deleteTitle'),
      message: t('attendance.privateShow.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(request, { onSuccess: handleDeleted });
    }
  }

  return () =>
    showActionMenu({
      title: event.title,
      actions: [
        {
          icon: 'edit',
          label: t('attendance.privateShow.editTitle'),
          onPress: () => router.push(`/private-show?eventId=${event.id}`),
        },
        {
          icon: 'people',
          label: t('attendance.privateShow.propose'),
          description: t('attendance.privateShow.proposeDescription'),
          onPress: () => router.push(`/create-event?privateEventId=${event.id}`),
        },
        {
          icon: 'trash',
          label: t('attendance.privateShow.delete'),
          isDestructive: true,
          onPress: () => void confirmDelete(),
        },
      ],
    });
}
