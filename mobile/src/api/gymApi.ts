import { gymSchema, termsSchema, type Gym, type Terms } from '@gym/contract/gym';
import { api } from './api';

const gymApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGym: build.query<Gym, void>({
      query: () => ({ url: '/gym' }),
      responseSchema: gymSchema,
      providesTags: ['gym'],
      keepUnusedDataFor: Infinity,
    }),
    getTerms: build.query<Terms, void>({
      query: () => ({ url: '/gym/terms' }),
      responseSchema: termsSchema,
      providesTags: ['gym'],
    }),
  }),
});

export const { useGetGymQuery, useGetTermsQuery } = gymApi;
