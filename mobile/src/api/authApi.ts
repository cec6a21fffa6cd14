import { nonceResponseSchema, signInResponseSchema, type SignInRequest, type SignInResponse } from '@gym/contract/auth';
import { currentUserSchema, type CurrentUser, type OnboardingRequest } from '@gym/contract/users';
import { api } from './api';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    createNonce: build.mutation<{ nonce: string }, void>({
      query: () => ({ url: '/auth/nonces', method: 'POST' }),
      responseSchema: nonceResponseSchema,
    }),
    signIn: build.mutation<SignInResponse, SignInRequest>({
      query: (body) => ({ url: '/auth/sign-in', method: 'POST', body }),
      responseSchema: signInResponseSchema,
    }),
    getMe: build.query<CurrentUser, void>({
      query: () => ({ url: '/me' }),
      responseSchema: currentUserSchema,
      providesTags: ['me'],
    }),
    completeOnboarding: build.mutation<CurrentUser, OnboardingRequest>({
      query: (body) => ({ url: '/me/onboarding', method: 'POST', body }),
      responseSchema: currentUserSchema,
      invalidatesTags: ['me', 'gym'],
    }),
  }),
});

export const { useGetMeQuery, useCompleteOnboardingMutation } = authApi;
