import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const liveSlice = createSlice({
  name: 'live',
  initialState: { isReconnecting: false },
  reducers: {
    reconnectingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReconnecting = payload;
    },
  },
});

export const { reconnectingChanged } = liveSlice.actions;
