import type { ReactNode } from 'react';

export function ChatsButton(): ReactNode {
  return null;
}
