import {
  achievementOfferSchema,
  attendanceFiguresSchema,
  type AchievementOffer,
  type AttendanceFigures,
  type MilestoneKind,
} from '@gym/contract/achievements';
import type { Page } from '@gym/contract/common';
import {
  membersPageSchema,
  membersSchema,
  profileSchema,
  type FollowStatus,
  type Member,
  type Members,
  type PrivacyRequest,
  type Profile,
} from '@gym/contract/profiles';
import { api, cursorPaging } from './api';
import { applyOptimisticUpdate, type CacheUpdate } from './applyOptimisticUpdate';
import { updateCachedPosts } from './postApi';

export type MemberListUrl = '/me/blocks' | '/me/follow-requests' | `/profiles/${string}/${'followers' | 'following'}`;

const profileQueryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile, string>({
      query: (userId) => ({ url: `/profiles/${userId}` }),
      responseSchema: profileSchema,
      providesTags: ['profiles'],
    }),
    getMemberPages: build.infiniteQuery<Page<Member>, MemberListUrl, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: queryArg, params: { cursor: pageParam } }),
      responseSchema: membersPageSchema,
      providesTags: ['profiles'],
    }),
    searchProfiles: build.query<Members, string>({
      query: (name) => ({ url: '/profiles', params: { name } }),
      responseSchema: membersSchema,
      providesTags: ['profiles'],
    }),
    // Has no tag, so that a member stays on the open list after being followed.
    getSuggestedMembers: build.query<Members, void>({
      query: () => ({ url: '/profiles/suggested' }),
      responseSchema: membersSchema,
    }),
    getMutualFollowsInSession: build.query<Members, string>({
      query: (sessionId) => ({ url: `/sessions/${sessionId}/mutual-follows` }),
      responseSchema: membersSchema,
      providesTags: ['profiles'],
    }),
    getAttendanceFigures: build.query<AttendanceFigures, void>({
      query: () => ({ url: '/me/attendance' }),
      responseSchema: attendanceFiguresSchema,
      providesTags: ['bookings'],
    }),
    getAchievementOffer: build.query<AchievementOffer, void>({
      query: () => ({ url: '/me/achievement-offer' }),
      responseSchema: achievementOfferSchema,
      providesTags: ['profiles'],
    }),
  }),
});

function updateCachedMembers(updateMember: (member: Member) => void): CacheUpdate {
  const { selectCachedArgsForQuery, updateQueryData } = profileQueryApi.util;
  const updateMembers = ({ members }: Members): void => members.forEach(updateMember);
  return (dispatch, state) => [
    dispatch(updateQueryData('getSuggestedMembers', undefined, updateMembers)),
    ...selectCachedArgsForQuery(state, 'searchProfiles').map((name) =>
      dispatch(updateQueryData('searchProfiles', name, updateMembers)),
    ),
    ...selectCachedArgsForQuery(state, 'getProfile').map((userId) =>
      dispatch(updateQueryData('getProfile', userId, updateMember)),
    ),
    ...selectCachedArgsForQuery(state, 'getMemberPages').map((url) =>
      dispatch(
        updateQueryData('getMemberPages', url, ({ pages }) =>
          pages.forEach((page) => page.items.forEach(updateMember)),
        ),
      ),
    ),
  ];
}

const profileMutationApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** `followStatus` is the expected outcome; the server decides between a follow and a request. */
    setFollowStatus: build.mutation<unknown, { userId: string; followStatus: FollowStatus }>({
      query: ({ userId, followStatus }) => ({
        url: `/me/following/${userId}`,
        method: followStatus === 'none' ? 'DELETE' : 'PUT',
      }),
      onQueryStarted({ userId, followStatus }, lifecycle) {
        function updateMember(member: Member | null): void {
          if (member?.id === userId) {
            member.followStatus = followStatus;
          }
        }
        return applyOptimisticUpdate(lifecycle, [
          updateCachedMembers(updateMember),
          updateCachedPosts((post) => updateMember(post.author)),
        ]);
      },
      invalidatesTags: ['profiles', 'posts', 'conversations'],
    }),
    /** Approves a follow request, or declines it or removes the follower. */
    setFollowerApproved: build.mutation<unknown, { userId: string; isApproved: boolean }>({
      query: ({ userId, isApproved }) => ({ url: `/me/followers/${userId}`, method: isApproved ? 'PUT' : 'DELETE' }),
      invalidatesTags: ['profiles', 'conversations'],
    }),
    setMemberBlocked: build.mutation<unknown, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({ url: `/me/blocks/${userId}`, method: isBlocked ? 'PUT' : 'DELETE' }),
      invalidatesTags: ['profiles', 'posts', 'comments', 'conversations'],
    }),
    setPrivacy: build.mutation<unknown, PrivacyRequest>({
      query: (body) => ({ url: '/me/privacy', method: 'PUT', body }),
      invalidatesTags: ['me', 'profiles'],
    }),
    dismissAchievementOffer: build.mutation<unknown, MilestoneKind>({
      query: (kind) => ({ url: `/me/achievement-offer/${kind}`, method: 'DELETE' }),
      invalidatesTags: ['profiles'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useGetMemberPagesInfiniteQuery,
  useSearchProfilesQuery,
  useGetSuggestedMembersQuery,
  useGetMutualFollowsInSessionQuery,
  useGetAttendanceFiguresQuery,
  useGetAchievementOfferQuery,
} = profileQueryApi;

export const {
  useSetFollowStatusMutation,
  useSetFollowerApprovedMutation,
  useSetMemberBlockedMutation,
  useSetPrivacyMutation,
  useDismissAchievementOfferMutation,
} = profileMutationApi;
