import { isHideableKind, type ModerationCase, type ModerationDecision } from '@gym/contract/moderation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDecideModerationCaseMutation } from '../../api/moderationApi';
import { formatFullName } from '../../format';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';

export function DecisionButtons({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const runAction = useRunAction();
  const [decideCase, { isLoading, originalArgs }] = useDecideModerationCaseMutation();
  const { id, status, targetKind, author, isHidden } = moderationCase;

  function renderButton(decision: ModerationDecision, title: string, outcome: string): ReactNode {
    async function submitDecision(): Promise<string> {
      await decideCase({ caseId: id, decision }).unwrap();
      return outcome;
    }

    return (
      <Button
        title={title}
        label={`${title}: ${targetKind} by ${formatFullName(author)}`}
        variant={decision === 'hide' ? 'primary' : 'secondary'}
        size="small"
        isPending={isLoading && originalArgs?.decision === decision}
        onPress={() => runAction(submitDecision)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.row}>
      {isHidden && renderButton('allow', 'Restore', 'Visible to members again')}
      {!isHidden && status === 'open' && renderButton('allow', 'Dismiss', 'Reports dismissed')}
      {isHideableKind(targetKind) &&
        status !== 'hidden' &&
        renderButton('hide', isHidden ? 'Keep hidden' : 'Hide', `The ${targetKind} is hidden`)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
