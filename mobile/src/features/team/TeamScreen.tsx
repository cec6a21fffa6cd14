import type { Employee } from '@gym/contract/team';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useGetTeamQuery } from '../../api/teamApi';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { RoleRow } from './RoleRow';

function RoleSection({ title, employees }: { title: string; employees: Employee[] }): ReactNode {
  return employees.length === 0 ? null : (
    <Section title={title} detail={String(employees.length)}>
      <RowList>
        {employees.map((employee) => (
          <RoleRow key={employee.id} person={employee} />
        ))}
      </RowList>
    </Section>
  );
}

export function TeamScreen(): ReactNode {
  const query = useGetTeamQuery();

  return (
    <Screen title="Team and roles">
      <QueryView query={query} skeleton={<SkeletonRows leading="avatar" />}>
        {({ employees }) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <RoleSection title="Owners" employees={employees.filter(({ role }) => role === 'owner')} />
              <RoleSection title="Front desk" employees={employees.filter(({ role }) => role === 'staff')} />
              <RoleSection title="Trainers" employees={employees.filter(({ role }) => role === 'trainer')} />
              {employees.length === 1 && (
                <EmptyState
                  artworkName="class-crossfit"
                  title="Just you so far"
                  message="Ask your trainers and receptionists to sign in to the app, then add them here."
                />
              )}
            </ScrollBody>
            <Footer>
              <Button title="Add to the team" icon={UserPlus} onPress={() => router.push('/owner/team/add')} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
