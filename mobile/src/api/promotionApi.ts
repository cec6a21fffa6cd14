import type { Page } from '@gym/contract/common';
import {
  promotionAudienceSchema,
  promotionPageSchema,
  type NewPromotion,
  type Promotion,
  type PromotionAudience,
} from '@gym/contract/promotions';
import { api, cursorPaging } from './api';

const promotionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPromotions: build.infiniteQuery<Page<Promotion>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/desk/promotions', params: { cursor: pageParam } }),
      responseSchema: promotionPageSchema,
      providesTags: ['promotions'],
    }),
    getPromotionAudience: build.query<PromotionAudience, void>({
      query: () => ({ url: '/desk/promotions/audience' }),
      responseSchema: promotionAudienceSchema,
    }),
    sendPromotion: build.mutation<unknown, NewPromotion>({
      query: (body) => ({ url: '/desk/promotions', method: 'POST', body }),
      invalidatesTags: ['promotions'],
    }),
  }),
});

export const { useGetPromotionsInfiniteQuery, useGetPromotionAudienceQuery, useSendPromotionMutation } = promotionApi;
