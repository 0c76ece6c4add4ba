import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from '@/components/CenteredScreen';
import { EmptyView } from '@/components/EmptyView';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CenteredScreen>
      <EmptyView
        icon="alert"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crash')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </CenteredScreen>
  );
}
