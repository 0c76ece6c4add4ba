import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { UserResponse } from '@/api/generated';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { DisplayNameField } from '@/features/auth/fields';
import { displayNameSchema } from '@/features/auth/fieldSchemas';
import { RequestError } from '@/features/auth/RequestError';

import { useUpdateUser } from './useUpdateUser';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameForm({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const allowClosing = useDiscardGuard(formState.isDirty);
  const updateUser = useUpdateUser({ hasInlineError: true });

  function handleSaved(user: UserResponse): void {
    reset({ displayName: user.displayName });
    showToast(t('settings.nameSaved'));
    allowClosing();
    closeScreen();
  }

  const submit = handleSubmit((changes) => updateUser.mutate(changes, { onSuccess: handleSaved }));

  return (
    <>
      <DisplayNameField
        autoFocus
        control={control}
        name="displayName"
        onSubmitEditing={() => void submit()}
      />
      <RequestError error={updateUser.error} />
      <Button
        label={t('common.save')}
        isLoading={updateUser.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}
