import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSwitches } from '@/features/notifications/NotificationSwitches';
import { MemberPage } from '@/features/settings/MemberPage';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <MemberPage title={t('settings.notifications')}>
      <NotificationSwitches />
    </MemberPage>
  );
}
