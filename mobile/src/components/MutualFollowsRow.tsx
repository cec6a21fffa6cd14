import type { ReactNode } from 'react';

export function MutualFollowsRow(_props: { sessionId: string }): ReactNode {
  return null;
}
