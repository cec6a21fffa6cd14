import { parseDoorRequest, type DoorReply } from '@gym/contract/doorProtocol';
import type { DoorLock } from './doorLock.ts';
import type { ServerClient } from './serverClient.ts';

type ConnectionHandle = number | string;

/** The reader's side of the protocol, independent of the radio. */
export interface DoorReader {
  subscribe(handle: ConnectionHandle, notify: (payload: string) => void): void;
  /** Resolves once the reply is ready, and never rejects. Only the first write of a connection is served. */
  write(handle: ConnectionHandle, payload: string): Promise<void>;
  /** The whole reply, or an empty string until there is one. */
  read(handle: ConnectionHandle): string;
  disconnect(handle: ConnectionHandle): void;
}

interface Connection {
  hasWritten: boolean;
  reply?: string;
  notify?: (payload: string) => void;
}

interface DoorReaderDependencies {
  serverClient: Pick<ServerClient, 'validateToken'>;
  doorLock: DoorLock;
  onError: (error: unknown) => void;
}

export function createDoorReader({ serverClient, doorLock, onError }: DoorReaderDependencies): DoorReader {
  const connections = new Map<ConnectionHandle, Connection>();

  function getConnection(handle: ConnectionHandle): Connection {
    const connection = connections.get(handle) ?? { hasWritten: false };
    connections.set(handle, connection);
    return connection;
  }

  async function handleRequest(payload: string): Promise<DoorReply> {
    const request = parseDoorRequest(payload);
    if (!request) {
      return { r: 'denied', why: 'token_invalid' };
    }

    try {
      const reply = await serverClient.validateToken(request.t);
      if (reply.r === 'granted') {
        doorLock.unlock();
      }
      return reply;
    } catch (error) {
      onError(error);
      return { r: 'denied', why: 'server_unreachable' };
    }
  }

  return {
    subscribe(handle, notify) {
      const connection = getConnection(handle);
      connection.notify = notify;
      // A phone cannot tell when its subscription is active, so its write may have overtaken it.
      if (connection.reply) {
        notify(connection.reply);
      }
    },

    async write(handle, payload) {
      const connection = getConnection(handle);
      if (connection.hasWritten) {
        return;
      }
      connection.hasWritten = true;
      connection.reply = JSON.stringify(await handleRequest(payload));
      // The phone may have left meanwhile, and the radio may have given its handle to another.
      if (connections.get(handle) === connection) {
        connection.notify?.(connection.reply);
      }
    },

    read: (handle) => connections.get(handle)?.reply ?? '',

    disconnect(handle) {
      connections.delete(handle);
    },
  };
}
