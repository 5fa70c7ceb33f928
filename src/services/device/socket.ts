export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export type SocketFactory = (url: string, listeners: SocketListeners) => Socket;

export const createDeviceSocket: SocketFactory = (url, listeners) => {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onmessage = (event) => listeners.onMessage(String(event.data));
  webSocket.onclose = (event) => listeners.onClose(event.code);
  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
    },
  };
};
