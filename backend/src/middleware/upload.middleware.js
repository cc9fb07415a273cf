import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '@kwitek/common';
import multer from 'multer';
import { deleteFileWithThumbnail, getUploadDirectory } from '../media/storage.js';
import { assertUploadFits } from '../services/media.service.js';
import { ApiError, assertValidField } from '../utils/errors.js';
import { createKeyedSemaphore } from '../utils/keyedSemaphore.js';

const MAX_MULTIPART_OVERHEAD_BYTES = 32 * 1024;

const acquireUploadPermit = createKeyedSemaphore({ capacity: 10, maxCallerCount: 50, timeoutMs: 60_000 });

const parseMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, getUploadDirectory()),
    }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 4096 },
    defParamCharset: 'utf8',
  }).single('file'),
);

function throwFileTooLarge() {
  throw new ApiError('file_too_large', { limit: MAX_FILE_BYTES / 1024 ** 2 });
}

function throwUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') throwFileTooLarge();
  // Only a file system error has `syscall`; every other one describes a malformed or aborted body.
  if (error.syscall) throw error;
  throw new ApiError('invalid_input', { fields: { file: { code: 'invalid' } } });
}

/** Checks the minimum file size that `Content-Length` implies. The exact size is checked once it is known. */
async function assertDeclaredSizeFits({ headers, membership }) {
  const minSize = Math.max(Number(headers['content-length'] ?? 0) - MAX_MULTIPART_OVERHEAD_BYTES, 1);
  if (minSize > MAX_FILE_BYTES) throwFileTooLarge();
  await assertUploadFits(membership, minSize);
}

async function storeBody(request, response) {
  await assertDeclaredSizeFits(request);
  // multer would wait forever for a request that is already aborted.
  if (!request.socket.destroyed) await parseMultipartBody(request, response).catch(throwUploadError);
}

/** Streams the `file` part to the upload directory, unless its declared size does not fit. */
export async function receiveUpload(request, response, next) {
  const releasePermit = await acquireUploadPermit(request.membership.userId);
  await storeBody(request, response).finally(releasePermit);
  assertValidField(request.file, 'file', 'required');
  next();
}

export async function discardFailedUpload(error, request, _response, next) {
  if (request.file) await deleteFileWithThumbnail(request.file.path);
  next(error);
}
