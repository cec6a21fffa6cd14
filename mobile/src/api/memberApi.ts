import { memberSearchResultsSchema, type MemberSearchResult } from '@gym/contract/members';
import { api } from './api';

const memberApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchDeskMembers: build.query<{ members: MemberSearchResult[] }, string>({
      query: (search) => ({ url: '/desk/members', params: { search } }),
      responseSchema: memberSearchResultsSchema,
      providesTags: ['members'],
      keepUnusedDataFor: 30,
    }),
  }),
});

export const { useSearchDeskMembersQuery } = memberApi;
