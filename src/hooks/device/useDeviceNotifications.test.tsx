import { quitApp } from '@test/interactions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Button } from 'react-native';
import { buildShift, parseTime } from '@test/fakeServer/builders';
import { buildPage } from '@test/fakeServer/responses';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { ReminderRow } from '@/components/settings/ReminderRow';
import { useSession } from '@/contexts/SessionContext';
import { useDeviceNotifications } from './useDeviceNotifications';
import { useLiveUpdates } from './useLiveUpdates';

const shift = buildShift({ start: parseTime('01-09 07:00') });
const appStateListeners = new Set();

function SubjectScreen() {
  useLiveUpdates();
  useDeviceNotifications();
  return (
    <>
      <ReminderRow shift={shift} />
      <Button title="Sign out" onPress={useSession().signOut} />
    </>
  );
}

function createContextWithShift() {
  const context = createTestContext();
  context.server.shifts = [shift];
  return context;
}

function waitForReminders({ services }, expectedLocalTimes) {
  return waitFor(() =>
    expect(
      services.reminders.scheduled.map(({ fireAt }) =>
        new Date(fireAt).toISOString(),
      ),
    ).toEqual(expectedLocalTimes.map(parseTime)),
  );
}

async function renderWithReminder(context = createContextWithShift()) {
  await renderScreen(context, SubjectScreen);
  await waitForReminders(context, ['01-09 06:00']);
  return context;
}

function getSocket({ services }) {
  return services.createSocket.sockets.at(-1);
}

function setAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    appStateListeners.forEach((listener) => listener(state)),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('reminders', () => {
  it('follow a live change of the assignee', async () => {
    const context = await renderWithReminder();
    function reassignShift(assigneeId) {
      context.server.shifts = [{ ...shift, assigneeId }];
      getSocket(context).receiveMessage({
        type: 'update',
        topic: 'member_shifts',
      });
    }

    reassignShift('theo');
    await waitForReminders(context, []);
    reassignShift('dana');
    await waitForReminders(context, ['01-09 06:00']);
  });

  it('use the offset set for one shift', async () => {
    const context = await renderWithReminder();

    fireEvent.press(screen.getByText('Set reminder'));
    fireEvent.press(screen.getByText('2 hours before'));

    await screen.findByText('2 hours before, at 05:00');
    await waitForReminders(context, ['01-09 05:00']);
  });

  it('are removed when the organization disallows the category', async () => {
    const context = await renderWithReminder();

    context.server.organization.allowedNotifyCategories = ['swap'];
    getSocket(context).receiveMessage({
      type: 'update',
      topic: 'organization',
    });

    await waitForReminders(context, []);
  });

  it('are rebuilt from the cache after an offline start on a later day', async () => {
    const context = createContextWithShift();
    context.server.shifts.push(
      buildShift({
        start: parseTime('01-25 07:00'),
        end: parseTime('01-25 19:00'),
      }),
    );
    await renderWithReminder(context);
    await quitApp();
    context.services.network.setOnline(false);
    jest.setSystemTime(new Date(parseTime('01-15 12:00')));

    await renderScreen(context, SubjectScreen);

    await waitForReminders(context, ['01-25 06:00']);
  });

  it('are scheduled on return from granting permission in the phone settings', async () => {
    const context = createContextWithShift();
    context.services.reminders.permission = 'blocked';
    await renderScreen(context, SubjectScreen);
    await screen.findByText('Allow notifications first');

    await setAppState('background');
    context.services.reminders.permission = 'granted';
    await setAppState('active');

    await waitForReminders(context, ['01-09 06:00']);
  });

  it('are removed at sign-out', async () => {
    const context = await renderWithReminder();

    fireEvent.press(screen.getByText(/sign out/i));

    await waitForReminders(context, []);
  });

  it('are removed when the session is revoked', async () => {
    const context = await renderWithReminder();

    context.server.setError('get', '/me', 401, 'unauthenticated');
    getSocket(context).listeners.onClose(4401);

    await screen.findByText('Signed out');
    await waitForReminders(context, []);
  });
});

describe('push token', () => {
  it('is registered again when the platform rotates it', async () => {
    const { push } = (await renderWithReminder()).services;

    await act(async () => push.rotateToken('rotated-token'));

    expect([...push.registeredTokens]).toEqual([
      'device-token',
      'rotated-token',
    ]);
  });

  it('is unregistered and revoked at sign-out', async () => {
    const { push } = (await renderWithReminder()).services;

    fireEvent.press(screen.getByText(/sign out/i));

    await screen.findByText('Signed out');
    expect(push).toMatchObject({
      registeredTokens: new Set(),
      isTokenRevoked: true,
    });
  });
});

describe('live updates', () => {
  it('close the socket in the background', async () => {
    const context = await renderWithReminder();

    await setAppState('background');

    expect(getSocket(context).isClosed).toBe(true);
    await setAppState('active');
  });

  it('refetch what changed during its first load', async () => {
    const context = createContextWithShift();
    const { server } = context;
    let finishFirstLoad;
    server.setHandler(
      'get',
      '/shifts',
      () => new Promise((resolve) => (finishFirstLoad = resolve)),
    );
    await renderScreen(context, SubjectScreen);
    await waitFor(() => expect(finishFirstLoad).toBeDefined());

    server.setHandler('get', '/shifts', () => buildPage([shift]));
    getSocket(context).receiveMessage({ type: 'ready' });
    finishFirstLoad(buildPage([]));

    await waitForReminders(context, ['01-09 06:00']);
  });

  it('refetch what changed while the socket was down', async () => {
    const context = await renderWithReminder();
    getSocket(context).listeners.onClose(1013);
    context.server.shifts = [{ ...shift, start: parseTime('01-09 09:00') }];

    await waitFor(() => expect(getSocket(context).isClosed).toBe(false));
    getSocket(context).receiveMessage({ type: 'ready' });

    await waitForReminders(context, ['01-09 08:00']);
  });
});
