import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getNotificationSettingsOptions,
  updateNotificationSetting,
  type NotificationKind,
} from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RowGroup, SwitchRow } from '@/components/RowGroup';
import { useOptimisticToggle } from '@/features/favorites/useOptimisticToggle';
import { useServices } from '@/services';

import { NOTIFICATION_ICONS } from './notificationIcons';
import { ReminderPermissionPrompt } from './ReminderPermissionPrompt';
import { useReminderPermission } from './useReminderPermission';

const KINDS = Object.keys(NOTIFICATION_ICONS) as NotificationKind[];

function KindSwitch({
  kind,
  serverValue,
}: {
  kind: NotificationKind;
  serverValue: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [value, toggle] = useOptimisticToggle({
    key: `notification-kind:${kind}`,
    serverValue,
    sendValue: (isEnabled) => updateNotificationSetting({ path: { kind }, body: { isEnabled } }),
  });

  return (
    <SwitchRow
      icon={NOTIFICATION_ICONS[kind]}
      label={t(`notifications.kinds.${kind}.label`)}
      description={t(`notifications.kinds.${kind}.description`)}
      value={value}
      onChange={toggle}
    />
  );
}

export function NotificationSwitches(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const permission = useReminderPermission();
  const settingsQuery = useScreenQuery(getNotificationSettingsOptions());

  return (
    <QueryBoundary query={settingsQuery} placeholder={<RowPlaceholders rowCount={KINDS.length} />}>
      {({ disabledKinds }) => (
        <>
          <RowGroup footnote={t('notifications.switchesFootnote')}>
            {KINDS.map((kind) => (
              <KindSwitch key={kind} kind={kind} serverValue={!disabledKinds.includes(kind)} />
            ))}
          </RowGroup>
          <ReminderPermissionPrompt />
          {permission === 'denied' && (
            <InlineMessage
              tone="warning"
              title={t('notifications.reminders.deniedTitle')}
              message={t('notifications.reminders.deniedMessage')}
            >
              <Button
                variant="plain"
                size="small"
                label={t('common.openSettings')}
                onPress={() => void system.openSettings()}
              />
            </InlineMessage>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
