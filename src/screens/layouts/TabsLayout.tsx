import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { TabNavigator } = useServices().navigation;

  return (
    <TabNavigator
      tabs={[
        {
          routeName: '(popular)',
          label: t('common.tabs.popular'),
          icon: 'flameOutline',
          selectedIcon: 'flame',
          materialIcon: 'local_fire_department',
        },
        {
          routeName: '(discover)',
          label: t('common.tabs.discover'),
          icon: 'compassOutline',
          selectedIcon: 'compass',
          materialIcon: 'explore',
        },
        {
          routeName: '(search)',
          label: t('common.tabs.search'),
          icon: 'search',
          selectedIcon: 'search',
          materialIcon: 'search',
        },
        {
          routeName: '(leaderboards)',
          label: t('common.tabs.leaderboards'),
          icon: 'trophyOutline',
          selectedIcon: 'trophy',
          materialIcon: 'trophy',
        },
        {
          routeName: '(profile)',
          label: t('common.tabs.profile'),
          icon: 'personOutline',
          selectedIcon: 'person',
          materialIcon: 'person',
        },
      ]}
    />
  );
}
