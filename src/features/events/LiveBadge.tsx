import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/StatusBadge';

export function LiveBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge isSolid color="live" icon="live" label={t('events.liveNow').toUpperCase()} />;
}
