import type { ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

type ErrorDetails = ErrorResponse['error']['details'];

/** Every failed request rejects with this error. `status` is null when no response arrived. */
export class RequestError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number | null, code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createNetworkError(): RequestError {
  return new RequestError(null, 'network', 'The request received no response');
}

/** Reads the API's error envelope. A proxy's error page has none. */
export function parseRequestError(status: number, body: unknown): RequestError {
  const envelope = zErrorResponse.safeParse(body).data?.error;
  if (!envelope) return new RequestError(status, 'unexpected', `The request failed with status ${status}`);
  return new RequestError(status, envelope.code, envelope.message, envelope.details);
}

export function hasErrorStatus(error: unknown, status: number): error is RequestError {
  return error instanceof RequestError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof RequestError && error.status === null;
}

export function isClientError(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status !== null && error.status >= 400 && error.status < 500;
}
