import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { getSession } from '@/stores/sessionStore';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { fakeApi } from '@test/fakeApi';
import { createEvent } from '@test/fixtures/events';
import { createUser } from '@test/fixtures/users';
import { memberSession, pressButton, renderApp, restartApp } from '@test/renderApp';
import { typeInto } from '@test/typeInto';

const EMAIL = 'sam@example.com';
const CODE = 'ABCD2345';
const LINK = `/sign-in?email=sam%40example.com&code=${CODE}`;

function respondWithSession(route: string, user = createUser()) {
  fakeApi.respond(route, { token: memberSession.token, user });
}

function getBodies(route: string) {
  return fakeApi.getRequests(route).map((request) => request.body);
}

async function requestLink() {
  await typeInto('E-mail address', EMAIL);
  await pressButton('E-mail me a link');
  await screen.findByText('Check your e-mail');
}

async function submitCode(code = CODE) {
  await typeInto('Code', code);
  await pressButton('Sign in');
}

beforeEach(() => {
  fakeApi.respond('POST /auth/magic');
  respondWithSession('POST /auth/verify');
  respondWithSession('POST /auth/password');
});

describe('with a code', () => {
  it('sends the link to the trimmed, lower-case address', async () => {
    await renderApp({ url: '/sign-in' });

    await typeInto('E-mail address', ' Sam@Example.com ');
    await pressButton('E-mail me a link');

    expect(getBodies('POST /auth/magic')).toEqual([{ email: EMAIL }]);
  });

  it('explains an invalid address beside its field', async () => {
    await renderApp({ url: '/sign-in' });

    await typeInto('E-mail address', 'sam');
    await pressButton('E-mail me a link');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('keeps the address and explains the failure when offline', async () => {
    useFakeNetworkStore.setState({ connection: 'offline' });
    await renderApp({ url: '/sign-in' });

    await typeInto('E-mail address', EMAIL);
    await pressButton('E-mail me a link');

    expect(await screen.findByRole('alert', { name: /can’t reach Houselights/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('accepts a code typed in lower case with a space', async () => {
    await renderApp({ url: '/sign-in' });
    await requestLink();

    await submitCode('abcd 2345');

    expect(getBodies('POST /auth/verify')).toEqual([{ email: EMAIL, code: CODE, password: null }]);
  });

  it('keeps the session after a restart', async () => {
    await renderApp({ url: '/sign-in' });
    await requestLink();
    await submitCode();

    await restartApp();

    expect(getSession()).toEqual(memberSession);
  });

  it('shows the server’s reason for refusing a code', async () => {
    fakeApi.reject('POST /auth/verify', 422, 'invalid_code', 'That code is wrong.');
    await renderApp({ url: '/sign-in' });
    await requestLink();

    await submitCode();

    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  });

  it('confirms that a new code was sent', async () => {
    await renderApp({ url: '/sign-in' });
    await requestLink();

    await pressButton('Send a new code');

    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  });

  it('returns to the typed address for a correction', async () => {
    await renderApp({ url: '/sign-in' });
    await requestLink();

    await pressButton('Use another address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('resumes the action that opened sign-in', async () => {
    fakeApi.respond('GET /events/event-1', createEvent());
    await renderApp({ url: '/events/event-1' });
    await pressButton('Save');
    await requestLink();

    await submitCode();

    await waitFor(() => expect(fakeApi.getRequests('PUT /events/event-1/save')).toHaveLength(1));
  });
});

describe('with a link', () => {
  it('signs in at once when this screen asked for the link', async () => {
    await renderApp({ url: '/sign-in' });
    await requestLink();

    await act(() => router.navigate(LINK));

    await waitFor(() => expect(getSession()).toEqual(memberSession));
  });

  it('names the account and waits for a tap on a cold start', async () => {
    await renderApp({ url: LINK });

    expect(await screen.findByText(/Continue as sam@example.com/)).toBeOnTheScreen();
    expect(getBodies('POST /auth/verify')).toEqual([]);
  });

  it('signs in with one tap on a cold start', async () => {
    await renderApp({ url: LINK });

    await pressButton('Sign in');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(getSession()).toEqual(memberSession);
  });

  it('does not switch the account of a signed-in member', async () => {
    await renderApp({ url: LINK, session: memberSession });

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });
});

describe('with a password', () => {
  async function openPasswordForm() {
    await renderApp({ url: '/sign-in' });
    await typeInto('E-mail address', EMAIL);
    await pressButton('Use a password');
  }

  it('signs in with the address typed before switching', async () => {
    await openPasswordForm();

    await typeInto('Password', 'correct horse');
    await pressButton('Sign in');

    expect(getBodies('POST /auth/password')).toEqual([{ email: EMAIL, password: 'correct horse' }]);
  });

  it('shows the server’s reason for refusing a password', async () => {
    fakeApi.reject('POST /auth/password', 401, 'invalid_credentials', 'They don’t match.');
    await openPasswordForm();

    await typeInto('Password', 'wrong password');
    await pressButton('Sign in');

    expect(await screen.findByText('They don’t match.')).toBeOnTheScreen();
  });

  it('resets the password with a code', async () => {
    await openPasswordForm();
    await pressButton('Set or reset your password');

    await typeInto('Code', CODE);
    await typeInto('New password', 'battery staple');
    await pressButton('Save password');

    expect(getBodies('POST /auth/verify')).toEqual([
      { email: EMAIL, code: CODE, password: 'battery staple' },
    ]);
  });

  it('refuses a new password over 72 bytes', async () => {
    await openPasswordForm();
    await pressButton('Set or reset your password');

    await typeInto('New password', 'é'.repeat(37));
    await pressButton('Save password');

    expect(await screen.findByText(/That password is too long/)).toBeOnTheScreen();
  });
});

describe('as a new member', () => {
  async function openNameStep() {
    respondWithSession('POST /auth/verify', createUser({ acceptsRules: false }));
    fakeApi.respond('PATCH /me', createUser());
    await renderApp({ url: LINK });
    await pressButton('Sign in');
    await screen.findByText('What should fans call you?');
  }

  it('shows the rules and the rankings notice before any session starts', async () => {
    await openNameStep();

    expect(screen.getByText('Community rules')).toBeOnTheScreen();
    expect(screen.getByText(/appear in fan rankings/)).toBeOnTheScreen();
    expect(getSession()).toBeNull();
  });

  it('saves the name and the agreement under the new token', async () => {
    await openNameStep();

    await typeInto('Display name', 'Noor');
    await pressButton('Agree and continue');

    expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
      { body: { displayName: 'Noor', acceptsRules: true }, authorization: 'Bearer member-token' },
    ]);
  });

  it('continues to the first-run steps', async () => {
    await openNameStep();

    await typeInto('Display name', 'Noor');
    await pressButton('Agree and continue');

    await waitFor(() => expect(screen).toHavePathname('/welcome'));
  });

  it('refuses a name of two characters', async () => {
    await openNameStep();

    await typeInto('Display name', 'No');
    await pressButton('Agree and continue');

    expect(await screen.findByText('Use 3 to 30 characters.')).toBeOnTheScreen();
  });
});

it('opens sign-in when the server refuses the session', async () => {
  fakeApi.reject('GET /me', 401, 'unauthorized');

  await renderApp({ url: '/settings', session: memberSession });

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});
