import {
  attendanceSchema,
  walkInCandidatesSchema,
  type AddWalkInRequest,
  type Attendance,
  type MarkAttendanceRequest,
  type WalkInCandidates,
} from '@gym/contract/attendance';
import {
  shiftHistorySchema,
  workOverviewSchema,
  type ClockInRequest,
  type ShiftHistory,
  type WorkOverview,
} from '@gym/contract/shifts';
import { api, type ApiDispatch } from './api';

const workQueries = api.injectEndpoints({
  endpoints: (build) => ({
    getWorkOverview: build.query<WorkOverview, void>({
      query: () => ({ url: '/work' }),
      responseSchema: workOverviewSchema,
      providesTags: ['shifts', 'sessions'],
    }),
    getShiftHistory: build.query<ShiftHistory, string>({
      query: (month) => ({ url: '/work/history', params: { month } }),
      responseSchema: shiftHistorySchema,
      providesTags: ['shifts'],
    }),
    getAttendance: build.query<Attendance, string>({
      query: (sessionId) => ({ url: `/sessions/${sessionId}/attendance` }),
      responseSchema: attendanceSchema,
      providesTags: ['attendees', 'sessions'],
    }),
    searchWalkInCandidates: build.query<WalkInCandidates, string>({
      query: (search) => ({ url: '/walk-in-candidates', params: { search } }),
      responseSchema: walkInCandidatesSchema,
    }),
  }),
});

/** Shows the server's answer without waiting for a refetch. The caller reports a failure. */
async function cacheOverview(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: ApiDispatch; queryFulfilled: Promise<{ data: WorkOverview }> },
): Promise<void> {
  const overview = (await queryFulfilled.catch(() => null))?.data;
  if (overview) {
    dispatch(workQueries.util.updateQueryData('getWorkOverview', undefined, () => overview));
  }
}

const workMutations = api.injectEndpoints({
  endpoints: (build) => ({
    clockIn: build.mutation<WorkOverview, { shiftId: string; position: ClockInRequest }>({
      query: ({ shiftId, position }) => ({ url: `/work/shifts/${shiftId}/clock-in`, method: 'POST', body: position }),
      responseSchema: workOverviewSchema,
      onQueryStarted: cacheOverview,
      invalidatesTags: ['shifts'],
    }),
    clockOut: build.mutation<WorkOverview, string>({
      query: (shiftId) => ({ url: `/work/shifts/${shiftId}/clock-out`, method: 'POST' }),
      responseSchema: workOverviewSchema,
      onQueryStarted: cacheOverview,
      invalidatesTags: ['shifts'],
    }),
    markAttendance: build.mutation<Attendance, MarkAttendanceRequest & { sessionId: string }>({
      query: ({ sessionId, ...body }) => ({ url: `/sessions/${sessionId}/attendance`, method: 'PUT', body }),
      responseSchema: attendanceSchema,
      // Optimistic, so that a trainer can go down the list without waiting for each answer.
      onQueryStarted({ sessionId, bookingIds, isPresent }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          workQueries.util.updateQueryData('getAttendance', sessionId, ({ attendees }) => {
            for (const attendee of attendees.filter(({ id }) => bookingIds.includes(id))) {
              attendee.status = isPresent ? 'attended' : 'booked';
            }
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['attendees'],
    }),
    addWalkIn: build.mutation<Attendance, AddWalkInRequest & { sessionId: string }>({
      query: ({ sessionId, ...body }) => ({ url: `/sessions/${sessionId}/walk-ins`, method: 'POST', body }),
      responseSchema: attendanceSchema,
      invalidatesTags: ['attendees', 'sessions'],
    }),
  }),
});

export const {
  useGetWorkOverviewQuery,
  useGetShiftHistoryQuery,
  useGetAttendanceQuery,
  useSearchWalkInCandidatesQuery,
} = workQueries;
export const { useClockInMutation, useClockOutMutation, useMarkAttendanceMutation, useAddWalkInMutation } =
  workMutations;
