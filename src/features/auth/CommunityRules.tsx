import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';

const RULES = [
  { key: 'ownership', icon: 'camera' },
  { key: 'respect', icon: 'heart' },
  { key: 'honesty', icon: 'pin' },
] as const;

export function CommunityRules({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup title={title} footnote={t('auth.rules.enforcement')}>
      {RULES.map(({ key, icon }) => (
        <GroupRow
          key={key}
          icon={icon}
          label={t(`auth.rules.${key}.title`)}
          description={t(`auth.rules.${key}.description`)}
        />
      ))}
    </RowGroup>
  );
}
