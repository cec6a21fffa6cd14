import { z } from 'zod';
import { createTextSchema, gymTimeSchema, idSchema } from './common.ts';
import { doorTokenValueSchema } from './doorProtocol.ts';

export const doorTokenSchema = z.object({
  token: doorTokenValueSchema,
  /** Readers whose signal is weaker than this, in dBm, are too far away to open. */
  minimumRssi: z.int(),
  /** The member's next booked class today, for the greeting. */
  nextClass: z.object({ name: z.string(), roomName: z.string(), startsAt: gymTimeSchema }).nullable(),
});
export type DoorToken = z.infer<typeof doorTokenSchema>;

export const validationRequestSchema = z.object({ token: doorTokenValueSchema });

export const READER_HEARTBEAT_INTERVAL_MS = 60_000;

export const readerNameSchema = createTextSchema(60).min(1, 'Enter a name such as Main entrance');

export const addReaderRequestSchema = z.object({ id: idSchema, name: readerNameSchema });
export type AddReaderRequest = z.infer<typeof addReaderRequestSchema>;

export const addedReaderSchema = z.object({ id: idSchema, name: z.string(), key: z.string() });
export type AddedReader = z.infer<typeof addedReaderSchema>;

const readerSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(['online', 'offline', 'neverConnected', 'revoked']),
  lastContactAt: gymTimeSchema.nullable(),
});
export type Reader = z.infer<typeof readerSchema>;

export const readerListSchema = z.array(readerSchema);
