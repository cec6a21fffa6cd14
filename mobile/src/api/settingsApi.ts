import { termsSchema, type Terms } from '@gym/contract/gym';
import {
  settingsSchema,
  setupProgressSchema,
  type Settings,
  type SettingsUpdate,
  type SetupProgress,
  type TermsUpdate,
} from '@gym/contract/settings';
import { api } from './api';

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSetupProgress: build.query<SetupProgress, void>({
      query: () => ({ url: '/setup' }),
      responseSchema: setupProgressSchema,
      providesTags: ['gym', 'facilities', 'plans', 'team', 'sessions', 'readers', 'members', 'imports'],
    }),
    getSettings: build.query<Settings, void>({
      query: () => ({ url: '/settings' }),
      responseSchema: settingsSchema,
      providesTags: ['gym'],
      // A form must not start from values that have changed since it was last open.
      keepUnusedDataFor: 0,
    }),
    updateSettings: build.mutation<Settings, SettingsUpdate>({
      query: (body) => ({ url: '/settings', method: 'PATCH', body }),
      responseSchema: settingsSchema,
      invalidatesTags: ['gym', 'sessions', 'me'],
    }),
    publishTerms: build.mutation<Terms, TermsUpdate>({
      query: (body) => ({ url: '/settings/terms', method: 'PUT', body }),
      responseSchema: termsSchema,
      invalidatesTags: ['gym'],
    }),
  }),
});

export const { useGetSetupProgressQuery, useGetSettingsQuery, useUpdateSettingsMutation, usePublishTermsMutation } =
  settingsApi;
