import { once } from 'node:events';
import { authenticationFrameSchema } from '@gym/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import { verifyAccessToken } from '../auth/accessTokens.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

async function readAccessToken(socket: WebSocket): Promise<string> {
  try {
    const [data] = await once(socket, 'message', { signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS) });
    return authenticationFrameSchema.parse(JSON.parse(String(data))).accessToken;
  } catch {
    throw new UnauthenticatedError(`Socket sent no valid authentication frame within ${AUTHENTICATION_TIMEOUT_MS} ms`);
  }
}

/** Resolves to the authSessionId of the token in the socket's first frame. */
export async function authenticateSocket(dependencies: Dependencies, socket: WebSocket): Promise<string> {
  return verifyAccessToken(dependencies, await readAccessToken(socket));
}
