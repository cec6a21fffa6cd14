import type { api, ApiDispatch } from './api';

interface ApiRootState {
  api: ReturnType<typeof api.reducer>;
}

/** Patches cached queries, and returns the patches. */
export type CacheUpdate = (dispatch: ApiDispatch, state: ApiRootState) => { undo: () => void }[];

interface MutationLifecycle {
  dispatch: ApiDispatch;
  getState: () => ApiRootState;
  queryFulfilled: Promise<unknown>;
}

/** Shows a mutation's effect at once, and takes it back if the request fails. The caller reports the failure. */
export async function applyOptimisticUpdate(
  { dispatch, getState, queryFulfilled }: MutationLifecycle,
  updates: CacheUpdate[],
): Promise<void> {
  const patches = updates.flatMap((update) => update(dispatch, getState()));
  await queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
}
