import { currentUserSchema, onboardingRequestSchema } from '@gym/contract/users';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { completeOnboarding } from './completeOnboarding.ts';
import { getCurrentUser } from './getCurrentUser.ts';

export function registerUserRoutes(server: Server, dependencies: Dependencies): void {
  server.get('/me', { config: { access: 'signedIn' }, schema: { response: { 200: currentUserSchema } } }, (request) =>
    getCurrentUser(dependencies.database, dependencies.clock, request.actor.id),
  );

  server.post(
    '/me/onboarding',
    { config: { access: 'signedIn' }, schema: { body: onboardingRequestSchema, response: { 200: currentUserSchema } } },
    (request) => completeOnboarding(dependencies, request.actor.id, request.body),
  );
}
