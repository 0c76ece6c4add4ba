import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCloseScreen } from '@/components/useCloseScreen';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { FollowArtistsStep } from '@/features/onboarding/FollowArtistsStep';
import { HistoryStep } from '@/features/onboarding/HistoryStep';
import { HomeCityStep } from '@/features/onboarding/HomeCityStep';
import { spacing } from '@/theme';

const STEP_COUNT = 3;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const [step, setStep] = useState(1);
  const progressText = t('onboarding.progress', { step, stepCount: STEP_COUNT });
  const isLastStep = step === STEP_COUNT;
  const goToNextStep = isLastStep ? closeScreen : () => setStep(step + 1);

  return (
    <>
      <ScreenHeader
        variant="modal"
        title={progressText}
        actions={!isLastStep && <HeaderButton label={t('common.skip')} onPress={goToNextStep} />}
      />
      <MemberOnly>
        <View style={styles.progress}>
          <ProgressBar fraction={step / STEP_COUNT} label={progressText} />
        </View>
        {step === 1 && <FollowArtistsStep />}
        {step === 2 && <HomeCityStep />}
        {step === 3 && <HistoryStep />}
        <Button
          variant={isLastStep ? 'secondary' : 'primary'}
          label={t(isLastStep ? 'onboarding.history.finish' : 'common.continue')}
          onPress={goToNextStep}
          style={[styles.button, { marginBottom: insets.bottom + spacing.sm }]}
        />
      </MemberOnly>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  button: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
