import type { Dispatch, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '../api/apiClient';
import type { TokenStore } from '../api/tokenStore';
import type { AppDependencies } from '../dependencies';

/** The extra argument of every thunk. */
export interface Services extends AppDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
}

export type ServiceThunk<Result, State = unknown> = ThunkAction<Result, State, Services, UnknownAction>;

/** RTK Query types the extra argument as unknown, and a thunk recovers its type. */
export function getServices(dispatch: Dispatch & (<Result>(thunk: ServiceThunk<Result>) => Result)): Services {
  return dispatch((_dispatch, _getState, services) => services);
}
