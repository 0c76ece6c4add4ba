import { screen } from 'expo-router/testing-library';

import type { AuditLogEntry } from '@/api/generated';
import { createPage, fakeApi } from '@test/fakeApi';
import { createEvent, createVenue } from '@test/fixtures/events';
import {
  createModeratedMember,
  createReportedMedia,
  renderAsModerator,
} from '@test/fixtures/moderation';
import { createUser } from '@test/fixtures/users';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';
import { typeInto } from '@test/typeInto';

const pendingEvent = createEvent({ id: 'pending-1', status: 'pending', title: 'Juno Park' });

async function renderQueue(name: string) {
  await renderAsModerator('/moderation');
  await pressButton(name);
}

function getSentBody(route: string) {
  return fakeApi.getRequests(route)[0]?.body;
}

it('requests no queue for a member', async () => {
  fakeApi.respond('GET /me', createUser());

  await renderApp({ url: '/moderation', session: memberSession });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /moderation/reports')).toEqual([]);
});

describe('reports', () => {
  beforeEach(() => fakeApi.respond('GET /moderation/reports', createPage([createReportedMedia()])));

  it('groups equal reasons', async () => {
    await renderAsModerator('/moderation');

    expect(await screen.findByText('Spam ×2')).toBeOnTheScreen();
  });

  it('empties the queue after a dismissal', async () => {
    fakeApi.respond('POST /moderation/reports/report-1/dismiss', () =>
      fakeApi.respond('GET /moderation/reports', createPage([])),
    );
    await renderAsModerator('/moderation');

    await pressButton('Dismiss');

    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  });

  it('upholds after a confirmation', async () => {
    await renderAsModerator('/moderation');

    await pressButton('Uphold');
    await answerDialog('Uphold');

    expect(fakeApi.getRequests('POST /moderation/reports/report-1/uphold')).toHaveLength(1);
  });

  it('suspends the owner with a reason', async () => {
    await renderAsModerator('/moderation');

    await pressButton('Suspend Noor');
    await typeInto('Reason', 'Repeated spam');
    await pressButton('Suspend member');

    expect(getSentBody('POST /moderation/members/other-member-id/suspend')).toEqual({
      reason: 'Repeated spam',
    });
  });
});

describe('pending events', () => {
  beforeEach(() =>
    fakeApi.respond('GET /moderation/events', createPage([{ ...pendingEvent, proposer: null }])),
  );

  it('approves an event', async () => {
    await renderQueue('Events');

    await pressButton('Approve');

    expect(fakeApi.getRequests('POST /moderation/events/pending-1/approve')).toHaveLength(1);
  });

  it('does not reject without a reason', async () => {
    await renderQueue('Events');

    await pressButton('Reject');
    await pressButton('Reject event');

    expect(await screen.findByRole('alert')).toHaveTextContent('Give a reason.');
    expect(fakeApi.getRequests('POST /moderation/events/pending-1/reject')).toEqual([]);
  });

  it('saves a correction of the venue', async () => {
    fakeApi.respond('GET /events/pending-1', pendingEvent);
    await renderQueue('Events');

    await pressButton('Edit details');
    await pressButton('Correct its name or position');
    await typeInto('Venue name', 'Astra Kulturhaus');
    await pressButton('Save');

    expect(getSentBody('PUT /moderation/events/pending-1')).toMatchObject({
      correctsVenue: true,
      venue: { name: 'Astra Kulturhaus', lat: 52.5075 },
    });
  });
});

describe('duplicates', () => {
  beforeEach(() => {
    const secondEvent = { ...pendingEvent, venue: createVenue({ name: 'Lido' }) };
    const suggestion = { id: 'pair-1', firstEvent: createEvent(), secondEvent };
    fakeApi.respond('GET /moderation/duplicates', createPage([suggestion]));
  });

  it('merges the other event into the one that is kept', async () => {
    await renderQueue('Duplicates');

    await pressButton(/^Keep Velvet Static/);
    await answerDialog('Merge');

    expect(getSentBody('POST /moderation/events/pending-1/merge')).toEqual({
      targetEventId: 'event-1',
    });
  });

  it('cannot keep a pending event', async () => {
    await renderQueue('Duplicates');

    expect(await screen.findByRole('button', { name: /^Keep Juno Park/ })).toBeDisabled();
  });
});

describe('Event detail', () => {
  beforeEach(() => fakeApi.respond('GET /events/event-1', createEvent()));

  it('has no moderator controls for a member', async () => {
    fakeApi.respond('GET /me', createUser());

    await renderApp({ url: '/events/event-1', session: memberSession });

    await screen.findByRole('button', { name: /^Check in/ });
    expect(screen.queryByRole('button', { name: 'Moderate' })).toBeNull();
  });

  it('cancels the event after a confirmation', async () => {
    await renderAsModerator('/events/event-1');

    await pressButton('Moderate');
    await pressButton('Mark as cancelled');
    await answerDialog('Mark as cancelled');

    expect(fakeApi.getRequests('POST /moderation/events/event-1/cancel')).toHaveLength(1);
  });

  it('merges the event into one from the search', async () => {
    const target = createEvent({ id: 'event-2', title: 'Winter Tour' });
    fakeApi.respond('GET /search/events', createPage([createEvent(), target]));
    await renderAsModerator('/events/event-1');

    await pressButton('Moderate');
    await pressButton('Merge into another event');
    await pressButton(/^Winter Tour/);
    await answerDialog('Merge');

    expect(getSentBody('POST /moderation/events/event-1/merge')).toEqual({
      targetEventId: 'event-2',
    });
  });
});

it('revokes a check-in with a reason', async () => {
  const checkIn = { member: createModeratedMember(), method: 'location', distanceM: 40 };
  fakeApi.respond('GET /moderation/events/event-1/checkins', createPage([checkIn]));
  await renderAsModerator('/event-checkins?eventId=event-1');

  await pressButton('Revoke the check-in of Noor');
  await typeInto('Reason', 'Spoofed');
  await pressButton('Revoke check-in');

  expect(getSentBody('POST /moderation/events/event-1/checkins/other-member-id/revoke')).toEqual({
    reason: 'Spoofed',
  });
});

it('reinstates a suspended member', async () => {
  const member = createModeratedMember({ isSuspended: true });
  fakeApi.respond('GET /moderation/members', createPage([member]));
  await renderAsModerator('/moderation/members');

  await pressButton('Reinstate Noor');

  expect(fakeApi.getRequests('POST /moderation/members/other-member-id/reinstate')).toHaveLength(1);
});

it('describes an audit entry whose member was deleted', async () => {
  const entry: AuditLogEntry = {
    id: 'entry-1',
    action: 'suspend_member',
    moderator: { id: 'member-id', displayName: 'Morgan' },
    member: null,
    event: null,
    note: 'Spam',
    createdAt: '2026-01-02T12:00:00Z',
  };
  fakeApi.respond('GET /moderation/audit-log', createPage([entry]));

  await renderAsModerator('/moderation/log');

  expect(await screen.findByText('Suspended a deleted account')).toBeOnTheScreen();
});
