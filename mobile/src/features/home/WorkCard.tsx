import { hasRole, type Role } from '@gym/contract/roles';
import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../ui/Row';

/** Leads employees to their work screens. */
export function WorkCard({ role }: { role: Role }): ReactNode {
  if (!hasRole(role, 'trainer')) {
    return null;
  }

  return (
    <RowGroup>
      {hasRole(role, 'staff') && <Row icon={LayoutDashboard} title="Front desk" onPress={() => router.push('/desk')} />}
      <Row icon={Timer} title="My shifts" onPress={() => router.push('/work/shifts')} />
      {hasRole(role, 'owner') && <Row icon={Settings} title="Gym set-up" onPress={() => router.push('/owner')} />}
    </RowGroup>
  );
}
