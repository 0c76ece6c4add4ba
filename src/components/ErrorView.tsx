import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getErrorStatus, isTransportError } from '@/api/errors';

import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);

  if (getErrorStatus(error) === 404) {
    return <EmptyView icon="search" title={t('common.errors.notFoundTitle')} message={message} />;
  }
  const isOffline = isTransportError(error);
  return (
    <EmptyView
      icon={isOffline ? 'offline' : 'alert'}
      title={isOffline ? t('common.errors.offlineTitle') : t('common.errors.unexpectedTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
