import type { ErrorDetails } from './schemas/errors.ts';

/** An expected failure. Its `message` is shown to staff, and its `code` is stable for programs. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = new.target.name;
  }
}

export class AuthenticationError extends ApiError {
  constructor(code = 'unauthenticated', message = 'Sign in to continue.', details?: ErrorDetails) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message = 'Only a manager can do this.') {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for another dealership's record, so that a response does not reveal that it exists. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found.`);
  }
}

/** The record changed after the client read it. */
export class VersionConflictError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(409, 'version_conflict', message, details);
  }
}

export class ValidationError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}

export class RateLimitError extends ApiError {
  constructor(retryAfterSec: number) {
    super(429, 'rate_limited', `Too many tries. Try again in ${retryAfterSec} s.`, { retryAfterSec });
  }
}
