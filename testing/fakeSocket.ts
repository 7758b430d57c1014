import { act } from '@testing-library/react-native';

import type { SocketEventName, SocketEventPayload } from '@/shared/socket';

type EventListener = (name: string, payload: unknown) => void;

const openSockets = new Set<FakeClientSocket>();

/** The part of Socket.IO's client that `SocketClient` uses. */
class FakeClientSocket {
  connected = false;
  eventListener: EventListener | null = null;

  on(name: string, listener: () => void): void {
    if (name === 'connect') {
      Promise.resolve().then(() => {
        this.connected = openSockets.has(this);
        if (this.connected) {
          listener();
        }
      });
    }
  }

  onAny(listener: EventListener): void {
    this.eventListener = listener;
  }

  emit(name: string, payload: unknown): void {
    fakeSocket.clientEvents.push({ name, payload });
  }

  off = (): this => this;

  offAny = (): this => this;

  disconnect(): void {
    openSockets.delete(this);
  }
}

export function createFakeSocket(): FakeClientSocket {
  const socket = new FakeClientSocket();
  openSockets.add(socket);
  return socket;
}

/** The server's end of the app's socket. */
export const fakeSocket = {
  /** The events that the app has sent, oldest first. */
  clientEvents: [] as { name: string; payload: unknown }[],

  getConnectionCount: (): number => openSockets.size,

  async emitToApp<Name extends SocketEventName>(
    name: Name,
    payload: SocketEventPayload<Name>,
  ): Promise<void> {
    await act(async () => openSockets.forEach(socket => socket.eventListener?.(name, payload)));
  },

  reset(): void {
    openSockets.clear();
    this.clientEvents = [];
  },
};
