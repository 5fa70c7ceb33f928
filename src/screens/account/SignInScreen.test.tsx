import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { useSession } from '@/contexts/SessionContext';
import { MemberProviders } from '@/contexts/MemberProviders';
import { SignOutButton } from '@/components/account/SignOutButton';
import { EntryStore } from '@/services/punchQueue/entryStore';
import { saveSession } from '@/services/sessionStore';
import { SignInScreen } from './SignInScreen';

function SessionScreen() {
  return useSession().session ? (
    <MemberProviders>
      <SignOutButton />
    </MemberProviders>
  ) : (
    <SignInScreen />
  );
}

async function launchApp(context = createTestContext()) {
  await renderScreen(context, SessionScreen, { isSignedIn: false });
  return context;
}

async function submitCode(organizationCode = 'PINE-HARBOR') {
  fireEvent.changeText(
    await screen.findByLabelText('Organization code'),
    organizationCode,
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' })),
  );
}

/** Returns the query of the sign-in page. */
async function openPage({ services }) {
  await submitCode();
  await waitFor(() => expect(services.authBrowser.openedUrls).toHaveLength(1));
  return Object.fromEntries(services.authBrowser.openedUrls[0].searchParams);
}

function emitRedirect({ services }, state) {
  return act(async () =>
    services.authBrowser.emitRedirect(
      `turnout://auth?state=${state}&token=single-use`,
    ),
  );
}

function waitForSession({ services }) {
  return waitFor(async () =>
    expect(await services.tokenStore.getToken()).toBe('token-dana'),
  );
}

function storeWaitingPunch({ services }) {
  return new EntryStore(services.storage, 'dana').saveEntry({
    clientId: 'punch-1',
    kind: 'in',
    deviceTime: new Date().toISOString(),
    isReported: false,
    state: 'waiting',
    sequence: 1,
    position: null,
  });
}

it('exchanges the redirect with the verifier of its challenge', async () => {
  const context = await launchApp();
  const { state, codeChallenge } = await openPage(context);

  await emitRedirect(context, state);

  await waitForSession(context);
  const [{ body }] = context.server.listRequests('post', '/auth/token');
  expect(codeChallenge).toBe(`challenge-of-${body.codeVerifier}`);
});

it('exchanges a redirect once when it is reported twice', async () => {
  const context = await launchApp();
  const { state } = await openPage(context);

  await act(async () => {
    context.services.authBrowser.emitRedirect(
      `turnout://auth?state=${state}&token=single-use`,
    );
    context.services.authBrowser.emitRedirect(
      `turnout://auth?state=${state}&token=single-use`,
    );
  });

  await waitForSession(context);
  expect(context.server.listRequests('post', '/auth/token')).toHaveLength(1);
});

it('finishes a sign-in that started before the app was killed', async () => {
  const context = await launchApp();
  const { state } = await openPage(context);
  await screen.unmountAsync();
  await launchApp(context);

  await emitRedirect(context, state);

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

it('refuses a redirect with another state', async () => {
  const context = await launchApp();
  await openPage(context);

  await emitRedirect(context, 'another-state');

  expect(await screen.findByText(/That sign-in has expired/)).toBeVisible();
  expect(context.server.listRequests('post', '/auth/token')).toEqual([]);
});

it('shows "Not enrolled" and stores no token for a non-member', async () => {
  const context = await launchApp();
  context.server.setError('get', '/me', 404, 'not_enrolled');

  await emitRedirect(context, (await openPage(context)).state);

  expect(
    await screen.findByText('Not enrolled in this organization'),
  ).toBeVisible();
  expect(await context.services.tokenStore.getToken()).toBeNull();
});

it('reports an unknown organization code without opening the browser', async () => {
  const { server, services } = await launchApp();
  server.setError('get', '/auth/organization', 404, 'unknown_organization');

  await submitCode('NOWHERE');

  expect(
    await screen.findByText(/No organization has this code/),
  ).toBeVisible();
  expect(services.authBrowser.openedUrls).toEqual([]);
});

it('shows a spinner until the 15-second timeout, then Retry', async () => {
  const { services } = await launchApp();
  const timeout = new AbortController();
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(timeout.signal);
  jest
    .spyOn(services, 'fetch')
    .mockImplementationOnce(
      (_, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

  await submitCode();
  await screen.findByRole('button', { name: 'Sign in', busy: true });
  await act(async () => timeout.abort());

  expect(createTimeoutSignal).toHaveBeenCalledWith(15_000);
  expect(await screen.findByText(/taking too long/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('shows a toast when the server is unreachable, and continues on Retry', async () => {
  const { services } = await launchApp();
  jest
    .spyOn(services, 'fetch')
    .mockRejectedValueOnce(new Error('connection refused'));
  await submitCode();
  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(services.authBrowser.openedUrls).toHaveLength(1));
});

it('returns to Sign-in with an explanation after a 401', async () => {
  const context = createTestContext();
  await saveSession(context.services, { token: 'revoked', memberId: 'dana' });
  context.server.setError('get', '/me', 401, 'unauthenticated');

  await launchApp(context);

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(await context.services.tokenStore.getToken()).toBeNull();
});

it('names an unsent punch before and after signing out', async () => {
  const context = createTestContext();
  await saveSession(context.services, {
    token: 'token-dana',
    memberId: 'dana',
  });
  await storeWaitingPunch(context);
  context.server.setError('post', '/punches', 503, 'unavailable');
  await launchApp(context);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/1 punch has not been sent/)).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(
    await screen.findByText(/1 punch is waiting on this phone/),
  ).toBeVisible();
});

it('revokes the token at sign-out when the secure store cannot be written', async () => {
  const context = createTestContext();
  const { server, services } = context;
  await saveSession(services, { token: 'token-dana', memberId: 'dana' });
  jest
    .spyOn(services.signedOutTokenStore, 'setToken')
    .mockRejectedValue(new Error('write failed'));
  await launchApp(context);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() =>
    expect(server.listRequests('post', '/auth/sign-out')).toHaveLength(1),
  );
});

describe('after a sign-out without a connection', () => {
  async function signOutOffline() {
    const context = createTestContext();
    await saveSession(context.services, {
      token: 'token-dana',
      memberId: 'dana',
    });
    await launchApp(context);
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await act(async () => context.services.network.setOnline(false));
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('Organization code');
    return context;
  }

  it('revokes the token on reconnection', async () => {
    const { server, services } = await signOutOffline();

    await act(async () => services.network.setOnline(true));

    await waitFor(async () =>
      expect(await services.signedOutTokenStore.getToken()).toBeNull(),
    );
    expect(server.listRequests('post', '/auth/sign-out')).toHaveLength(1);
  });

  it('keeps the token for another attempt while the server fails', async () => {
    const { server, services } = await signOutOffline();
    server.setError('post', '/auth/sign-out', 503, 'unavailable');

    await act(async () => services.network.setOnline(true));

    await waitFor(() =>
      expect(server.listRequests('post', '/auth/sign-out')).toHaveLength(1),
    );
    expect(await services.signedOutTokenStore.getToken()).toBe('token-dana');
  });
});
