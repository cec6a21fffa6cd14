import { z } from 'zod';
import { roleSchema } from './roles.ts';

export const MAX_ERROR_TEXT_LENGTH = 8000;

export const appErrorSchema = z.object({
  name: z.string().max(MAX_ERROR_TEXT_LENGTH),
  message: z.string().max(MAX_ERROR_TEXT_LENGTH),
  stack: z.string().max(MAX_ERROR_TEXT_LENGTH),
  platform: z.string().regex(/^[a-z]{1,10}$/),
  appVersion: z.string().regex(/^[\w.-]{1,30}$/),
  role: roleSchema.nullable(),
});
export type AppError = z.infer<typeof appErrorSchema>;
