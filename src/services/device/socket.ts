export type SocketFactory = (url: string) => Pick<WebSocket, 'close'>;

export const createDeviceSocket: SocketFactory = (url) => new WebSocket(url);
