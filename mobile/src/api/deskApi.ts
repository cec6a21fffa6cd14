import { deskOverviewSchema, type DeskOverview } from '@gym/contract/desk';
import { api } from './api';

const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeskOverview: build.query<DeskOverview, void>({
      query: () => ({ url: '/desk/overview' }),
      responseSchema: deskOverviewSchema,
      providesTags: ['desk', 'orders', 'conversations', 'moderation', 'shifts', 'schedule'],
    }),
  }),
});

export const { useGetDeskOverviewQuery } = deskApi;
