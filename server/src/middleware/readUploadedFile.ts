import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from '../errors.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FIELD_BYTES = 64 * 1024;

export interface UploadOptions {
  maxMegabytes: number;
}

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

/** Reads the multipart field `file`, and leaves the other fields in `request.body`. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  { maxMegabytes }: UploadOptions,
): Promise<UploadedFile> {
  const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE;
  const sizeError = new ApiError(413, 'file_too_large', `The file is larger than ${maxMegabytes} MB.`);
  // multer reads a request to its end before it reports a limit, so the declared length is checked first.
  if (Number(request.headers['content-length']) > maxBytes + MAX_FIELD_BYTES) throw sizeError;

  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: MAX_FIELD_BYTES };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw sizeError;
    throw new ApiError(
      400,
      'malformed_request',
      'Expected multipart/form-data with one file in the field "file".',
    );
  }

  if (!request.file) throw new ValidationError('file_required', 'The multipart field "file" is missing.');
  return { fileName: request.file.originalname, content: request.file.buffer };
}
