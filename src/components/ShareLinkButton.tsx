import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

import { HeaderButton } from './HeaderButton';

/** Opens the system share sheet. Something private has no `url`, and gets no button. */
export function ShareLinkButton({ title, url }: { title: string; url: string | null }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  if (url === null) {
    return null;
  }
  return (
    <HeaderButton
      icon="share"
      label={t('common.shareLink')}
      onPress={() => void system.shareLink({ title, url })}
    />
  );
}
