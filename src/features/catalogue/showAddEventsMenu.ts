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
        label: i18n.t('profile.history.spreadsheet'),
        description: i18n.t('profile.history.spreadsheetDescription'),
        onPress: () => router.push('/history-import'),
      },
      {
        icon: 'sparkles',
        label: i18n.t('profile.history.scan'),
        description: i18n.t('profile.history.scanDescription'),
        onPress: () => router.push('/import'),
      },
    ],
  });
}
