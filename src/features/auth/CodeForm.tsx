import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { signInWithCodeMutation, type SessionResponse } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';

import { CodeField, PasswordField } from './fields';
import { codeSchema, passwordSchema } from './fieldSchemas';
import { RequestError } from './RequestError';
import { useSendCode } from './useSendCode';

interface CodeFormProps {
  email: string;
  /** The code of an opened link, which fills the field. */
  linkCode?: string;
  /** Signs in with `linkCode` without a tap. */
  submitsLinkCode?: boolean;
  isSettingPassword: boolean;
  onSignedIn: (session: SessionResponse) => void;
  onChangeEmail?: () => void;
}

const codeFormSchema = z.object({ code: codeSchema, password: z.string() });
const passwordFormSchema = z.object({ code: codeSchema, password: passwordSchema });

/** Exchanges an e-mailed code for a session, and optionally sets the password with it. */
export function CodeForm({
  email,
  linkCode,
  submitsLinkCode = false,
  isSettingPassword,
  onSignedIn,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, setFocus } = useForm({
    resolver: zodResolver(isSettingPassword ? passwordFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const sendCode = useSendCode();
  const signIn = useMutation({
    ...signInWithCodeMutation(),
    meta: { hasInlineError: true, isReadOnly: true },
    onSuccess: onSignedIn,
  });

  const signInWithValues = handleSubmit(({ code, password }) => {
    // A code works once, so a second request would report a successful sign-in as failed.
    if (!signIn.isPending) {
      sendCode.reset();
      signIn.mutate({ body: { email, code, password: isSettingPassword ? password : null } });
    }
  });

  const submit = (): void => void signInWithValues();

  function resendCode(): void {
    signIn.reset();
    sendCode.mutate(email, { onSuccess: () => setValue('code', '') });
  }

  const applyLinkCode = useEffectEvent((code: string) => {
    setValue('code', code);
    if (submitsLinkCode) {
      submit();
    }
  });

  useEffect(() => {
    if (linkCode !== undefined) {
      applyLinkCode(linkCode);
    }
  }, [linkCode]);

  return (
    <>
      <CodeField
        control={control}
        name="code"
        autoFocus={linkCode === undefined}
        returnKeyType={isSettingPassword ? 'next' : 'go'}
        onSubmitEditing={isSettingPassword ? () => setFocus('password') : submit}
      />
      {isSettingPassword && (
        <PasswordField isNew control={control} name="password" onSubmitEditing={submit} />
      )}
      <RequestError error={signIn.error ?? sendCode.error} />
      {sendCode.isSuccess && <InlineMessage tone="success" message={t('auth.codeStep.resent')} />}
      <Button
        label={isSettingPassword ? t('auth.codeStep.savePassword') : t('common.signIn')}
        isLoading={signIn.isPending}
        onPress={submit}
      />
      <View>
        <Button
          variant="plain"
          label={t('auth.codeStep.resend')}
          isLoading={sendCode.isPending}
          onPress={resendCode}
        />
        {onChangeEmail && (
          <Button variant="plain" label={t('auth.codeStep.changeEmail')} onPress={onChangeEmail} />
        )}
      </View>
    </>
  );
}
