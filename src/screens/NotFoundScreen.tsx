import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from '@/components/CenteredScreen';
import { EmptyView } from '@/components/EmptyView';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <CenteredScreen>
      <EmptyView
        icon="search"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFound')}
        action={{ label: t('common.errors.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </CenteredScreen>
  );
}
