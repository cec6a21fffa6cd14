import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@gym/server/dependencies';

export function createLoggingServices(
  logger: Dependencies['logger'],
): Pick<Dependencies, 'notifier' | 'mailer' | 'errorReporter'> {
  return {
    notifier: {
      async sendMessages(messages) {
        for (const { title, body } of messages) {
          logger.info(`Push: ${title}: ${body}`);
        }
        return messages.map(() => ({ status: 'queued', ticketId: randomUUID() }));
      },
      getReceipts: async (ticketIds) => new Map(ticketIds.map((ticketId) => [ticketId, { status: 'accepted' }])),
    },
    mailer: { sendMail: async ({ to, subject, text }) => logger.info(`Mail to ${to}: ${subject}\n${text}`) },
    errorReporter: { reportError: (error, { source }) => logger.info(`Error report from ${source}: ${String(error)}`) },
  };
}
