import { planningOptionsSchema, type PlanningOptions, type SeriesScope } from '@gym/contract/planning';
import {
  closuresSchema,
  impactSchema,
  scheduleDaySchema,
  staffSessionSchema,
  type Closure,
  type ClosureDetails,
  type CreateSessionRequest,
  type Impact,
  type ScheduleDay,
  type StaffSession,
  type UpdateSessionRequest,
} from '@gym/contract/schedule';
import { api } from './api';

type SessionUpdate = UpdateSessionRequest & { id: string };

interface SessionCancellation {
  id: string;
  scope: SeriesScope;
}

const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPlanningOptions: build.query<PlanningOptions, void>({
      query: () => ({ url: '/schedule/options' }),
      responseSchema: planningOptionsSchema,
      providesTags: ['facilities', 'team'],
    }),
    getScheduleDay: build.query<ScheduleDay, string>({
      query: (date) => ({ url: '/schedule', params: { date } }),
      responseSchema: scheduleDaySchema,
      providesTags: ['schedule', 'sessions'],
    }),
    getStaffSession: build.query<StaffSession, string>({
      query: (id) => ({ url: `/schedule/sessions/${id}` }),
      responseSchema: staffSessionSchema,
      providesTags: ['sessions'],
    }),
    createSession: build.mutation<StaffSession, CreateSessionRequest>({
      query: (body) => ({ url: '/schedule/sessions', method: 'POST', body }),
      responseSchema: staffSessionSchema,
      invalidatesTags: ['sessions'],
    }),
    previewSessionUpdate: build.mutation<Impact, SessionUpdate>({
      query: ({ id, ...body }) => ({ url: `/schedule/sessions/${id}/update-preview`, method: 'POST', body }),
      responseSchema: impactSchema,
      // A refusal can mean that a colleague has changed the session.
      invalidatesTags: (_impact, error) => (error ? ['sessions'] : []),
    }),
    updateSession: build.mutation<StaffSession, SessionUpdate>({
      query: ({ id, ...body }) => ({ url: `/schedule/sessions/${id}`, method: 'PUT', body }),
      responseSchema: staffSessionSchema,
      invalidatesTags: ['sessions'],
    }),
    previewSessionCancellation: build.mutation<Impact, SessionCancellation>({
      query: ({ id, ...body }) => ({ url: `/schedule/sessions/${id}/cancellation-preview`, method: 'POST', body }),
      responseSchema: impactSchema,
    }),
    cancelSession: build.mutation<StaffSession, SessionCancellation>({
      query: ({ id, ...body }) => ({ url: `/schedule/sessions/${id}/cancellation`, method: 'POST', body }),
      responseSchema: staffSessionSchema,
      invalidatesTags: ['sessions'],
    }),
    getClosures: build.query<{ closures: Closure[] }, void>({
      query: () => ({ url: '/schedule/closures' }),
      responseSchema: closuresSchema,
      providesTags: ['schedule'],
    }),
    previewClosure: build.mutation<Impact, ClosureDetails>({
      query: (body) => ({ url: '/schedule/closure-preview', method: 'POST', body }),
      responseSchema: impactSchema,
    }),
    saveClosure: build.mutation<{ closures: Closure[] }, Closure>({
      query: ({ id, ...body }) => ({ url: `/schedule/closures/${id}`, method: 'PUT', body }),
      responseSchema: closuresSchema,
      invalidatesTags: ['schedule', 'sessions'],
    }),
    deleteClosure: build.mutation<{ closures: Closure[] }, string>({
      query: (id) => ({ url: `/schedule/closures/${id}`, method: 'DELETE' }),
      responseSchema: closuresSchema,
      invalidatesTags: ['schedule'],
    }),
  }),
});

export const {
  useGetPlanningOptionsQuery,
  useGetScheduleDayQuery,
  useGetStaffSessionQuery,
  useCreateSessionMutation,
  usePreviewSessionUpdateMutation,
  useUpdateSessionMutation,
  usePreviewSessionCancellationMutation,
  useCancelSessionMutation,
  useGetClosuresQuery,
  usePreviewClosureMutation,
  useSaveClosureMutation,
  useDeleteClosureMutation,
} = scheduleApi;
