import type { ChatAddress } from '@gym/contract/chat';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../api/apiError';
import type { Photo } from '../api/uploadFile';

/** A message that the server has not confirmed. `id` becomes the message's id, so sending it again is safe. */
export interface OutboxMessage {
  id: string;
  address: ChatAddress;
  text: string;
  photo: Photo | null;
  /** Set once delivery has stopped. The message then waits for the user to retry or discard it. */
  error: ApiError | null;
}

const initialState: { messages: OutboxMessage[] } = { messages: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<Omit<OutboxMessage, 'error'>>) {
      state.messages.push({ ...payload, error: null });
    },
    messageErrorChanged(state, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'error'>>) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) {
        message.error = payload.error;
      }
    },
    messageRemoved(state, { payload: messageId }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== messageId);
    },
  },
});

export const { messageQueued, messageErrorChanged, messageRemoved } = outboxSlice.actions;
