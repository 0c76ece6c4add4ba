import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { saveEventMutation, type EventCard } from '@/api/generated';
import { showActionMenu, type MenuAction } from '@/components/actionMenu';
import { showToast } from '@/components/toast';
import { useMemberAction } from '@/features/auth/useMemberAction';

import { formatEventSchedule, hasEventEnded } from './eventText';

/** Returns the function that opens an event's long-press menu. */
export function useEventMenu(event: EventCard): () => void {
  const { t } = useTranslation();
  const router = useRouter();
  const saveMutation = useMutation({
    ...saveEventMutation(),
    onSuccess: () => showToast(t('favorites.saved')),
  });
  const saveEvent = useMemberAction(() => saveMutation.mutate({ path: { event_id: event.id } }));

  function buildActions(): MenuAction[] {
    const { venue, artists } = event;
    const actions: MenuAction[] = artists.map((artist) => ({
      icon: 'artist',
      label: t('events.menu.openArtist', { name: artist.name }),
      onPress: () => router.push(`/artists/${artist.id}`),
    }));
    if (venue) {
      actions.push({
        icon: 'pin',
        label: t('events.menu.openVenue', { name: venue.name }),
        onPress: () => router.push(`/venues/${venue.id}`),
      });
    }
    if (!hasEventEnded(event, Date.now())) {
      actions.unshift({ icon: 'bookmark', label: t('favorites.saveShow'), onPress: saveEvent });
    }
    return actions;
  }

  return () =>
    showActionMenu({
      title: event.title,
      message: formatEventSchedule(event),
      actions: buildActions(),
    });
}
