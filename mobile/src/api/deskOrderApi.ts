import type { Page } from '@gym/contract/common';
import {
  orderPageSchema,
  orderSchema,
  type DeskOrdersQuery,
  type DeskSaleRequest,
  type Order,
} from '@gym/contract/orders';
import { shopSchema, type Shop } from '@gym/contract/shop';
import { api, cursorPaging } from './api';

const deskOrderApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeskOrders: build.infiniteQuery<Page<Order>, Omit<DeskOrdersQuery, 'cursor'>, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/desk/orders', params: { ...queryArg, cursor: pageParam } }),
      responseSchema: orderPageSchema,
      providesTags: ['orders'],
    }),
    getDeskMemberOrders: build.infiniteQuery<Page<Order>, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: memberId, pageParam }) => ({
        url: `/desk/members/${memberId}/orders`,
        params: { cursor: pageParam },
      }),
      responseSchema: orderPageSchema,
      providesTags: ['orders'],
    }),
    getDeskOrder: build.query<Order, string>({
      query: (orderId) => ({ url: `/desk/orders/${orderId}` }),
      responseSchema: orderSchema,
      providesTags: ['orders'],
    }),
    getDeskShop: build.query<Shop, string>({
      query: (memberId) => ({ url: `/desk/members/${memberId}/shop` }),
      responseSchema: shopSchema,
      providesTags: ['plans'],
    }),
    sellAtDesk: build.mutation<Order, DeskSaleRequest>({
      query: (body) => ({ url: '/desk/sales', method: 'POST', body }),
      responseSchema: orderSchema,
      invalidatesTags: ['orders', 'plans', 'members'],
    }),
    collectOrderItems: build.mutation<unknown, { orderId: string; itemIds: string[] }>({
      query: ({ orderId, ...body }) => ({ url: `/desk/orders/${orderId}/collection`, method: 'POST', body }),
      invalidatesTags: ['orders'],
    }),
    refundOrder: build.mutation<unknown, { orderId: string; amountCents?: number }>({
      query: ({ orderId, ...body }) => ({ url: `/desk/orders/${orderId}/refund`, method: 'POST', body }),
      invalidatesTags: ['orders', 'plans', 'members', 'appointments'],
    }),
    declineWithdrawal: build.mutation<unknown, { orderId: string; reply: string }>({
      query: ({ orderId, ...body }) => ({ url: `/desk/orders/${orderId}/withdrawal-refusal`, method: 'POST', body }),
      invalidatesTags: ['orders'],
    }),
  }),
});

export const {
  useGetDeskOrdersInfiniteQuery,
  useGetDeskMemberOrdersInfiniteQuery,
  useGetDeskOrderQuery,
  useGetDeskShopQuery,
  useSellAtDeskMutation,
  useCollectOrderItemsMutation,
  useRefundOrderMutation,
  useDeclineWithdrawalMutation,
} = deskOrderApi;
