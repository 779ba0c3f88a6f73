import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { findDatabaseError } from '../db/queries.ts';
import { ApiError, ValidationError } from '../errors.ts';
import type { ErrorResponse } from '../schemas/errors.ts';

/** How Express and its body parser report a request that they cannot read. */
const ClientErrorSchema = z.object({ status: z.number().min(400).max(499) });

/** SQLSTATE class 22: a value that PostgreSQL cannot store, such as text with U+0000 or the year 0. */
const DATA_EXCEPTION_CLASS = '22';

/** Gives every failure the same envelope, and reveals nothing about an unexpected one. */
export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const { status, code, message, details } = toApiError(error);
  if (status >= 500 || findDatabaseError(error)) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSec) response.setHeader('Retry-After', details.retryAfterSec);

  const body: ErrorResponse = {
    error: { code, message, requestId: response.get('X-Request-Id') ?? '', details },
  };
  response.status(status).type('json').json(body);
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const clientErrorStatus = ClientErrorSchema.safeParse(error).data?.status;
  if (clientErrorStatus === 413)
    return new ApiError(413, 'request_too_large', 'The request body is too large.');
  if (clientErrorStatus === 404) return new ApiError(404, 'not_found', 'File not found.');
  if (clientErrorStatus)
    return new ApiError(clientErrorStatus, 'malformed_request', 'The request URL or JSON body is malformed.');

  if (findDatabaseError(error)?.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ValidationError('invalid_input', 'A value has a character or a size that can’t be saved.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}
