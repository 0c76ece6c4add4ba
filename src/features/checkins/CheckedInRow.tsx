import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { removeCheckinMutation, type EventDetail } from '@/api/generated';
import { showActionMenu } from '@/components/actionMenu';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toast';
import { useServices } from '@/services';
import { removeQueuedCheckIn } from '@/stores/checkInQueueStore';
import { useSession } from '@/stores/sessionStore';
import { spacing } from '@/theme';

/** Replaces the Check in button for a member who has a check-in. */
export function CheckedInRow({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const session = useSession();
  const removal = useMutation({
    ...removeCheckinMutation(),
    onSuccess: () => showToast(t('checkins.removal.done')),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('checkins.removal.title'),
      message: t('checkins.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && session) {
      // A request whose response was lost would otherwise check in again.
      removeQueuedCheckIn({ userId: session.userId, eventId: event.id });
      removal.mutate({ path: { event_id: event.id } });
    }
  }

  function openMenu(): void {
    showActionMenu({
      title: t('checkins.menuTitle'),
      message: t(
        event.viewer?.checkinMethod === 'media'
          ? 'checkins.methods.media'
          : 'checkins.methods.location',
      ),
      actions: [
        {
          label: t('checkins.removal.action'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => void confirmRemoval(),
        },
      ],
    });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="success"
        icon="checkCircle"
        label={t('checkins.checkedIn')}
        isLoading={removal.isPending}
        onPress={() => showToast(t('checkins.alreadyCheckedIn'))}
        style={styles.button}
      />
      <IconButton icon="more" label={t('checkins.options')} onPress={openMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
