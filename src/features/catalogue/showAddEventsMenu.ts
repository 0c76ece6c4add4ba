import { router } from 'expo-router';

import { showActionMenu } from '@/components/actionMenu';
import { i18n } from '@/i18n';

export function showAddEventsMenu(): void {
  showActionMenu({
    title: i18n.t('catalogue.add.title'),
    actions: [
      {
        icon: 'ticket',
        label: i18n.t('catalogue.add.privateShow'),
        description: i18n.t('catalogue.add.privateShowDescription'),
        onPress: () => router.push('/private-show'),
      },
      {
        icon: 'document',
        label: i18n.t('catalogue.add.importHistory'),
        description: i18n.t('catalogue.add.importHistoryDescription'),
        onPress: () => router.push('/history-import'),
      },
      {
        icon: 'photos',
        label: i18n.t('catalogue.add.findInPhotos'),
        description: i18n.t('catalogue.add.findInPhotosDescription'),
        onPress: () => router.push('/import'),
      },
    ],
  });
}
