import { randomUUID } from 'node:crypto';

/**
 * Records pushes. While `isDown` is true, sending fails. `ticketFailures` and `receiptFailures` map a device token to
 * the failure that the push service answers with.
 */
export function createFakeNotifier() {
  const tokensByTicketId = new Map();

  return {
    messages: [],
    isDown: false,
    ticketFailures: new Map(),
    receiptFailures: new Map(),

    async sendMessages(messages) {
      if (this.isDown) {
        throw new Error('Fake notifier is down');
      }
      return messages.map((message) => {
        if (this.ticketFailures.has(message.token)) {
          return this.ticketFailures.get(message.token);
        }
        const ticketId = randomUUID();
        tokensByTicketId.set(ticketId, message.token);
        this.messages.push(message);
        return { status: 'queued', ticketId };
      });
    },

    async getReceipts(ticketIds) {
      return new Map(
        ticketIds.map((ticketId) => [
          ticketId,
          this.receiptFailures.get(tokensByTicketId.get(ticketId)) ?? { status: 'accepted' },
        ]),
      );
    },
  };
}
