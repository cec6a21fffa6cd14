export interface PushMessage {
  userId: string;
  workflow: string;
  title: string;
  body: string;
  path: string;
  expiresAt: Date | null;
}

export interface Notifier {
  sendMessages(messages: PushMessage[]): Promise<void>;
}
