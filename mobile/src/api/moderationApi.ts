import type { Page, Person } from '@gym/contract/common';
import {
  moderationCasesPageSchema,
  suspendedAuthorsPageSchema,
  type ModerationCase,
  type ModerationDecision,
  type ModerationStatus,
  type ReportReason,
  type ReportTargetKind,
} from '@gym/contract/moderation';
import { api, cursorPaging } from './api';

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    reportContent: build.mutation<unknown, { targetKind: ReportTargetKind; targetId: string; reason: ReportReason }>({
      query: ({ targetKind, targetId, reason }) => ({
        url: `/${targetKind}s/${targetId}/reports`,
        method: 'POST',
        body: { reason },
      }),
      invalidatesTags: ['posts', 'comments', 'moderation'],
    }),
    getModerationCases: build.infiniteQuery<Page<ModerationCase>, ModerationStatus, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/moderation/cases',
        params: { status: queryArg, cursor: pageParam },
      }),
      responseSchema: moderationCasesPageSchema,
      providesTags: ['moderation'],
    }),
    decideModerationCase: build.mutation<unknown, { caseId: string; decision: ModerationDecision }>({
      query: ({ caseId, ...body }) => ({ url: `/moderation/cases/${caseId}/decision`, method: 'PUT', body }),
      invalidatesTags: ['moderation', 'posts', 'comments', 'desk'],
    }),
    getSuspendedAuthors: build.infiniteQuery<Page<Person>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/moderation/suspensions', params: { cursor: pageParam } }),
      responseSchema: suspendedAuthorsPageSchema,
      providesTags: ['moderation'],
    }),
    setPostingSuspension: build.mutation<unknown, { userId: string; isSuspended: boolean }>({
      query: ({ userId, isSuspended }) => ({
        url: `/moderation/suspensions/${userId}`,
        method: isSuspended ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['moderation'],
    }),
  }),
});

export const {
  useReportContentMutation,
  useGetModerationCasesInfiniteQuery,
  useDecideModerationCaseMutation,
  useGetSuspendedAuthorsInfiniteQuery,
  useSetPostingSuspensionMutation,
} = moderationApi;
