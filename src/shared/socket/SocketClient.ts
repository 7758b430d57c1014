import type { UnknownAction } from '@reduxjs/toolkit';
import { io, type Socket } from 'socket.io-client';

import type { AppConfig } from '@/config';
import type { Unsubscribe } from '@/services';
import { getBackoffDelayMs } from '@/shared/api/core/backoff';
import { createAuthHeaders } from '@/shared/api/core/sendRequest';

import { socketConnected, socketEventReceived, socketRejected } from './socketEvents';

/** Socket.IO's own timeout ends before authentication, which a failing server may not answer. */
export const CONNECT_TIMEOUT_MS = 20_000;

/** Keeps one connection open, rejoins its rooms, and dispatches what it receives as actions. */
export class SocketClient {
  private socket: Socket | null = null;
  private token: string | null = null;
  private failureCount = 0;
  /** The connect timeout while connecting, and the backoff between attempts. */
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriberCountByOrderId = new Map<string, number>();

  constructor(
    private readonly config: AppConfig,
    private readonly dispatch: (action: UnknownAction) => void,
  ) {}

  /** Connects without waiting for the backoff, unless `token` is connected or connecting. */
  connect(token: string): void {
    if (this.token !== token || this.socket === null) {
      this.disconnect();
      this.token = token;
      this.openSocket();
    }
  }

  disconnect(): void {
    this.closeSocket();
    this.failureCount = 0;
  }

  /** Stays in the order's room until every caller has unsubscribed. */
  subscribeToOrder(orderId: string): Unsubscribe {
    if (this.addSubscribers(orderId, 1) === 1) {
      this.joinRoom(orderId);
    }
    return () => {
      if (this.addSubscribers(orderId, -1) === 0) {
        this.subscriberCountByOrderId.delete(orderId);
        this.emitIfConnected('order:leave', { orderId });
      }
    };
  }

  emitTyping(orderId: string): void {
    this.emitIfConnected('typing', { orderId });
  }

  private openSocket(): void {
    this.socket = io(this.config.apiUrl, {
      transports: this.config.socketTransports,
      extraHeaders: createAuthHeaders(this.token),
      forceNew: true,
      // Socket.IO's own reconnection stops when the server refuses or closes the connection.
      reconnection: false,
    });
    this.reconnectTimer = setTimeout(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
    this.socket.on('connect', () => {
      clearTimeout(this.reconnectTimer);
      this.failureCount = 0;
      this.subscriberCountByOrderId.forEach((_count, orderId) => this.joinRoom(orderId));
      this.dispatch(socketConnected());
    });
    this.socket.on('connect_error', () => this.scheduleReconnect());
    this.socket.on('disconnect', () => this.scheduleReconnect());
    this.socket.onAny((name: string, payload: unknown) => {
      this.dispatch(socketEventReceived({ name, payload }));
    });
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.off().offAny().disconnect();
    this.socket = null;
  }

  private scheduleReconnect(): void {
    const isRejectedByServer = this.socket?.active === false;
    this.closeSocket();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.openSocket(), getBackoffDelayMs(this.failureCount));
    if (isRejectedByServer) {
      this.dispatch(socketRejected());
    }
  }

  private addSubscribers(orderId: string, change: number): number {
    const subscriberCount = (this.subscriberCountByOrderId.get(orderId) ?? 0) + change;
    this.subscriberCountByOrderId.set(orderId, subscriberCount);
    return subscriberCount;
  }

  private joinRoom(orderId: string): void {
    this.emitIfConnected('order:join', { orderId });
  }

  /** Socket.IO would buffer the event and send it after connecting, when it is out of date. */
  private emitIfConnected(name: string, payload: { orderId: string }): void {
    if (this.socket?.connected) {
      this.socket.emit(name, payload);
    }
  }
}
