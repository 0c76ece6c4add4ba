import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

import { showAddEventsMenu } from './showAddEventsMenu';

export function EmptyCatalogue(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyView
      icon="ticket"
      title={t('catalogue.empty.title')}
      message={t('catalogue.empty.message')}
      action={{ label: t('catalogue.add.title'), onPress: showAddEventsMenu }}
      secondaryAction={{
        label: t('catalogue.empty.discover'),
        onPress: () => router.navigate('/discover'),
      }}
    />
  );
}
