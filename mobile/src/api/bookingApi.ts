import {
  pastBookingsPageSchema,
  upcomingBookingsSchema,
  type BookSessionRequest,
  type PastBooking,
} from '@gym/contract/bookings';
import type { Page } from '@gym/contract/common';
import { sessionSchema, type Session } from '@gym/contract/sessions';
import { api, cursorPaging, type ApiDispatch } from './api';
import { timetableApi } from './timetableApi';

/** Shows the server's answer on open screens without waiting for their refetch. The caller reports a failure. */
async function cacheSession(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: ApiDispatch; queryFulfilled: Promise<{ data: Session }> },
): Promise<void> {
  const session = (await queryFulfilled.catch(() => null))?.data;
  if (!session) {
    return;
  }
  dispatch(timetableApi.util.updateQueryData('getSession', session.id, () => session));
  dispatch(
    timetableApi.util.updateQueryData('getTimetable', undefined, (timetable) => {
      timetable.sessions = timetable.sessions.map((other) => (other.id === session.id ? session : other));
    }),
  );
}

export const bookingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingBookings: build.query<{ sessions: Session[] }, void>({
      query: () => ({ url: '/bookings/upcoming' }),
      responseSchema: upcomingBookingsSchema,
      providesTags: ['bookings', 'sessions'],
      keepUnusedDataFor: Infinity,
    }),
    getPastBookings: build.infiniteQuery<Page<PastBooking>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/bookings/past', params: { cursor: pageParam } }),
      responseSchema: pastBookingsPageSchema,
      providesTags: ['bookings'],
      keepUnusedDataFor: Infinity,
    }),
    bookSession: build.mutation<Session, BookSessionRequest>({
      query: (body) => ({ url: '/bookings', method: 'POST', body }),
      responseSchema: sessionSchema,
      onQueryStarted: cacheSession,
      invalidatesTags: ['sessions', 'bookings', 'me', 'credits'],
    }),
    cancelBooking: build.mutation<Session, { bookingId: string; isCreditLossAccepted: boolean }>({
      query: ({ bookingId, ...body }) => ({ url: `/bookings/${bookingId}/cancellation`, method: 'POST', body }),
      responseSchema: sessionSchema,
      onQueryStarted: cacheSession,
      invalidatesTags: ['sessions', 'bookings', 'me', 'credits'],
    }),
  }),
});

export const {
  useGetUpcomingBookingsQuery,
  useGetPastBookingsInfiniteQuery,
  useBookSessionMutation,
  useCancelBookingMutation,
} = bookingApi;
