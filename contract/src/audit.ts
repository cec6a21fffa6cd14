import { z } from 'zod';
import { createPageSchema, gymTimeSchema, idSchema, pageQuerySchema, personSchema } from './common.ts';

const auditCategorySchema = z.enum(['money', 'credits', 'membership', 'account', 'shift', 'settings']);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const auditQuerySchema = pageQuerySchema.extend({ category: auditCategorySchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditPersonSchema = personSchema.extend({ isDeleted: z.boolean() });

const auditLogEntrySchema = z.object({
  id: idSchema,
  summary: z.string(),
  /** Null for the command line and the payment gateway. */
  actor: auditPersonSchema.nullable(),
  subject: auditPersonSchema.nullable(),
  createdAt: gymTimeSchema,
});
export type AuditLogEntry = z.infer<typeof auditLogEntrySchema>;

export const auditPageSchema = createPageSchema(auditLogEntrySchema);
