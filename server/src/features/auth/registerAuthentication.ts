import { GYM_TIME_HEADER } from '@gym/contract/common';
import { hasRole } from '@gym/contract/roles';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { ForbiddenError, UnauthenticatedError } from '../../http/errors.ts';
import type { Server } from '../../http/server.ts';
import { verifyAccessToken } from './accessTokens.ts';

/** Reads the user on every request, so that sign-out, suspension and role changes apply at once. */
export function registerAuthentication(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  server.decorateRequest('actor');

  server.addHook('onRequest', async (request, reply) => {
    const access = request.routeOptions.config.access ?? 'member';
    if (access === 'public' || request.is404) {
      return;
    }

    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
    if (!accessToken) {
      throw new UnauthenticatedError('Authorization header has no bearer token');
    }
    const authSessionId = await verifyAccessToken(dependencies, accessToken);
    const user = await database
      .selectFrom('authSessions')
      .innerJoin('users', 'users.id', 'authSessions.userId')
      .crossJoin('gymSettings')
      .select(['users.id', 'users.role', 'users.onboardedAt', 'users.suspendedAt', 'gymSettings.timeZone'])
      .where('authSessions.id', '=', authSessionId)
      .where('users.deletedAt', 'is', null)
      .executeTakeFirst();
    if (!user) {
      throw new UnauthenticatedError(`authSession ${authSessionId} has ended`);
    }
    request.actor = { id: user.id, role: user.role, authSessionId };
    reply.header(GYM_TIME_HEADER, toGymTime(clock.now(), user.timeZone));

    if (access === 'signedIn') {
      return;
    }
    if (user.suspendedAt) {
      throw new ForbiddenError('account_suspended', `user ${user.id} is suspended`);
    }
    if (!user.onboardedAt) {
      throw new ForbiddenError('onboarding_required', `user ${user.id} has not finished onboarding`);
    }
    if (!hasRole(user.role, access)) {
      throw new ForbiddenError('forbidden', `role ${user.role} is below the required role ${access}`);
    }
  });
}
