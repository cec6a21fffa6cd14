import type { CurrentUser } from '@gym/contract/users';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { authApi } from '../api/authApi';

const initialState: { user: CurrentUser | null } = { user: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<CurrentUser>) {
      state.user = action.payload;
    },
    /** The root reducer also erases the other slices on this action. */
    signedOut: () => initialState,
  },
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(authApi.endpoints.getMe.matchFulfilled, authApi.endpoints.completeOnboarding.matchFulfilled),
      (state, action) => {
        // A response that arrives after sign-out must not sign the user back in.
        if (state.user) {
          state.user = action.payload;
        }
      },
    );
  },
});

export const { signedIn, signedOut } = authSlice.actions;
