import type { Page } from '@gym/contract/common';
import {
  checkoutResultSchema,
  orderPageSchema,
  orderSchema,
  type CheckoutRequest,
  type CheckoutResult,
  type Order,
} from '@gym/contract/orders';
import { shopSchema, type Shop } from '@gym/contract/shop';
import type { Topic } from '@gym/contract/topics';
import { api, cursorPaging } from './api';

/** What the outcome of a payment can change. */
export const PAYMENT_TOPICS: Topic[] = ['orders', 'plans', 'me', 'credits', 'sessions', 'appointments'];

export const shopApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShop: build.query<Shop, void>({
      query: () => ({ url: '/shop' }),
      responseSchema: shopSchema,
      providesTags: ['plans', 'slots'],
      keepUnusedDataFor: Infinity,
    }),
    getOrders: build.infiniteQuery<Page<Order>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
      responseSchema: orderPageSchema,
      providesTags: ['orders'],
    }),
    getOrder: build.query<Order, string>({
      query: (orderId) => ({ url: `/orders/${orderId}` }),
      responseSchema: orderSchema,
      providesTags: ['orders'],
    }),
    checkOut: build.mutation<CheckoutResult, CheckoutRequest>({
      query: (body) => ({ url: '/orders', method: 'POST', body }),
      responseSchema: checkoutResultSchema,
      // The payment's screen opens with the order already loaded. The caller reports a failure.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const order = (await queryFulfilled.catch(() => null))?.data.order;
        if (order) {
          dispatch(shopApi.util.upsertQueryEntries([{ endpointName: 'getOrder', arg: id, value: order }]));
        }
      },
      invalidatesTags: PAYMENT_TOPICS,
    }),
    cancelPayment: build.mutation<Order, string>({
      query: (orderId) => ({ url: `/orders/${orderId}/cancellation`, method: 'POST' }),
      responseSchema: orderSchema,
      invalidatesTags: PAYMENT_TOPICS,
    }),
    requestWithdrawal: build.mutation<Order, { orderId: string; reason: string }>({
      query: ({ orderId, ...body }) => ({ url: `/orders/${orderId}/withdrawal`, method: 'POST', body }),
      responseSchema: orderSchema,
      invalidatesTags: ['orders'],
    }),
  }),
});

export const {
  useGetShopQuery,
  useGetOrdersInfiniteQuery,
  useGetOrderQuery,
  useCheckOutMutation,
  useCancelPaymentMutation,
  useRequestWithdrawalMutation,
} = shopApi;
