import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { z } from 'zod';

import type { ReasonRequest } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { SheetContent } from '@/components/SheetContent';
import { showToast } from '@/components/toast';
import { RequestError } from '@/features/auth/RequestError';
import { i18n } from '@/i18n';

export const MAX_REASON_LENGTH = 500;

const reasonSchema = z.object({
  reason: z.string().trim().min(1, i18n.t('moderation.reasonRequired')),
});

interface ReasonPromptProps {
  label: string;
  accessibilityLabel?: string;
  title: string;
  confirmLabel: string;
  message: string;
  successMessage: string;
  sendRequest: (body: ReasonRequest) => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** A button for a decision that needs a reason. A closed sheet keeps the typed text. */
export function ReasonPrompt({
  label,
  accessibilityLabel,
  title,
  confirmLabel,
  message,
  successMessage,
  sendRequest,
  style,
}: ReasonPromptProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const mutation = useMutation({
    mutationFn: (body: ReasonRequest) => sendRequest(body),
    meta: { hasInlineError: true },
    onSuccess() {
      setIsOpen(false);
      form.reset();
      showToast(successMessage);
    },
  });
  const submit = form.handleSubmit((body) => mutation.mutate(body));

  return (
    <>
      <Button
        size="small"
        variant="destructive"
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent title={title} message={message}>
          <FormTextField
            control={form.control}
            name="reason"
            label={t('moderation.reason')}
            maxLength={MAX_REASON_LENGTH}
            multiline
            autoFocus
          />
          <RequestError error={mutation.error} />
          <Button
            variant="destructive"
            label={confirmLabel}
            isLoading={mutation.isPending}
            onPress={() => void submit()}
          />
        </SheetContent>
      </BottomSheet>
    </>
  );
}
