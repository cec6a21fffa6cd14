import type { MemberData } from '@gym/contract/members';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCreateMemberMutation } from '../../api/memberApi';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MemberForm } from './MemberForm';

const header = (
  <>
    <Text variant="title" role="heading">
      New member
    </Text>
    <Text color="textSecondary">
      They need no smartphone: reception can check them in, book and sell for them. An activation code links the app
      later.
    </Text>
  </>
);

export function NewMemberScreen(): ReactNode {
  const [id] = useState(randomUUID);
  const [createMember] = useCreateMemberMutation();

  async function handleSubmit(data: MemberData): Promise<void> {
    await createMember({ ...data, id }).unwrap();
    router.replace(`/desk/members/${id}`);
  }

  return (
    <Screen title="Add a member">
      <MemberForm header={header} submitTitle="Add member" onSubmit={handleSubmit} />
    </Screen>
  );
}
