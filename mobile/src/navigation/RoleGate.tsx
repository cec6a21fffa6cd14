import { hasRole, type Role } from '@gym/contract/roles';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../hooks/useCurrentUser';

/** The first segment of a route decides who may open it. */
const MINIMUM_ROLES: Record<string, Role> = { work: 'trainer', desk: 'staff', owner: 'owner' };

export function RoleGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const { role } = useCurrentUser();
  const [firstSegment = ''] = routeName.split('/');
  return hasRole(role, MINIMUM_ROLES[firstSegment] ?? 'member') ? children : <Redirect href="/" />;
}
