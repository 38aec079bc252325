import type { ServerEvent } from '@/types/api';

import type { Socket } from '../socket';
import type { Services, Unsubscribe } from '../types';
import type { Api } from './api';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

type EventHandlers = {
  onEvent(event: ServerEvent): void;
  onUnauthorized(): void;
};

/** Keeps a WebSocket to `/events` open, reconnecting with exponential backoff. */
export function subscribeToEvents(
  services: Services,
  api: Api,
  handlers: EventHandlers,
): Unsubscribe {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/events`;
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let isSubscribed = true;

  function scheduleReconnect(): void {
    if (!isSubscribed) return;
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  async function openSocket(token: string): Promise<void> {
    if (!isSubscribed) return;
    socket = services.openSocket(url, {
      onOpen: () => socket?.send(JSON.stringify({ token })),
      onMessage(text) {
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        if (isSubscribed) handlers.onEvent(JSON.parse(text) as ServerEvent);
      },
      onClose(code) {
        if (isSubscribed && code === UNAUTHORIZED_CLOSE_CODE) handlers.onUnauthorized();
        scheduleReconnect();
      },
    });
  }

  function connectSocket(): void {
    api.runWithToken(openSocket).catch(scheduleReconnect);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
