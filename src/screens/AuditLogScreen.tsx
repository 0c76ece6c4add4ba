import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { AuditLog } from '@/features/moderation/AuditLog';
import { ModeratorOnly } from '@/features/moderation/ModeratorOnly';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('moderation.log.title')} />
      <ModeratorOnly>
        <AuditLog />
      </ModeratorOnly>
    </>
  );
}
