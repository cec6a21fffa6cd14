import {
  accountExportSchema,
  pickupCountSchema,
  type AccountExport,
  type DeletionRequest,
  type ProfileRequest,
} from '@gym/contract/account';
import type { Page } from '@gym/contract/common';
import { creditLedgerPageSchema, type CreditLedgerEntry } from '@gym/contract/memberships';
import { currentUserSchema, type CurrentUser } from '@gym/contract/users';
import { api, cursorPaging } from './api';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<CurrentUser, ProfileRequest>({
      query: (body) => ({ url: '/me/profile', method: 'PUT', body }),
      responseSchema: currentUserSchema,
      invalidatesTags: ['me', 'profiles', 'posts'],
    }),
    updateAvatar: build.mutation<CurrentUser, { imageId: string | null }>({
      query: (body) => ({ url: '/me/avatar', method: 'PUT', body }),
      responseSchema: currentUserSchema,
      invalidatesTags: ['me', 'profiles', 'posts'],
    }),
    getCreditLedger: build.infiniteQuery<Page<CreditLedgerEntry>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/me/credits', params: { cursor: pageParam } }),
      responseSchema: creditLedgerPageSchema,
      providesTags: ['credits'],
    }),
    getPickupCount: build.query<{ pickupCount: number }, void>({
      query: () => ({ url: '/me/pickup-count' }),
      responseSchema: pickupCountSchema,
      providesTags: ['orders'],
    }),
    // A mutation, so that the export is neither cached nor refetched. Without memberId it is the user's own.
    exportAccount: build.mutation<AccountExport, { memberId?: string }>({
      query: ({ memberId }) => ({ url: memberId ? `/users/${memberId}/export` : '/me/export' }),
      responseSchema: accountExportSchema,
    }),
    deleteOwnAccount: build.mutation<unknown, DeletionRequest>({
      query: (body) => ({ url: '/me/deletion', method: 'POST', body }),
    }),
    deleteMemberAccount: build.mutation<unknown, DeletionRequest & { memberId: string }>({
      query: ({ memberId, ...body }) => ({ url: `/users/${memberId}/deletion`, method: 'POST', body }),
      invalidatesTags: ['members', 'team', 'posts'],
    }),
  }),
});

export const {
  useUpdateProfileMutation,
  useUpdateAvatarMutation,
  useGetCreditLedgerInfiniteQuery,
  useGetPickupCountQuery,
  useExportAccountMutation,
  useDeleteOwnAccountMutation,
  useDeleteMemberAccountMutation,
} = accountApi;
