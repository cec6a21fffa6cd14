import type { Role } from '@gym/contract/roles';
import { teamSchema, type Team } from '@gym/contract/team';
import { api } from './api';

const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeam: build.query<Team, void>({
      query: () => ({ url: '/team' }),
      responseSchema: teamSchema,
      providesTags: ['team'],
    }),
    changeRole: build.mutation<unknown, { userId: string; role: Role }>({
      query: ({ userId, ...body }) => ({ url: `/team/${userId}`, method: 'PUT', body }),
      invalidatesTags: ['team', 'members', 'schedule', 'me'],
    }),
  }),
});

export const { useGetTeamQuery, useChangeRoleMutation } = teamApi;
