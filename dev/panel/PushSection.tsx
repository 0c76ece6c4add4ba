import type { ReactNode } from 'react';

import { emitTestPush, useFakePushStore } from '../services/fakePush';
import { pressFakeReminder, useFakeRemindersStore } from '../services/fakeReminders';
import { PanelSection, PanelSelect } from './controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
const TEST_MESSAGE = {
  title: 'Test notification',
  body: 'Sent from the dev panel.',
  eventId: null,
};

export function PushSection(): ReactNode {
  const registrationCount = useFakePushStore((state) => state.registrations.length);
  const { permission, scheduled } = useFakeRemindersStore();

  return (
    <PanelSection title="Notifications">
      <p>Push registrations: {registrationCount}</p>
      <button disabled={registrationCount === 0} onClick={() => emitTestPush(TEST_MESSAGE)}>
        Send a test push
      </button>
      <PanelSelect
        label="Reminder permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => useFakeRemindersStore.setState({ permission: value })}
      />
      {scheduled.map(({ eventId, title, timestamp }) => (
        <button key={eventId} onClick={() => pressFakeReminder(eventId)}>
          {title} ({new Date(timestamp).toLocaleString()})
        </button>
      ))}
    </PanelSection>
  );
}
