import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIssueOwnActivationCodeMutation } from '../api/activationApi';
import { useRunAction } from '../hooks/useRunAction';
import { Row, RowList } from '../ui/Row';
import { ActivationCodeCard } from './ActivationCodeCard';

/** Both ends of a move between phones: getting a code, and entering one. Place it in a RowGroup. */
export function MoveAccountRow(): ReactNode {
  const runAction = useRunAction();
  const [issueCode, { data: activationCode, isLoading }] = useIssueOwnActivationCodeMutation();

  async function requestCode(): Promise<void> {
    await issueCode().unwrap();
  }

  return (
    <RowList>
      <View>
        <Row
          icon={Smartphone}
          title="Move to another phone"
          subtitle="Get a code for a different Apple or Google sign-in"
          value={isLoading ? 'Creating…' : undefined}
          onPress={isLoading ? undefined : () => runAction(requestCode)}
        />
        {activationCode && (
          <ActivationCodeCard
            activationCode={activationCode}
            instructions='Sign in on the other phone, tap "Already a member?" and enter this code. Never give it to anyone else.'
          />
        )}
      </View>
      <Row icon={KeyRound} title="Enter an activation code" onPress={() => router.push('/activation')} />
    </RowList>
  );
}
