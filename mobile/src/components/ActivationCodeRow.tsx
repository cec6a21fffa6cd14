import { hasRole } from '@gym/contract/roles';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIssueMemberActivationCodeMutation } from '../api/activationApi';
import { toApiError } from '../api/apiError';
import { useConfirm } from '../hooks/useConfirm';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useRunAction } from '../hooks/useRunAction';
import { Row } from '../ui/Row';
import { ActivationCodeCard } from './ActivationCodeCard';

/** Shows staff a code for a member record that has no sign-in, and lets the owner relink one that has. Place it in a RowGroup. */
export function ActivationCodeRow({ memberId }: { memberId: string }): ReactNode {
  const isOwner = hasRole(useCurrentUser().role, 'owner');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [issueCode, { data: activationCode, isLoading }] = useIssueMemberActivationCodeMutation();

  async function requestCode(): Promise<void> {
    try {
      await issueCode({ memberId, isRelinkAccepted: false }).unwrap();
    } catch (error) {
      if (!isOwner || toApiError(error).code !== 'member_already_linked') {
        throw error;
      }
      const isConfirmed = await confirm({
        title: 'Relink this account?',
        message:
          'This member already signs in. Whoever enters the code takes the account over: its devices are signed out and the member is told. Check their identity first.',
        confirmTitle: 'Relink',
        cancelTitle: 'Cancel',
        isDestructive: true,
      });
      if (isConfirmed) {
        await issueCode({ memberId, isRelinkAccepted: true }).unwrap();
      }
    }
  }

  return (
    <View>
      <Row
        icon={KeyRound}
        title={activationCode ? 'Get a new activation code' : 'Get an activation code'}
        value={isLoading ? 'Creating…' : undefined}
        onPress={isLoading ? undefined : () => runAction(requestCode)}
      />
      {activationCode && (
        <ActivationCodeCard
          activationCode={activationCode}
          instructions='The member signs in to the app, taps "Already a member?" and enters this code.'
        />
      )}
    </View>
  );
}
