import type { LiveMessage } from '@/services/api/schema';
import type { Socket, SocketListeners } from '@/services/device/socket';

class FakeSocket implements Socket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listeners: SocketListeners,
  ) {}

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message: LiveMessage) {
    this.listeners.onMessage(JSON.stringify(message));
  }
}

/** The factory's `sockets` lists what it has created, oldest first. */
export function createFakeSocketFactory() {
  const sockets: FakeSocket[] = [];
  function createSocket(url: string, listeners: SocketListeners) {
    const socket = new FakeSocket(url, listeners);
    sockets.push(socket);
    return socket;
  }
  return Object.assign(createSocket, { sockets });
}
