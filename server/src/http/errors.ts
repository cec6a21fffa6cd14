import type { ErrorCode, ErrorDetails } from '@gym/contract/errors';

/** An expected refusal. `details` holds the values that the app needs for the user's message. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(statusCode: number, code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(400, code, message, details);
  }
}

export class UnauthenticatedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends HttpError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} ${id} was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}
