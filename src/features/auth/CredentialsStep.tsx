import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { signInWithPasswordMutation, type SessionResponse } from '@/api/generated';
import { Button } from '@/components/Button';
import { StageLights } from '@/components/StageLights';
import { StepHeading } from '@/components/StepHeading';
import { darkColors, lightColors, roundedCorners } from '@/theme';

import { EmailField, PasswordField } from './fields';
import { emailSchema, passwordSchema } from './fieldSchemas';
import { RequestError } from './RequestError';
import { useSendCode } from './useSendCode';

export interface CodeRequest {
  email: string;
  isSettingPassword: boolean;
}

interface CredentialsStepProps {
  defaultEmail: string;
  onCodeSent: (request: CodeRequest) => void;
  onSignedIn: (session: SessionResponse) => void;
}

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

/** The first step of sign-in: an address for a magic link, or an address and a password. */
export function CredentialsStep({
  defaultEmail,
  onCodeSent,
  onSignedIn,
}: CredentialsStepProps): ReactNode {
  const { t } = useTranslation();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { control, handleSubmit, trigger, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const sendCode = useSendCode();
  const signIn = useMutation({
    ...signInWithPasswordMutation(),
    meta: { hasInlineError: true, isReadOnly: true },
    onSuccess: onSignedIn,
  });

  function clearRequestErrors(): void {
    sendCode.reset();
    signIn.reset();
  }

  async function requestCode(): Promise<void> {
    if (!sendCode.isPending && (await trigger('email', { shouldFocus: true }))) {
      clearRequestErrors();
      const email = emailSchema.parse(getValues('email'));
      sendCode.mutate(email, {
        onSuccess: () => onCodeSent({ email, isSettingPassword: isPasswordShown }),
      });
    }
  }

  const submitPassword = handleSubmit((body) => {
    clearRequestErrors();
    signIn.mutate({ body });
  });

  function switchMethod(): void {
    clearRequestErrors();
    setIsPasswordShown(!isPasswordShown);
  }

  if (isPasswordShown) {
    return (
      <>
        <StepHeading
          title={t('auth.passwordStep.title')}
          message={t('auth.passwordStep.message')}
        />
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          onSubmitEditing={() => void submitPassword()}
        />
        <RequestError error={signIn.error ?? sendCode.error} />
        <Button
          label={t('common.signIn')}
          isLoading={signIn.isPending}
          onPress={() => void submitPassword()}
        />
        <View>
          <Button
            variant="plain"
            label={t('auth.passwordStep.setPassword')}
            isLoading={sendCode.isPending}
            onPress={() => void requestCode()}
          />
          <Button
            variant="plain"
            label={t('auth.passwordStep.switchToLink')}
            onPress={switchMethod}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <LinearGradient
        aria-hidden
        colors={[lightColors.primary, darkColors.card]}
        style={styles.artwork}
      >
        <StageLights />
      </LinearGradient>
      <StepHeading title={t('auth.emailStep.title')} message={t('auth.emailStep.message')} />
      <EmailField control={control} name="email" onSubmitEditing={() => void requestCode()} />
      <RequestError error={sendCode.error} />
      <Button
        icon="mail"
        label={t('auth.emailStep.submit')}
        isLoading={sendCode.isPending}
        onPress={() => void requestCode()}
      />
      <Button variant="plain" label={t('auth.emailStep.switchToPassword')} onPress={switchMethod} />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { ...roundedCorners.large, aspectRatio: 2.2, overflow: 'hidden' },
});
