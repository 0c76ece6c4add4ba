import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeQueryKey, type SessionResponse, type UserResponse } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useCloseScreen } from '@/components/useCloseScreen';
import { CodeForm } from '@/features/auth/CodeForm';
import { RequestError } from '@/features/auth/RequestError';
import { useSendCode } from '@/features/auth/useSendCode';
import { startSession } from '@/stores/sessionStore';

export function PasswordChange({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const queryClient = useQueryClient();
  const sendCode = useSendCode();
  const { email } = user;

  // Saving a password revokes every earlier token, this phone's included.
  function replaceSession(session: SessionResponse): void {
    startSession({ token: session.token, userId: session.user.id });
    queryClient.setQueryData(getMeQueryKey(), session.user);
    showToast(t('settings.passwordScreen.saved'));
    closeScreen();
  }

  if (sendCode.isSuccess) {
    return (
      <>
        <AppText color="secondaryText">{t('auth.codeStep.passwordMessage', { email })}</AppText>
        <CodeForm isSettingPassword email={email} onSignedIn={replaceSession} />
      </>
    );
  }
  return (
    <>
      <AppText color="secondaryText">{t('settings.passwordScreen.message', { email })}</AppText>
      <RequestError error={sendCode.error} />
      <Button
        icon="mail"
        label={t('settings.passwordScreen.sendCode')}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email)}
      />
    </>
  );
}
