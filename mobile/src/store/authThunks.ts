import { Image } from 'expo-image';
import { api } from '../api/api';
import { authApi } from '../api/authApi';
import { signedIn, signedOut } from './authSlice';
import type { ServiceThunk } from './services';

/** Holds the refresh token of an auth session until the server has ended it, and with it the pushes to this device. */
const PENDING_SIGN_OUT_KEY = 'auth.pendingSignOut';

export function sendPendingSignOut(): ServiceThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, secureStorage }) => {
    const refreshToken = await secureStorage.getItem(PENDING_SIGN_OUT_KEY);
    if (refreshToken === null) {
      return;
    }
    const { error } = await apiClient.sendRequest({ url: '/auth/sign-out', method: 'POST', body: { refreshToken } });
    if (!error) {
      await secureStorage.removeItem(PENDING_SIGN_OUT_KEY);
    }
  };
}

/** Resolves without signing in when the user cancels the platform's sheet. */
export function signIn(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { identityProvider, tokenStore }) => {
    const [{ nonce }] = await Promise.all([
      dispatch(authApi.endpoints.createNonce.initiate(undefined, { track: false })).unwrap(),
      dispatch(sendPendingSignOut()),
    ]);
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

async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Erases the user's data from this device. A step that fails does not stop the others. */
export function clearAuthSession(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, pushClient, fileSharer, imagePicker }) => {
    const tokenRemoval = tokenStore.setTokens(null);
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      tokenRemoval,
      pushClient.unregisterDevice(),
      fileSharer.deleteSharedFiles(),
      imagePicker.deleteTemporaryFiles(),
      clearImageCaches(),
    ]);
  };
}

export function signOut(): ServiceThunk<Promise<void>> {
  return async (dispatch, _getState, { identityProvider, secureStorage, tokenStore }) => {
    const tokens = await tokenStore.getTokens();
    if (tokens) {
      await secureStorage.setItem(PENDING_SIGN_OUT_KEY, tokens.refreshToken);
    }
    await Promise.allSettled([
      dispatch(clearAuthSession()),
      identityProvider.signOut(),
      dispatch(sendPendingSignOut()),
    ]);
  };
}
