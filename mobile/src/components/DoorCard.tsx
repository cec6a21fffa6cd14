import type { ReactNode } from 'react';

export function DoorCard(): ReactNode {
  return null;
}
