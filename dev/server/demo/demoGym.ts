import type { Person } from '@gym/contract/common';
import type { Dependencies } from '@gym/server/dependencies';
import type { GymContext } from '@gym/server/features/gym/gymQueries';
import type { DemoPersona } from '../../fakeIdentity.ts';

type DemoPlanKey = 'unlimited' | 'gymFloor' | 'tenClassPack';

/** What each feature's demo data builds on. */
export interface DemoGym extends GymContext {
  dependencies: Dependencies;
  personaIds: Record<Exclude<DemoPersona, 'new'>, string>;
  /** Includes the trainer persona. */
  trainers: Person[];
  /** Members other than the personas. All have an unlimited membership. */
  members: Person[];
  planIds: Record<DemoPlanKey, string>;
}

/** The element at `index`, wrapping around. */
export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`index ${index} selects nothing from ${items.length} items`);
  }
  return item;
}
