import { z } from 'zod';
import { createTextSchema } from './common.ts';
import { currentUserSchema, MAX_NAME_LENGTH } from './users.ts';

const identityProviderNameSchema = z.enum(['apple', 'google']);
export type IdentityProviderName = z.infer<typeof identityProviderNameSchema>;

const secretSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const nonceResponseSchema = z.object({ nonce: secretSchema });

export const signInRequestSchema = z.object({
  provider: identityProviderNameSchema,
  identityToken: z.string().min(1).max(8192),
  nonce: secretSchema,
  /** Apple only. Exchanged for the refresh token that account deletion revokes. */
  authorizationCode: z.string().max(1024).optional(),
  firstName: createTextSchema(MAX_NAME_LENGTH).optional(),
  lastName: createTextSchema(MAX_NAME_LENGTH).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const authTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type AuthTokens = z.infer<typeof authTokensSchema>;

export const signInResponseSchema = z.object({ tokens: authTokensSchema, user: currentUserSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const refreshRequestSchema = z.object({ refreshToken: secretSchema });
