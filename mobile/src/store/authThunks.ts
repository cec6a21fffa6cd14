import { api } from '../api/api';
import { authApi } from '../api/authApi';
import { signedIn, signedOut } from './authSlice';
import type { ServiceThunk } from './services';

/** Resolves without signing in when the user cancels the platform's sheet. */
export function signIn(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { identityProvider, tokenStore }) => {
    const { nonce } = await dispatch(authApi.endpoints.createNonce.initiate(undefined, { track: false })).unwrap();
    const credential = await identityProvider.signIn(nonce);
    if (credential) {
      const { tokens, user } = await dispatch(
        authApi.endpoints.signIn.initiate({ ...credential, nonce }, { track: false }),
      ).unwrap();
      await tokenStore.setTokens(tokens);
      dispatch(signedIn(user));
    }
  };
}

/** Erases the user's data from this device. */
export function clearAuthSession(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const tokenRemoval = tokenStore.setTokens(null);
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await tokenRemoval;
  };
}

export function signOut(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, identityProvider, tokenStore }) => {
    const tokens = await tokenStore.getTokens();
    await dispatch(clearAuthSession());
    await Promise.allSettled([
      identityProvider.signOut(),
      tokens &&
        apiClient.sendRequest({ url: '/auth/sign-out', method: 'POST', body: { refreshToken: tokens.refreshToken } }),
    ]);
  };
}
