import type { ChatAddress } from '@gym/contract/chat';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { OutboxMessage } from '../../store/outboxSlice';

export function useOutboxMessages(address: ChatAddress): OutboxMessage[] {
  return useAppSelector(
    (state) => state.outbox.messages.filter((message) => shallowEqual(message.address, address)),
    shallowEqual,
  );
}
