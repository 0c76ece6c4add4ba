import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { formatBearerHeader } from '@/api/client';
import { updateMeMutation, type SessionResponse } from '@/api/generated';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { StepHeading } from '@/components/StepHeading';

import { CommunityRules } from './CommunityRules';
import { DisplayNameField } from './fields';
import { displayNameSchema } from './fieldSchemas';
import { RequestError } from './RequestError';

interface NameStepProps {
  /** The app stores this token only after the step, so nobody acts before accepting the rules. */
  token: string;
  onCompleted: (session: SessionResponse) => void;
}

const formSchema = z.object({ displayName: displayNameSchema });

export function NameStep({ token, onCompleted }: NameStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });
  const updateUser = useMutation({
    ...updateMeMutation({ headers: { Authorization: formatBearerHeader(token) } }),
    meta: { hasInlineError: true },
    onSuccess: (user) => onCompleted({ token, user }),
  });
  const submit = handleSubmit(({ displayName }) =>
    updateUser.mutate({ body: { displayName, acceptsRules: true } }),
  );

  return (
    <>
      <StepHeading title={t('auth.nameStep.title')} />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={Keyboard.dismiss} />
      <InlineMessage icon="trophy" message={t('auth.nameStep.rankingsNotice')} />
      <CommunityRules title={t('auth.rules.title')} />
      <RequestError error={updateUser.error} />
      <Button
        label={t('auth.nameStep.submit')}
        isLoading={updateUser.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}
