import type { SeriesScope } from '@gym/contract/planning';
import {
  shiftPlanSchema,
  shiftRecordSchema,
  type CorrectShiftRequest,
  type CreateShiftRequest,
  type ShiftDetails,
  type ShiftPlan,
  type ShiftRecord,
} from '@gym/contract/shifts';
import { api } from './api';

const shiftPlanApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShiftPlan: build.query<ShiftPlan, string>({
      query: (date) => ({ url: '/shifts', params: { date } }),
      responseSchema: shiftPlanSchema,
      providesTags: ['shifts'],
    }),
    getShiftRecord: build.query<ShiftRecord, string>({
      query: (id) => ({ url: `/shifts/${id}` }),
      responseSchema: shiftRecordSchema,
      providesTags: ['shifts'],
    }),
    createShift: build.mutation<ShiftRecord, CreateShiftRequest>({
      query: (body) => ({ url: '/shifts', method: 'POST', body }),
      responseSchema: shiftRecordSchema,
      invalidatesTags: ['shifts'],
    }),
    updateShift: build.mutation<ShiftRecord, ShiftDetails & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/shifts/${id}`, method: 'PUT', body }),
      responseSchema: shiftRecordSchema,
      invalidatesTags: ['shifts'],
    }),
    deleteShift: build.mutation<unknown, { id: string; scope: SeriesScope }>({
      query: ({ id, scope }) => ({ url: `/shifts/${id}`, method: 'DELETE', params: { scope } }),
      invalidatesTags: ['shifts'],
    }),
    correctShift: build.mutation<ShiftRecord, CorrectShiftRequest & { shiftId: string }>({
      query: ({ shiftId, ...body }) => ({ url: `/shifts/${shiftId}/corrections`, method: 'POST', body }),
      responseSchema: shiftRecordSchema,
      invalidatesTags: ['shifts', 'desk'],
    }),
  }),
});

export const {
  useGetShiftPlanQuery,
  useGetShiftRecordQuery,
  useCreateShiftMutation,
  useUpdateShiftMutation,
  useDeleteShiftMutation,
  useCorrectShiftMutation,
} = shiftPlanApi;
