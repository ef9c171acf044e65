import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from './apiError.js';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Memory storage keeps uploads off the disk. */
const multipartParser = multer({
  storage: multer.memoryStorage(),
  limits: { files: 1, fileSize: MAX_FILE_BYTES, fields: 10, fieldSize: 1024 },
}).any();

function convertParserError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, {
      code: 'body_too_large',
      message: `The file exceeds ${MAX_FILE_BYTES} bytes.`,
    });
  }
  return new ApiError(400, {
    code: 'malformed_request',
    message: 'The body is not valid multipart/form-data with one file and short text fields.',
  });
}

/** Sets `request.body` to the text fields, plus the file as a Buffer under its field name. */
export async function parseMultipartBody(request: Request, response: Response): Promise<void> {
  await new Promise<void>((resolve, reject) => {
    multipartParser(request, response, (error?: unknown) =>
      error ? reject(convertParserError(error)) : resolve(),
    );
  });
  const [file] = Array.isArray(request.files) ? request.files : [];
  if (file) {
    request.body = { ...request.body, [file.fieldname]: file.buffer };
  }
}
