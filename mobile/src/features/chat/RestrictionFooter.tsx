import type { MessagingRestriction } from '@gym/contract/chat';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/getErrorMessage';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';

/** Replaces the composer: why the user cannot write, and what they can do about it. */
export function RestrictionFooter({
  restriction,
  peerId,
}: {
  restriction: MessagingRestriction;
  peerId: string;
}): ReactNode {
  return (
    <Footer>
      <Notice icon={Lock} message={getErrorMessage({ code: restriction, details: {} })} />
      {restriction === 'chat_mutual_follow_required' && (
        <Button title="View profile" onPress={() => router.push(`/members/${peerId}`)} />
      )}
      {restriction === 'community_access_required' && (
        <Button title="Get a plan" onPress={() => router.dismissTo('/shop')} />
      )}
      {restriction === 'posting_suspended' && (
        <Button title="Write to reception" onPress={() => router.push('/chats/reception')} />
      )}
    </Footer>
  );
}
