import { screen } from 'expo-router/testing-library';

import type { Attendance, EventDetail } from '@/api/generated';
import { fakeApi } from '@test/fakeApi';
import { createAttendance } from '@test/fixtures/catalogue';
import { createArtist, createEvent, createViewerState } from '@test/fixtures/events';
import { answerDialog, memberSession, pressButton, renderApp, user } from '@test/renderApp';

const attendedViewer = createViewerState({ hasSelfReportedAttendance: true });
const acts = [
  { ...createArtist(), isSeen: true },
  { ...createArtist({ id: 'artist-2', name: 'Juno Park' }), isSeen: true },
];

async function openEvent(overrides: Partial<EventDetail> = {}, attendance?: Partial<Attendance>) {
  const event = createEvent({ startsInHours: -100, viewer: attendedViewer, ...overrides });
  fakeApi.respond('GET /events/event-1', event);
  fakeApi.respond('GET /events/event-1/attendance', createAttendance(attendance));
  await renderApp({ url: '/events/event-1', session: memberSession });
}

async function typeNote(text: string) {
  await pressButton('Add a private note');
  await user.type(await screen.findByPlaceholderText(/^Who you went with/), text);
}

describe('I was there', () => {
  it('records the attendance of a past event', async () => {
    await openEvent({ viewer: createViewerState() });

    await pressButton('I was there');

    expect(await screen.findByText('You were there')).toBeOnTheScreen();
    expect(fakeApi.getRequests('PUT /events/event-1/attendance')).toHaveLength(1);
  });

  it('rolls back when the server refuses', async () => {
    fakeApi.reject('PUT /events/event-1/attendance', 422, 'error', 'This show was cancelled.');
    await openEvent({ viewer: createViewerState() });

    await pressButton('I was there');

    expect(await screen.findByText('This show was cancelled.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I was there' })).toBeOnTheScreen();
  });

  it.each([
    ['an upcoming event', createEvent({ startsInHours: 100 })],
    ['a cancelled event', createEvent({ startsInHours: -100, status: 'cancelled' })],
  ])('is not offered for %s', async (_description, event) => {
    await openEvent({ ...event, viewer: createViewerState() });

    await screen.findByText('Astra · Berlin');

    expect(screen.queryByRole('button', { name: 'I was there' })).not.toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openEvent();
    await pressButton(/^You were there/);

    await pressButton('Remove from my Catalogue');

    expect(fakeApi.getRequests('DELETE /events/event-1/attendance')).toHaveLength(1);
  });
});

describe('note', () => {
  it('is shown for an event with a check-in', async () => {
    await openEvent({ viewer: createViewerState({ checkinMethod: 'media' }) }, { note: 'Loud' });

    expect(await screen.findByRole('button', { name: 'Private note, Loud' })).toBeOnTheScreen();
  });

  it('is saved and the editor closes', async () => {
    fakeApi.respond('PUT /events/event-1/note', createAttendance());
    await openEvent();
    await typeNote('Loud');

    await pressButton('Save');

    expect(fakeApi.getRequests('PUT /events/event-1/note')[0]?.body).toEqual({ text: 'Loud' });
    expect(screen.queryByDisplayValue('Loud')).not.toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    fakeApi.reject('PUT /events/event-1/note', 422, 'error', 'That did not save.');
    await openEvent();
    await typeNote('Loud');

    await pressButton('Save');

    expect(await screen.findByText('That did not save.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Loud')).toBeOnTheScreen();
  });

  it('asks before discarding the text', async () => {
    await openEvent();
    await typeNote('Loud');

    await pressButton('Close');
    await answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Loud')).toBeOnTheScreen();
  });
});

describe('acts seen', () => {
  it('saves the acts that stay selected', async () => {
    await openEvent({}, { acts });
    await pressButton('Acts you saw, 2 of 2');
    await user.press(await screen.findByRole('checkbox', { name: 'Velvet Static' }));

    await pressButton('Save');

    expect(fakeApi.getRequests('PUT /events/event-1/seen-artists')[0]?.body).toEqual({
      artistIds: ['artist-2'],
    });
  });

  it('cannot be saved with no act', async () => {
    await openEvent({}, { acts });
    await pressButton('Acts you saw, 2 of 2');

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('private show', () => {
  async function chooseDelete() {
    fakeApi.respond('DELETE /private-events/event-1');
    await openEvent({ status: 'private', shareUrl: null, geofence: null });
    await pressButton(/^Your private show/);
    await pressButton('Delete show');
  }

  it('is deleted after a confirmation', async () => {
    await chooseDelete();

    await answerDialog('Delete');

    expect(await screen.findByText('Show deleted')).toBeOnTheScreen();
  });

  it('stays when the confirmation is cancelled', async () => {
    await chooseDelete();

    await answerDialog('Cancel');

    expect(fakeApi.getRequests('DELETE /private-events/event-1')).toHaveLength(0);
  });
});
