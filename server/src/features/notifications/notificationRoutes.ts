import { pageQuerySchema } from '@gym/contract/common';
import {
  deviceSchema,
  markReadRequestSchema,
  notificationPageSchema,
  preferencesSchema,
  unreadCountSchema,
} from '@gym/contract/notifications';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { registerDevice } from './deviceTokens.ts';
import { getNotificationPage, getUnreadCount, markNotificationsRead } from './notificationQueries.ts';
import { getPreferences, updatePreferences } from './preferences.ts';

export function registerNotificationRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: notificationPageSchema } } },
    (request) => getNotificationPage(database, request.actor.id, request.query.cursor),
  );

  server.get('/notifications/unread-count', { schema: { response: { 200: unreadCountSchema } } }, (request) =>
    getUnreadCount(database, request.actor.id),
  );

  server.post('/notifications/read', { schema: { body: markReadRequestSchema } }, async (request, reply) => {
    await markNotificationsRead(dependencies, request.actor.id, request.body);
    return reply.status(204).send();
  });

  server.get('/me/notification-preferences', { schema: { response: { 200: preferencesSchema } } }, (request) =>
    getPreferences(database, request.actor.id),
  );

  server.patch(
    '/me/notification-preferences',
    { schema: { body: preferencesSchema.partial(), response: { 200: preferencesSchema } } },
    (request) => updatePreferences(database, request.actor.id, request.body),
  );

  server.put('/me/device', { schema: { body: deviceSchema } }, async (request, reply) => {
    await registerDevice(database, request.actor.authSessionId, request.body);
    return reply.status(204).send();
  });
}
