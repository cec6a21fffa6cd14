import {
  conversationPageSchema,
  messageSchema,
  threadPageSchema,
  type ChatAddress,
  type ConversationPage,
  type InboxFilter,
  type Message,
  type SendMessageRequest,
  type ThreadPage,
} from '@gym/contract/chat';
import { original } from '@reduxjs/toolkit';
import { api, cursorPaging, type ApiDispatch } from './api';
import { appendMessage, appendPage, prependPage } from './thread';

const LIST_TAG = { type: 'conversations', id: 'list' } as const;

function getThreadUrl({ mailbox, peerId }: ChatAddress): string {
  return `/${mailbox}/${peerId}`;
}

function getThreadTag(address: ChatAddress): { type: 'conversations'; id: string } {
  return { type: 'conversations', id: getThreadUrl(address) };
}

function findCachedThread(dispatch: ApiDispatch, address: ChatAddress): ThreadPage | undefined {
  return dispatch((_dispatch, getState) => chatApi.endpoints.getThread.select(address)(getState()).data);
}

/** Shows a message without a request if it continues the cached thread. Otherwise the thread fetches what it lacks. */
export function receiveMessage(dispatch: ApiDispatch, address: ChatAddress, message: Message): void {
  let isCached = false;
  dispatch(
    chatApi.util.updateQueryData('getThread', address, (thread) => {
      isCached = appendMessage(thread, message);
    }),
  );
  dispatch(api.util.invalidateTags(isCached ? [LIST_TAG] : [LIST_TAG, getThreadTag(address)]));
}

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConversations: build.infiniteQuery<ConversationPage, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/chats', params: { cursor: pageParam } }),
      responseSchema: conversationPageSchema,
      providesTags: [LIST_TAG],
      keepUnusedDataFor: Infinity,
    }),
    getInbox: build.infiniteQuery<ConversationPage, InboxFilter, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/inbox', params: { filter: queryArg, cursor: pageParam } }),
      responseSchema: conversationPageSchema,
      providesTags: [LIST_TAG],
    }),

    /** The first fetch loads the latest messages, and each refetch those after the last one in the cache. */
    getThread: build.query<ThreadPage, ChatAddress>({
      async queryFn(address, { dispatch }, _extraOptions, sendRequest) {
        let thread = findCachedThread(dispatch, address);
        do {
          const result = await sendRequest({ url: getThreadUrl(address), params: { after: thread?.toSequenceNumber } });
          if (result.error) {
            return { error: result.error };
          }
          const page = threadPageSchema.parse(result.data);
          thread = thread ? appendPage(thread, page) : page;
        } while (thread.toSequenceNumber < thread.lastSequenceNumber);
        return { data: thread };
      },
      // The cache may have gained live messages or history while the request was in flight.
      merge: (cachedThread, fetchedThread) => appendPage(original(cachedThread), fetchedThread),
      providesTags: (_thread, _error, address) => [getThreadTag(address), 'profiles'],
    }),
    loadOlderMessages: build.mutation<ThreadPage, { address: ChatAddress; before: number }>({
      query: ({ address, before }) => ({ url: getThreadUrl(address), params: { before } }),
      responseSchema: threadPageSchema,
      async onQueryStarted({ address }, { dispatch, queryFulfilled }) {
        const page = (await queryFulfilled.catch(() => null))?.data;
        if (page) {
          dispatch(chatApi.util.updateQueryData('getThread', address, (thread) => prependPage(original(thread), page)));
        }
      },
    }),

    sendMessage: build.mutation<Message, { address: ChatAddress; body: SendMessageRequest }>({
      query: ({ address, body }) => ({ url: `${getThreadUrl(address)}/messages`, method: 'POST', body }),
      responseSchema: messageSchema,
    }),
    markMessagesRead: build.mutation<unknown, { address: ChatAddress; sequenceNumber: number }>({
      query: ({ address, ...body }) => ({ url: `${getThreadUrl(address)}/read`, method: 'POST', body }),
      invalidatesTags: (_result, error) => (error ? [] : [LIST_TAG]),
    }),
    markConversationAnswered: build.mutation<unknown, ChatAddress>({
      query: (address) => ({ url: `${getThreadUrl(address)}/answered`, method: 'POST' }),
      invalidatesTags: ['conversations', 'desk'],
    }),
    deleteMessage: build.mutation<unknown, string>({
      query: (messageId) => ({ url: `/messages/${messageId}`, method: 'DELETE' }),
      invalidatesTags: ['conversations'],
    }),
  }),
});

export const {
  useGetConversationsInfiniteQuery,
  useGetInboxInfiniteQuery,
  useGetThreadQuery,
  useLoadOlderMessagesMutation,
  useMarkMessagesReadMutation,
  useMarkConversationAnsweredMutation,
  useDeleteMessageMutation,
} = chatApi;
