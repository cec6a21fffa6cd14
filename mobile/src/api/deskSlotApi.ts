import {
  publishedSlotsSchema,
  slotDaySchema,
  type AppointmentOutcomeRequest,
  type PublishSlotsRequest,
  type SlotDay,
} from '@gym/contract/appointments';
import { api } from './api';

const deskSlotApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSlotDay: build.query<SlotDay, string>({
      query: (date) => ({ url: '/desk/slots', params: { date } }),
      responseSchema: slotDaySchema,
      providesTags: ['slots', 'appointments'],
    }),
    publishSlots: build.mutation<{ slotCount: number }, PublishSlotsRequest>({
      query: (body) => ({ url: '/desk/slots', method: 'POST', body }),
      responseSchema: publishedSlotsSchema,
      invalidatesTags: ['slots'],
    }),
    deleteSlot: build.mutation<unknown, string>({
      query: (slotId) => ({ url: `/desk/slots/${slotId}`, method: 'DELETE' }),
      invalidatesTags: ['slots'],
    }),
    closeAppointment: build.mutation<unknown, { appointmentId: string; outcome: AppointmentOutcomeRequest }>({
      query: ({ appointmentId, outcome }) => ({
        url: `/desk/appointments/${appointmentId}/outcome`,
        method: 'POST',
        body: outcome,
      }),
      invalidatesTags: ['slots', 'appointments', 'orders'],
    }),
  }),
});

export const { useGetSlotDayQuery, usePublishSlotsMutation, useDeleteSlotMutation, useCloseAppointmentMutation } =
  deskSlotApi;
