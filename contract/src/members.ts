import { z } from 'zod';
import { createTextSchema, personSchema } from './common.ts';
import { roleSchema } from './roles.ts';

export const memberSearchQuerySchema = z.object({ search: createTextSchema(100).min(1) });

const memberSearchResultSchema = personSchema.extend({
  memberNumber: z.string(),
  phone: z.string().nullable(),
  role: roleSchema,
  isSuspended: z.boolean(),
});
export type MemberSearchResult = z.infer<typeof memberSearchResultSchema>;

export const memberSearchResultsSchema = z.object({ members: z.array(memberSearchResultSchema) });
