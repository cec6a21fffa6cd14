import {
  appointmentDetailSchema,
  appointmentsSchema,
  slotsSchema,
  type Appointment,
  type AppointmentDetail,
  type ServiceKind,
  type Slot,
} from '@gym/contract/appointments';
import { api } from './api';

const appointmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSlots: build.query<{ slots: Slot[] }, ServiceKind>({
      query: (kind) => ({ url: '/slots', params: { kind } }),
      responseSchema: slotsSchema,
      providesTags: ['slots'],
    }),
    getAppointments: build.query<{ appointments: Appointment[] }, void>({
      query: () => ({ url: '/appointments' }),
      responseSchema: appointmentsSchema,
      providesTags: ['appointments'],
      keepUnusedDataFor: Infinity,
    }),
    getAppointment: build.query<AppointmentDetail, string>({
      query: (appointmentId) => ({ url: `/appointments/${appointmentId}` }),
      responseSchema: appointmentDetailSchema,
      providesTags: ['appointments', 'slots'],
    }),
    scheduleAppointment: build.mutation<AppointmentDetail, { appointmentId: string; slotId: string }>({
      query: ({ appointmentId, ...body }) => ({ url: `/appointments/${appointmentId}/slot`, method: 'PUT', body }),
      responseSchema: appointmentDetailSchema,
      invalidatesTags: ['appointments', 'slots', 'orders'],
    }),
  }),
});

export const { useGetSlotsQuery, useGetAppointmentsQuery, useGetAppointmentQuery, useScheduleAppointmentMutation } =
  appointmentApi;
