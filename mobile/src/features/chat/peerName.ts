import { RECEPTION_NAME } from '@gym/contract/chat';
import type { Person } from '@gym/contract/common';
import { formatFullName } from '../../format';

/** `peer` is null for reception, and has no name once its account is deleted. */
export function getPeerName(peer: Person | null): string {
  return peer ? formatFullName(peer) || 'Former member' : RECEPTION_NAME;
}
