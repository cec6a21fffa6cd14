import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api } from '../api/api';
import { createApiClient } from '../api/apiClient';
import { createTokenStore } from '../api/tokenStore';
import type { AppDependencies } from '../dependencies';
import { authSlice, signedOut } from './authSlice';
import { clearAuthSession } from './authThunks';
import { cartSlice } from './cartSlice';
import { gymClockSlice, serverTimeReceived } from './gymClockSlice';
import { liveSlice } from './liveSlice';
import { outboxSlice } from './outboxSlice';
import { createCacheTransform } from './persistence';
import type { Services } from './services';

const sliceReducer = combineSlices(api, authSlice, gymClockSlice, cartSlice, outboxSlice, liveSlice);

export type RootState = ReturnType<typeof sliceReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return sliceReducer(signedOut.match(action) ? { api: state?.api, gymClock: state?.gymClock } : state, action);
}

export function createAppStore(dependencies: AppDependencies): { store: EnhancedStore; persistor: Persistor } {
  const tokenStore = createTokenStore(dependencies.secureStorage);
  const apiClient = createApiClient({
    ...dependencies,
    tokenStore,
    onServerTime: (gymTime) => store.dispatch(serverTimeReceived({ gymTime, receivedAtMs: Date.now() })),
    onAuthSessionEnd() {
      if (store.getState().auth.user) {
        void store.dispatch(clearAuthSession());
      }
    },
  });
  const services: Services = { ...dependencies, tokenStore, apiClient };

  const cacheTransform = createCacheTransform(dependencies.appVersion, api.reducer(undefined, { type: 'init' }));
  const store = configureStore({
    reducer: persistReducer<RootState, UnknownAction>(
      {
        key: 'root',
        storage: dependencies.storage,
        transforms: [cacheTransform],
        blacklist: [liveSlice.name],
        timeout: 0,
      },
      rootReducer,
    ),
    // The development checks walk the whole cache on every action, and redux-persist's actions carry functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
