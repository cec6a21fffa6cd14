import {
  importPreviewSchema,
  memberImportSchema,
  type ImportOptions,
  type ImportPreview,
  type MemberImport,
} from '@gym/contract/imports';
import { api } from './api';

interface ImportRequest {
  importId: string;
  options: ImportOptions;
}

const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    getImportPreview: build.query<ImportPreview, ImportRequest>({
      query: ({ importId, options }) => ({ url: `/imports/${importId}/preview`, method: 'POST', body: options }),
      responseSchema: importPreviewSchema,
      // Adding a missing plan clears the errors that name it.
      providesTags: ['plans'],
      keepUnusedDataFor: 0,
    }),
    startImport: build.mutation<MemberImport, ImportRequest>({
      query: ({ importId, options }) => ({ url: `/imports/${importId}/start`, method: 'POST', body: options }),
      responseSchema: memberImportSchema,
    }),
    getImport: build.query<MemberImport, string>({
      query: (importId) => ({ url: `/imports/${importId}` }),
      responseSchema: memberImportSchema,
      keepUnusedDataFor: 0,
      async onQueryStarted(_importId, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result?.data.status === 'done') {
          dispatch(api.util.invalidateTags(['imports', 'members', 'me']));
        }
      },
    }),
  }),
});

export const { useGetImportPreviewQuery, useStartImportMutation, useGetImportQuery } = importApi;
