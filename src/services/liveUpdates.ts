import type { LiveAuthentication, LiveMessage, LiveTopic } from './api/schema';
import type { Socket } from './device/socket';
import type { Services } from './types';

interface LiveUpdateListeners {
  /** Updates may have been missed before this call. */
  onReady(): void;
  /** Called once for a burst of updates. */
  onTopics(topics: LiveTopic[]): void;
  onUnauthenticated(): void;
}

type Timer = ReturnType<typeof setTimeout>;

const burstWindowMs = 400;
const minReconnectDelayMs = 1000;
const maxReconnectDelayMs = 30_000;
/** The server sends a heartbeat every 25 seconds. */
const idleTimeoutMs = 60_000;
const closeCodeUnauthenticated = 4401;

/** The random half keeps all phones from returning at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    minReconnectDelayMs * 2 ** failureCount,
    maxReconnectDelayMs,
  );
  return (delayMs * (1 + Math.random())) / 2;
}

/** Keeps a socket open for the session `token`. Returns the function that disconnects. */
export function connectLiveUpdates(
  { apiUrl, createSocket }: Pick<Services, 'apiUrl' | 'createSocket'>,
  token: string,
  listeners: LiveUpdateListeners,
): () => void {
  const pendingTopics = new Set<LiveTopic>();
  let socket: Socket;
  let failureCount = 0;
  let burstTimer: Timer | undefined;
  let idleTimer: Timer | undefined;
  let reconnectTimer: Timer | undefined;

  function openSocket(): void {
    socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () =>
        socket.send(JSON.stringify({ token } satisfies LiveAuthentication)),
      onMessage: (text) => handleMessage(JSON.parse(text)),
      onClose(code) {
        scheduleReconnect();
        if (code === closeCodeUnauthenticated) listeners.onUnauthenticated();
      },
    });
    restartIdleTimer();
  }

  function handleMessage({ type, topic }: LiveMessage): void {
    restartIdleTimer();
    if (type === 'ready') {
      failureCount = 0;
      listeners.onReady();
    }
    if (!topic) return;
    if (pendingTopics.size === 0)
      burstTimer = setTimeout(flushTopics, burstWindowMs);
    pendingTopics.add(topic);
  }

  function flushTopics(): void {
    const topics = [...pendingTopics];
    pendingTopics.clear();
    listeners.onTopics(topics);
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(scheduleReconnect, idleTimeoutMs);
  }

  function scheduleReconnect(): void {
    clearTimeout(idleTimer);
    socket.close();
    reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  openSocket();
  return () => {
    [burstTimer, idleTimer, reconnectTimer].forEach((timer) =>
      clearTimeout(timer),
    );
    socket.close();
  };
}
