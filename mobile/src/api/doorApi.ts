import {
  addedReaderSchema,
  doorTokenSchema,
  readerListSchema,
  type AddedReader,
  type AddReaderRequest,
  type DoorToken,
  type Reader,
} from '@gym/contract/door';
import { api } from './api';

const doorApi = api.injectEndpoints({
  endpoints: (build) => ({
    issueDoorToken: build.mutation<DoorToken, void>({
      query: () => ({ url: '/door/tokens', method: 'POST' }),
      responseSchema: doorTokenSchema,
    }),
    getReaders: build.query<Reader[], void>({
      query: () => ({ url: '/readers' }),
      responseSchema: readerListSchema,
      providesTags: ['readers'],
    }),
    addReader: build.mutation<AddedReader, AddReaderRequest>({
      query: (body) => ({ url: '/readers', method: 'POST', body }),
      responseSchema: addedReaderSchema,
      invalidatesTags: ['readers'],
    }),
    revokeReader: build.mutation<unknown, string>({
      query: (id) => ({ url: `/readers/${id}/revocation`, method: 'POST' }),
      invalidatesTags: ['readers'],
    }),
  }),
});

export const { useIssueDoorTokenMutation, useGetReadersQuery, useAddReaderMutation, useRevokeReaderMutation } = doorApi;
