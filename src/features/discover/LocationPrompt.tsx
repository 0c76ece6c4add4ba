import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useServices } from '@/services';

import type { LocationProblem } from './useDiscoverOrigin';

interface LocationPromptProps {
  problem: LocationProblem;
  onChooseCity: () => void;
  onRetry: () => void;
}

/** Takes the place of the list while Discover has neither a position nor a city. */
export function LocationPrompt({ problem, onChooseCity, onRetry }: LocationPromptProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <ScreenScrollView isPadded={false}>
      <EmptyView
        isCompact
        icon="pin"
        title={t(`discover.origin.${problem}Title`)}
        message={t(`discover.origin.${problem}`)}
        action={{ label: t('discover.origin.chooseCity'), onPress: onChooseCity }}
        secondaryAction={
          problem === 'denied'
            ? { label: t('common.openSettings'), onPress: () => void system.openSettings() }
            : { label: t('common.retry'), onPress: onRetry }
        }
      />
    </ScreenScrollView>
  );
}
