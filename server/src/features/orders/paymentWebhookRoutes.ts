import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import type { Server } from '../../http/server.ts';
import { handlePaymentEvent } from './handlePaymentEvent.ts';

export const PAYMENT_WEBHOOK_PATH = '/payments/webhook';

export function registerPaymentWebhookRoutes(server: Server, dependencies: Dependencies): void {
  // The signature covers the body as sent, so this scope does not parse JSON.
  void server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => done(null, body));

    // Not rate-limited, so that forged requests cannot delay a real one. Rejecting a signature reads no row.
    scope.post(
      PAYMENT_WEBHOOK_PATH,
      { config: { access: 'public', rateLimit: false } },
      async ({ body, headers }, reply) => {
        const event = typeof body === 'string' ? dependencies.paymentGateway.parseWebhook(body, headers) : null;
        if (!event) {
          throw new BadRequestError('invalid_webhook', 'The signature header does not match the body');
        }
        await handlePaymentEvent(dependencies, event);
        return reply.status(204).send();
      },
    );
  });
}
