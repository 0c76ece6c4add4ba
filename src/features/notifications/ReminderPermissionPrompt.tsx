import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useServices } from '@/services';

import { useReminderPermission } from './useReminderPermission';

/** Offers reminders until the member has answered the system's prompt. */
export function ReminderPermissionPrompt({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const permission = useReminderPermission();
  const permissionRequest = useMutation({ mutationFn: () => reminders.requestPermission() });

  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <InlineMessage
      icon="bell"
      title={t('notifications.reminders.promptTitle')}
      message={t('notifications.reminders.promptMessage')}
      style={style}
    >
      <Button
        variant="plain"
        size="small"
        label={t('notifications.reminders.allow')}
        onPress={permissionRequest.mutate}
      />
    </InlineMessage>
  );
}
