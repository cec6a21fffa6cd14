import {
  accountExportSchema,
  avatarRequestSchema,
  deletionRequestSchema,
  pickupCountSchema,
  profileRequestSchema,
} from '@gym/contract/account';
import { idParamsSchema } from '@gym/contract/common';
import { currentUserSchema } from '@gym/contract/users';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { deleteAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { getPickupCount } from './getPickupCount.ts';
import { updateAvatar, updateProfile } from './updateProfile.ts';

const EXPORTS_PER_MINUTE = 30;

export function registerAccountRoutes(server: Server, dependencies: Dependencies): void {
  server.put(
    '/me/profile',
    { schema: { body: profileRequestSchema, response: { 200: currentUserSchema } } },
    (request) => updateProfile(dependencies, request.actor.id, request.body),
  );

  server.put('/me/avatar', { schema: { body: avatarRequestSchema, response: { 200: currentUserSchema } } }, (request) =>
    updateAvatar(dependencies, request.actor.id, request.body.imageId),
  );

  server.get('/me/pickup-count', { schema: { response: { 200: pickupCountSchema } } }, (request) =>
    getPickupCount(dependencies.database, request.actor.id),
  );

  // Export and deletion are the user's rights, so suspension does not block them.
  server.get(
    '/me/export',
    {
      config: { access: 'signedIn', rateLimit: { max: EXPORTS_PER_MINUTE } },
      schema: { response: { 200: accountExportSchema } },
    },
    (request) => exportAccount(dependencies, request.actor.id),
  );

  server.post(
    '/me/deletion',
    { config: { access: 'signedIn' }, schema: { body: deletionRequestSchema } },
    async (request, reply) => {
      await deleteAccount(dependencies, { ...request.body, userId: request.actor.id, actorId: request.actor.id });
      return reply.status(204).send();
    },
  );

  // For requests from members who have no access to the app.
  server.get(
    '/users/:id/export',
    { config: { access: 'owner' }, schema: { params: idParamsSchema, response: { 200: accountExportSchema } } },
    (request) => exportAccount(dependencies, request.params.id),
  );

  server.post(
    '/users/:id/deletion',
    { config: { access: 'owner' }, schema: { params: idParamsSchema, body: deletionRequestSchema } },
    async (request, reply) => {
      await deleteAccount(dependencies, {
        ...request.body,
        userId: request.params.id,
        actorId: request.actor.id,
      });
      return reply.status(204).send();
    },
  );
}
