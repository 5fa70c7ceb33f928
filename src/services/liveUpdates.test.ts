import { createFakeSocketFactory } from '@test/fakes/socket';
import { connectLiveUpdates } from './liveUpdates';

const closeCodeAbnormal = 1006;

function startConnection({ randomValue = 1 } = {}) {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const createSocket = createFakeSocketFactory();
  const listeners = {
    onReady: jest.fn(),
    onTopics: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const disconnect = connectLiveUpdates(
    { apiUrl: 'https://turnout.test', createSocket },
    'session-token',
    listeners,
  );
  return { sockets: createSocket.sockets, disconnect, ...listeners };
}

function measureReconnectDelayMs(sockets) {
  const closeTime = Date.now();
  sockets.at(-1).listeners.onClose(closeCodeAbnormal);
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first message and not in the URL', () => {
  const [socket] = startConnection().sockets;

  socket.listeners.onOpen();

  expect(socket.url).toBe('wss://turnout.test/live');
  expect(socket.sentMessages).toEqual([{ token: 'session-token' }]);
});

it('reports a burst of updates once', () => {
  const { sockets, onTopics } = startConnection();

  for (const topic of ['requests', 'member_shifts', 'requests']) {
    sockets[0].receiveMessage({ type: 'update', topic });
    jest.advanceTimersByTime(100);
  }
  jest.advanceTimersByTime(700);

  expect(onTopics.mock.calls).toEqual([[['requests', 'member_shifts']]]);
});

it('doubles the reconnect delay up to 30 seconds', () => {
  const { sockets } = startConnection();

  const delaysMs = Array.from({ length: 7 }, () =>
    measureReconnectDelayMs(sockets),
  );

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('shortens the reconnect delay by up to half at random', () => {
  const { sockets } = startConnection({ randomValue: 0 });

  expect(measureReconnectDelayMs(sockets)).toBe(500);
});

it('resets the reconnect delay once the server is ready', () => {
  const { sockets } = startConnection();
  measureReconnectDelayMs(sockets);

  sockets[1].receiveMessage({ type: 'ready' });

  expect(measureReconnectDelayMs(sockets)).toBe(1000);
});

it('replaces a socket 60 seconds after its last heartbeat', () => {
  const { sockets } = startConnection();
  jest.advanceTimersByTime(25_000);
  sockets[0].receiveMessage({ type: 'heartbeat' });

  jest.advanceTimersByTime(59_000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
  jest.advanceTimersByTime(2000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('does not reconnect after disconnect', () => {
  const { sockets, disconnect } = startConnection();
  sockets[0].listeners.onClose(closeCodeAbnormal);

  disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
