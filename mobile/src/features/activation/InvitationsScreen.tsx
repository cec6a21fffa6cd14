import type { InvitationSummary } from '@gym/contract/activation';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useGetInvitationSummaryQuery, useSendInvitationsMutation } from '../../api/activationApi';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { ProgressCard } from '../../ui/ProgressCard';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

const POLLING_INTERVAL_MS = 10_000;

function InvitationsBody({ summary }: { summary: InvitationSummary }): ReactNode {
  const { linkedCount, invitableCount, queuedCount, sentCount, withoutEmailCount } = summary;
  const memberCount = linkedCount + invitableCount + queuedCount + sentCount + withoutEmailCount;
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [sendInvitations, { isLoading }] = useSendInvitationsMutation();

  async function handleSend(): Promise<void> {
    const isConfirmed = await confirm({
      title: `E-mail ${formatCount(invitableCount, 'member')}?`,
      message: 'Each gets a personal code. Send them once the app is in the stores and your timetable is ready.',
      confirmTitle: 'Send',
      cancelTitle: 'Not yet',
    });
    if (isConfirmed) {
      await runAction(async () => {
        await sendInvitations().unwrap();
        return 'The codes are on their way';
      });
    }
  }

  if (memberCount === 0) {
    return (
      <ScrollBody>
        <EmptyState
          artworkName="shop-membership"
          title="No members yet"
          message="Import your members, then send each a code for the app."
          action={{ title: 'Import members', onPress: () => router.push('/owner/import') }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <ScrollBody>
        <ProgressCard
          label="In the app"
          figure={String(linkedCount)}
          caption={`of ${formatCount(memberCount, 'member')}`}
          fraction={linkedCount / memberCount}
        />
        {linkedCount < memberCount && (
          <Section title="Not in the app yet">
            <RowGroup>
              <Row icon={Mail} title="Ready to invite" value={String(invitableCount)} />
              {queuedCount > 0 && <Row icon={Hourglass} title="Being sent" value={String(queuedCount)} />}
              <Row icon={MailCheck} title="Code sent" value={String(sentCount)} />
              <Row
                icon={MailX}
                title="No e-mail address"
                subtitle="They get a code at the front desk"
                value={String(withoutEmailCount)}
              />
            </RowGroup>
          </Section>
        )}
        <Text variant="detail" color="textSecondary">
          A code works once, for 14 days. Members whose code has expired can be invited again.
        </Text>
      </ScrollBody>
      {invitableCount > 0 && (
        <Footer>
          <Button title={`E-mail ${formatCount(invitableCount, 'code')}`} onPress={handleSend} isPending={isLoading} />
        </Footer>
      )}
    </>
  );
}

export function InvitationsScreen(): ReactNode {
  const query = useGetInvitationSummaryQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen title="Activation codes">
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={140} />
            <SkeletonBlock height={160} />
          </Skeleton>
        }
      >
        {(summary) => <InvitationsBody summary={summary} />}
      </QueryView>
    </Screen>
  );
}
