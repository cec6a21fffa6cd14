import { errorCodeSchema, errorResponseSchema, type ErrorDetails } from '@gym/contract/errors';
import { z } from 'zod';

const connectionErrorCodeSchema = z.enum(['offline', 'timeout', 'unreachable']);

const apiErrorSchema = z.object({
  code: z.union([errorCodeSchema, connectionErrorCodeSchema]),
  details: errorResponseSchema.shape.details,
});

/** The error of every query and mutation. */
export type ApiError = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiError['code'];

export type ErrorMessages<Code extends string> = Record<Code, string | ((details: ErrorDetails) => string)>;

/** Anything unrecognised, such as a code from a newer server, becomes `internal_error`. */
export function toApiError(error: unknown): ApiError {
  return apiErrorSchema.safeParse(error).data ?? { code: 'internal_error', details: {} };
}

/** True when the same request may succeed if it is sent again. */
export function isRetryableError(error: unknown): boolean {
  const { code } = toApiError(error);
  return (
    connectionErrorCodeSchema.safeParse(code).success || code === 'service_unavailable' || code === 'internal_error'
  );
}
