import type { ReactNode } from 'react';

export function LatestPosts(): ReactNode {
  return null;
}
