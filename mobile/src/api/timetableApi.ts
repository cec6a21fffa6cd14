import { sessionSchema, timetableSchema, type Session, type Timetable } from '@gym/contract/sessions';
import { api } from './api';

export const timetableApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTimetable: build.query<Timetable, void>({
      query: () => ({ url: '/timetable' }),
      responseSchema: timetableSchema,
      providesTags: ['sessions'],
      keepUnusedDataFor: Infinity,
    }),
    getSession: build.query<Session, string>({
      query: (sessionId) => ({ url: `/sessions/${sessionId}` }),
      responseSchema: sessionSchema,
      providesTags: ['sessions'],
    }),
  }),
});

export const { useGetTimetableQuery, useGetSessionQuery } = timetableApi;
