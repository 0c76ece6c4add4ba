import { act, screen, waitFor } from 'expo-router/testing-library';

import { endSession } from '@/stores/sessionStore';
import { emitTestPush, useFakePushStore } from '@dev/services/fakePush';
import { pressFakeReminder, useFakeRemindersStore } from '@dev/services/fakeReminders';
import { emitServerMessage, getLatestConnection } from '@dev/services/fakeWebSocket';
import { createPage, fakeApi } from '@test/fakeApi';
import { createNotification } from '@test/fixtures/checkins';
import { createEvent, HOUR_MS } from '@test/fixtures/events';
import { advanceTime, memberSession, pressButton, renderApp, user } from '@test/renderApp';

describe('push', () => {
  it('registers the session of a member', async () => {
    await renderApp({ session: memberSession });

    expect(useFakePushStore.getState().registrations).toEqual([{ sessionToken: 'member-token' }]);
  });

  it('shows a message that arrives over the WebSocket', async () => {
    await renderApp({ session: memberSession });

    await act(async () =>
      emitServerMessage({ type: 'notification', notification: createNotification() }),
    );

    expect(await screen.findByText('Cancelled: Velvet Static')).toBeOnTheScreen();
  });

  it('adds a message to the open inbox', async () => {
    fakeApi.respond('GET /me/notifications', createPage([]));
    await renderApp({ url: '/inbox', session: memberSession });
    await screen.findByText('Nothing new');
    fakeApi.respond('GET /me/notifications', createPage([createNotification({ body: 'New' })]));

    await act(async () => emitTestPush(createNotification()));

    expect(await screen.findByText('New')).toBeOnTheScreen();
  });

  it('closes the WebSocket at sign-out', async () => {
    await renderApp({ session: memberSession });

    await act(async () => endSession());

    expect(getLatestConnection().isClosed).toBe(true);
  });
});

describe('inbox', () => {
  beforeEach(() => fakeApi.respond('GET /me/notifications', createPage([createNotification()])));

  it('marks as read up to the newest notification that it shows', async () => {
    await renderApp({ url: '/inbox', session: memberSession });

    await screen.findByRole('button', { name: /^Unread, Cancelled/ });

    expect(fakeApi.getRequests('POST /me/notifications/read').map(({ body }) => body)).toEqual([
      { createdUntil: createNotification().createdAt },
    ]);
  });

  it('opens the event of a notification', async () => {
    await renderApp({ url: '/inbox', session: memberSession });

    await pressButton(/Cancelled: Velvet Static/);

    expect(screen).toHavePathname('/events/event-1');
  });
});

describe('switches', () => {
  beforeEach(() => fakeApi.respond('GET /me/notification-settings', { disabledKinds: [] }));

  it('turns one kind off', async () => {
    await renderApp({ url: '/settings/notifications', session: memberSession });

    await user.press(await screen.findByRole('switch', { name: 'Saved shows' }));

    expect(fakeApi.getRequests('PUT /me/notification-settings/saved_event')[0].body).toEqual({
      isEnabled: false,
    });
  });

  it('explains a denied reminder permission', async () => {
    useFakeRemindersStore.setState({ permission: 'denied' });

    await renderApp({ url: '/settings/notifications', session: memberSession });

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const savedEvent = createEvent({ startsInHours: 48 });
  const staleReminder = { eventId: 'unsaved-event', title: '', body: '', timestamp: 0 };

  async function startWithSavedEvents(events = [savedEvent], disabledKinds: string[] = []) {
    useFakeRemindersStore.setState({ permission: 'granted', scheduled: [staleReminder] });
    fakeApi.respond('GET /me/notification-settings', { disabledKinds });
    fakeApi.respond('GET /me/saved-events', createPage(events));
    await renderApp({ session: memberSession });
    await waitFor(() => expect(getScheduledReminders()).not.toContain(staleReminder));
  }

  function getScheduledReminders() {
    return useFakeRemindersStore.getState().scheduled;
  }

  it('schedules one two hours before a saved event', async () => {
    await startWithSavedEvents();

    expect(getScheduledReminders()).toMatchObject([
      { eventId: 'event-1', timestamp: Date.parse(savedEvent.startsAt) - 2 * HOUR_MS },
    ]);
  });

  it('names no estimated time', async () => {
    await startWithSavedEvents([{ ...savedEvent, isStartEstimated: true }]);

    expect(getScheduledReminders()).toMatchObject([{ title: 'Velvet Static is today' }]);
  });

  it('schedules none for a cancelled or a live event', async () => {
    await startWithSavedEvents([{ ...savedEvent, status: 'cancelled' }, createEvent()]);

    expect(getScheduledReminders()).toEqual([]);
  });

  it('schedules none while the switch is off', async () => {
    await startWithSavedEvents([savedEvent], ['saved_event']);

    expect(getScheduledReminders()).toEqual([]);
  });

  it('cancels them at sign-out', async () => {
    await startWithSavedEvents();

    await act(async () => endSession());
    await advanceTime(1000);

    expect(getScheduledReminders()).toEqual([]);
  });

  it('opens the event of a pressed reminder', async () => {
    await startWithSavedEvents();

    await act(async () => pressFakeReminder('event-1'));

    expect(screen).toHavePathname('/events/event-1');
  });
});
