import { appErrorSchema } from '@gym/contract/monitoring';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

const REPORTS_PER_MINUTE = 30;

export function registerMonitoringRoutes(server: Server, { errorReporter }: Dependencies): void {
  // Public, because the app can also fail before sign-in.
  server.post(
    '/app-errors',
    { config: { access: 'public', rateLimit: { max: REPORTS_PER_MINUTE } }, schema: { body: appErrorSchema } },
    (request, reply) => {
      const { name, message, stack, platform, appVersion, role } = request.body;
      request.log.warn({ errorName: name, platform, appVersion, role }, 'The app reported an error');
      errorReporter.reportError(Object.assign(new Error(message), { name, stack }), {
        source: `app ${platform} ${appVersion}`,
        role,
      });
      return reply.status(204).send();
    },
  );
}
