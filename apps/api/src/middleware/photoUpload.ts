import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@pertinho/shared';
import type { Request, Response } from 'express';
import multer from 'multer';
import { AppError, ValidationError } from '../errors/appErrors';

const FIELD_NAME = 'photo';
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(FIELD_NAME),
);

/** Returns the one file of a multipart request. */
export async function readUploadedPhoto(request: Request, response: Response): Promise<Buffer> {
  // multer reads a body to its end before it reports a limit.
  if (Number(request.get('Content-Length')) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new AppError(413, 'PHOTO_TOO_LARGE');
  }
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new AppError(413, 'PHOTO_TOO_LARGE')
      : new ValidationError([{ path: [FIELD_NAME], message: 'INVALID' }]);
  }
  if (!request.file) throw new ValidationError([{ path: [FIELD_NAME], message: 'REQUIRED' }]);
  return request.file.buffer;
}
