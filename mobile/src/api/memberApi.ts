import { pastBookingsPageSchema, type BookSessionRequest, type PastBooking } from '@gym/contract/bookings';
import type { Page } from '@gym/contract/common';
import {
  memberDetailSchema,
  memberSearchResultsSchema,
  type CreditAdjustment,
  type Freeze,
  type MemberData,
  type MemberDetail,
  type MemberSearchResult,
} from '@gym/contract/members';
import { creditLedgerPageSchema, type CreditLedgerEntry } from '@gym/contract/memberships';
import { sessionSchema, timetableSchema, type Session, type Timetable } from '@gym/contract/sessions';
import { api, cursorPaging } from './api';

type ForMember<Request> = Request & { memberId: string };

const memberApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchDeskMembers: build.query<{ members: MemberSearchResult[] }, string>({
      query: (search) => ({ url: '/desk/members', params: { search } }),
      responseSchema: memberSearchResultsSchema,
      providesTags: ['members'],
      keepUnusedDataFor: 30,
    }),
    getMemberDetail: build.query<MemberDetail, string>({
      query: (memberId) => ({ url: `/desk/members/${memberId}` }),
      responseSchema: memberDetailSchema,
      providesTags: ['members', 'orders', 'desk'],
    }),
    getMemberTimetable: build.query<Timetable, string>({
      query: (memberId) => ({ url: `/desk/members/${memberId}/timetable` }),
      responseSchema: timetableSchema,
      providesTags: ['members', 'sessions'],
    }),
    getMemberPastBookings: build.infiniteQuery<Page<PastBooking>, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: memberId, pageParam }) => ({
        url: `/desk/members/${memberId}/past-bookings`,
        params: { cursor: pageParam },
      }),
      responseSchema: pastBookingsPageSchema,
      providesTags: ['members'],
    }),
    getMemberCreditEntries: build.infiniteQuery<Page<CreditLedgerEntry>, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: memberId, pageParam }) => ({
        url: `/desk/members/${memberId}/credit-entries`,
        params: { cursor: pageParam },
      }),
      responseSchema: creditLedgerPageSchema,
      providesTags: ['members'],
    }),
    createMember: build.mutation<unknown, MemberData & { id: string }>({
      query: (body) => ({ url: '/desk/members', method: 'POST', body }),
      invalidatesTags: ['members'],
    }),
    updateMember: build.mutation<unknown, ForMember<MemberData>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}`, method: 'PUT', body }),
      invalidatesTags: ['members'],
    }),
    setMemberSuspension: build.mutation<unknown, ForMember<{ isSuspended: boolean }>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}/suspension`, method: 'PUT', body }),
      invalidatesTags: ['members'],
    }),
    checkInMember: build.mutation<unknown, ForMember<{ id: string }>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}/check-ins`, method: 'POST', body }),
      invalidatesTags: ['desk'],
    }),
    adjustMemberCredits: build.mutation<unknown, ForMember<CreditAdjustment>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}/credit-adjustments`, method: 'POST', body }),
      invalidatesTags: ['members'],
    }),
    freezeMembership: build.mutation<unknown, ForMember<Freeze>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}/freezes`, method: 'POST', body }),
      invalidatesTags: ['members'],
    }),
    endFreeze: build.mutation<unknown, ForMember<{ freezeId: string }>>({
      query: ({ memberId, freezeId }) => ({ url: `/desk/members/${memberId}/freezes/${freezeId}`, method: 'DELETE' }),
      invalidatesTags: ['members'],
    }),
    bookForMember: build.mutation<Session, ForMember<BookSessionRequest>>({
      query: ({ memberId, ...body }) => ({ url: `/desk/members/${memberId}/bookings`, method: 'POST', body }),
      responseSchema: sessionSchema,
      invalidatesTags: ['members', 'sessions', 'desk'],
    }),
    cancelMemberBooking: build.mutation<unknown, ForMember<{ bookingId: string; isCreditLossAccepted: boolean }>>({
      query: ({ memberId, bookingId, ...body }) => ({
        url: `/desk/members/${memberId}/bookings/${bookingId}/cancellation`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['members', 'sessions', 'desk'],
    }),
  }),
});

export const {
  useSearchDeskMembersQuery,
  useGetMemberDetailQuery,
  useGetMemberTimetableQuery,
  useGetMemberPastBookingsInfiniteQuery,
  useGetMemberCreditEntriesInfiniteQuery,
  useCreateMemberMutation,
  useUpdateMemberMutation,
  useSetMemberSuspensionMutation,
  useCheckInMemberMutation,
  useAdjustMemberCreditsMutation,
  useFreezeMembershipMutation,
  useEndFreezeMutation,
  useBookForMemberMutation,
  useCancelMemberBookingMutation,
} = memberApi;
