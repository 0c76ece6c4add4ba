import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StepHeading } from '@/components/StepHeading';
import { useCloseScreen } from '@/components/useCloseScreen';
import { HistorySourceRows } from '@/features/profile/HistorySourceRows';

import { StepIllustration } from './StepIllustration';

export function HistoryStep(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreen();

  return (
    <ScreenScrollView>
      <StepIllustration icon="photos" />
      <StepHeading
        title={t('onboarding.history.title')}
        message={t('onboarding.history.message')}
      />
      <HistorySourceRows
        onOpen={(path) => {
          closeScreen();
          router.push(path);
        }}
      />
    </ScreenScrollView>
  );
}
