import { ACCESS_CLOSE_CODE, HEARTBEAT_INTERVAL_MS, LIVE_PATH, type ServerFrame } from '@gym/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import type { Actor, Server } from '../../http/server.ts';
import { authenticateSocket } from './authenticateSocket.ts';
import { createEventDispatcher } from './eventDispatcher.ts';
import { createEventListener } from './eventListener.ts';
import { findSocketActor } from './liveQueries.ts';
import { createSocketRegistry } from './socketRegistry.ts';

const RETRY_CLOSE_CODE = 1013;

export function registerLiveRoutes(server: Server, dependencies: Dependencies): void {
  const { database, databaseUrl, logger } = dependencies;
  const registry = createSocketRegistry();

  /** Each device reconnects, which restores LISTEN and checks its access again, and then fetches what it missed. */
  function handleLostEvents(error: unknown): void {
    logger.warn({ err: error }, 'Live events were lost; closing all sockets');
    server.websocketServer.clients.forEach((socket) => socket.close(RETRY_CLOSE_CODE));
  }

  const dispatcher = createEventDispatcher(database, registry, handleLostEvents);
  const listener = createEventListener({ databaseUrl, onEvent: dispatcher.dispatchEvent, onFailure: handleLostEvents });

  async function getActor(authSessionId: string): Promise<Actor> {
    const actor = await findSocketActor(database, authSessionId);
    if (!actor) {
      throw new UnauthenticatedError(`authSession ${authSessionId} has ended or its user is not admitted`);
    }
    return actor;
  }

  async function admitSocket(socket: WebSocket): Promise<void> {
    const authSessionId = await authenticateSocket(dependencies, socket);
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    await listener.connect();
    const actor = await getActor(authSessionId);
    registry.addSocket(socket, actor);
    // An accessChanged event between the first read and the registration found no socket to close.
    if ((await getActor(authSessionId)).role !== actor.role) {
      throw new UnauthenticatedError(`role of user ${actor.id} is no longer ${actor.role}`);
    }
    socket.send(JSON.stringify({ type: 'ready' } satisfies ServerFrame));
  }

  // Public because the token arrives in the first frame, where a browser's WebSocket can send it too.
  server.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket, request) =>
    admitSocket(socket).catch((error) => {
      request.log.info({ err: error }, 'Socket was not admitted');
      socket.close(error instanceof UnauthenticatedError ? ACCESS_CLOSE_CODE : RETRY_CLOSE_CODE);
    }),
  );

  const heartbeatTimer = setInterval(() => {
    registry.sendHeartbeat();
    void listener.checkConnection();
  }, HEARTBEAT_INTERVAL_MS).unref();

  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.disconnect();
    await dispatcher.stop();
  });
}
