import { ACCESS_CLOSE_CODE, type ServerFrame } from '@gym/contract/live';
import { hasRole } from '@gym/contract/roles';
import type { WebSocket } from '@fastify/websocket';
import type { Actor } from '../../http/server.ts';
import type { Audience } from './publishLiveEvent.ts';

interface Connection {
  socket: WebSocket;
  actor: Actor;
  isPongPending: boolean;
}

/** The authenticated sockets of this process. */
export interface SocketRegistry {
  addSocket(socket: WebSocket, actor: Actor): void;
  sendFrame(audience: Audience, frame: ServerFrame): void;
  closeUserSockets(userId: string, authSessionId?: string): void;
  /** Drops the sockets that did not answer the previous heartbeat, which also bounds their send buffers. */
  sendHeartbeat(): void;
}

export function createSocketRegistry(): SocketRegistry {
  const connections = new Set<Connection>();

  function findConnections(audience: Audience): Connection[] {
    if (audience === 'everyone') {
      return [...connections];
    }
    if (audience === 'staff') {
      return [...connections].filter(({ actor }) => hasRole(actor.role, 'staff'));
    }
    const userIds = new Set(audience.userIds);
    return [...connections].filter(({ actor }) => userIds.has(actor.id));
  }

  function sendFrame(audience: Audience, frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    for (const { socket } of findConnections(audience)) {
      socket.send(text);
    }
  }

  return {
    sendFrame,

    addSocket(socket, actor) {
      if (socket.readyState !== socket.OPEN) {
        return;
      }
      const connection = { socket, actor, isPongPending: false };
      connections.add(connection);
      socket.on('pong', () => (connection.isPongPending = false));
      socket.once('close', () => connections.delete(connection));
    },

    closeUserSockets(userId, authSessionId) {
      for (const { socket, actor } of findConnections({ userIds: [userId] })) {
        if (authSessionId === undefined || authSessionId === actor.authSessionId) {
          socket.close(ACCESS_CLOSE_CODE);
        }
      }
    },

    sendHeartbeat() {
      for (const connection of connections) {
        if (connection.isPongPending) {
          connection.socket.terminate();
        } else {
          connection.isPongPending = true;
          connection.socket.ping();
        }
      }
      // An app cannot observe pings, so it watches for this frame.
      sendFrame('everyone', { type: 'heartbeat' });
    },
  };
}
