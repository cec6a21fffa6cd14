import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The header has a precision of one second and arrives after a network delay.
const SKEW_TOLERANCE_MS = 3000;

/** Relates the phone's clock to the server's, so that a wrong phone clock or time zone changes nothing on screen. */
export const gymClockSlice = createSlice({
  name: 'gymClock',
  initialState: () => ({ skewMs: 0, utcOffsetMs: -new Date().getTimezoneOffset() * 60_000 }),
  reducers: {
    serverTimeReceived(state, { payload }: PayloadAction<{ gymTime: string; receivedAtMs: number }>) {
      const serverTimeMs = Date.parse(payload.gymTime);
      const skewMs = serverTimeMs - payload.receivedAtMs;
      state.utcOffsetMs = Date.parse(`${payload.gymTime.slice(0, 19)}Z`) - serverTimeMs;
      if (Math.abs(skewMs - state.skewMs) > SKEW_TOLERANCE_MS) {
        state.skewMs = skewMs;
      }
    },
  },
});

export const { serverTimeReceived } = gymClockSlice.actions;
