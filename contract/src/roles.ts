import { z } from 'zod';

export const roleSchema = z.enum(['member', 'trainer', 'staff', 'owner']);
export type Role = z.infer<typeof roleSchema>;

/** Each role has every permission of the roles before it in `roleSchema`. */
export function hasRole(role: Role, minimumRole: Role): boolean {
  return roleSchema.options.indexOf(role) >= roleSchema.options.indexOf(minimumRole);
}
