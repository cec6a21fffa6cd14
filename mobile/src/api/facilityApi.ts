import {
  facilitiesSchema,
  type Facilities,
  type SaveClassTypeRequest,
  type SaveRoomRequest,
} from '@gym/contract/facilities';
import { api } from './api';

const facilityApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFacilities: build.query<Facilities, void>({
      query: () => ({ url: '/facilities' }),
      responseSchema: facilitiesSchema,
      providesTags: ['facilities'],
    }),
    saveRoom: build.mutation<Facilities, SaveRoomRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/rooms/${id}`, method: 'PUT', body }),
      responseSchema: facilitiesSchema,
      invalidatesTags: ['facilities', 'sessions'],
    }),
    saveClassType: build.mutation<Facilities, SaveClassTypeRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/class-types/${id}`, method: 'PUT', body }),
      responseSchema: facilitiesSchema,
      invalidatesTags: ['facilities', 'sessions'],
    }),
  }),
});

export const { useGetFacilitiesQuery, useSaveRoomMutation, useSaveClassTypeMutation } = facilityApi;
