import type { ReactNode } from 'react';

export function ActivationScreen(): ReactNode {
  return null;
}
