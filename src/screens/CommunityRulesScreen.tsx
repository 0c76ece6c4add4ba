import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { CommunityRules } from '@/features/auth/CommunityRules';

export function CommunityRulesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('auth.rules.title')} />
      <CommunityRules />
    </ScreenScrollView>
  );
}
