import {
  cataloguePlanSchema,
  catalogueSchema,
  type CataloguePlan,
  type SavePlanRequest,
} from '@gym/contract/catalogue';
import { api } from './api';

const catalogueApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCatalogue: build.query<{ plans: CataloguePlan[] }, void>({
      query: () => ({ url: '/catalogue' }),
      responseSchema: catalogueSchema,
      providesTags: ['plans'],
    }),
    savePlan: build.mutation<CataloguePlan, { planId: string; body: SavePlanRequest }>({
      query: ({ planId, body }) => ({ url: `/catalogue/${planId}`, method: 'PUT', body }),
      responseSchema: cataloguePlanSchema,
      invalidatesTags: ['plans'],
    }),
    setPlanArchived: build.mutation<CataloguePlan, { planId: string; isArchived: boolean }>({
      query: ({ planId, ...body }) => ({ url: `/catalogue/${planId}/archival`, method: 'PUT', body }),
      responseSchema: cataloguePlanSchema,
      invalidatesTags: ['plans'],
    }),
  }),
});

export const { useGetCatalogueQuery, useSavePlanMutation, useSetPlanArchivedMutation } = catalogueApi;
