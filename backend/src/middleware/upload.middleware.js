import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '@kwitek/common';
import multer from 'multer';
import { deleteFileWithThumbnail, getUploadDirectory } from '../media/storage.js';
import { assertCanUpload } from '../services/media.service.js';
import { ApiError, assertValidField } from '../utils/errors.js';

const parseMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, getUploadDirectory()),
    }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 4096 },
    defParamCharset: 'utf8',
  }).single('file'),
);

function throwUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE')
    throw new ApiError('file_too_large', { limit: MAX_FILE_BYTES / 1024 ** 2 });
  // Only a file system error has `syscall`; every other one describes a malformed or aborted body.
  if (error.syscall) throw error;
  throw new ApiError('invalid_input', { fields: { file: { code: 'invalid' } } });
}

/** Streams the `file` part to the upload directory, once the caller is known to be allowed to upload it. */
export async function receiveUpload(request, response, next) {
  assertCanUpload(request.membership, request.input.mediaType);
  await parseMultipartBody(request, response).catch(throwUploadError);
  assertValidField(request.file, 'file', 'required');
  next();
}

export async function discardFailedUpload(error, request, _response, next) {
  if (request.file) await deleteFileWithThumbnail(request.file.path);
  next(error);
}
