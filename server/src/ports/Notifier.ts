import type { PushData } from '@gym/contract/notifications';

export interface PushMessage extends PushData {
  token: string;
  workflow: string;
  title: string;
  body: string;
  expiresAt: Date | null;
}

export interface PushFailure {
  /** `unregistered`: the token is dead. `retryable`: a later attempt may succeed. `rejected`: none will. */
  status: 'unregistered' | 'retryable' | 'rejected';
  reason: string;
}

/** The push service's answer to a message. */
export type PushTicket = { status: 'queued'; ticketId: string } | PushFailure;

/** Apple's or Google's answer to a queued message. */
export type PushReceipt = { status: 'accepted' } | PushFailure;

export interface Notifier {
  /** Resolves to one ticket per message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to the receipts by ticketId. A receipt that is not ready is left out. */
  getReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
