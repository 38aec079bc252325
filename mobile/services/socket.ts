export type SocketHandlers = {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open. */
  onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export const openWebSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);
  return socket;
};
