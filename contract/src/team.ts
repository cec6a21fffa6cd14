import { z } from 'zod';
import { personSchema } from './common.ts';
import { roleSchema } from './roles.ts';

const employeeSchema = personSchema.extend({ role: roleSchema, memberNumber: z.string() });
export type Employee = z.infer<typeof employeeSchema>;

export const teamSchema = z.object({ employees: z.array(employeeSchema) });
export type Team = z.infer<typeof teamSchema>;

export const roleChangeSchema = z.object({ role: roleSchema });
