import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server } from 'socket.io';

export interface EchoServer {
  io: Server;
  port: number;
  /** The Authorization header of each connection attempt. */
  authorizations: (string | undefined)[];
  authentication: 'accept' | 'refuse' | 'ignore';
}

/** Starts a Socket.IO server on loopback that keeps order rooms and echoes `typing` to them. */
export async function startEchoServer(port = 0): Promise<EchoServer> {
  const httpServer = createServer();
  const io = new Server(httpServer, { serveClient: false });
  const server: EchoServer = { io, port, authorizations: [], authentication: 'accept' };

  io.use((socket, next) => {
    server.authorizations.push(socket.handshake.headers.authorization);
    if (server.authentication !== 'ignore') {
      next(server.authentication === 'refuse' ? new Error('unauthorized') : undefined);
    }
  });
  io.on('connection', socket => {
    socket.on('order:join', ({ orderId }) => socket.join(`order:${orderId}`));
    socket.on('order:leave', ({ orderId }) => socket.leave(`order:${orderId}`));
    socket.on('typing', payload => io.to(`order:${payload.orderId}`).emit('typing', payload));
  });

  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  server.port = (httpServer.address() as AddressInfo).port;
  return server;
}
