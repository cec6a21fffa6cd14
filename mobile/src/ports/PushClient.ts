export type PushClient = object;
