import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../utils/errors.js';

/** Streams a file from the media directory. `no-cache` makes an HTTP cache revalidate, which authorizes each use. */
export function sendStoredFile(response, { path, name, contentType, isAttachment }) {
  if (isAttachment) response.attachment(name);
  response.set({ 'Content-Type': contentType, 'Cache-Control': 'private, no-cache' });
  response.sendFile(path, { dotfiles: 'allow' });
}

async function* delayLastChunk(chunks, onLastChunk) {
  let previousChunk;
  for await (const chunk of chunks) {
    if (previousChunk) yield previousChunk;
    previousChunk = chunk;
  }
  await onLastChunk();
  if (previousChunk) yield previousChunk;
}

function throwOpenError(error) {
  throw error.code === 'ENOENT' ? new ApiError('not_found') : error;
}

function ignoreClosedConnection(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

/**
 * Streams the whole file, whatever `Range` or conditional headers ask for. The last chunk waits for
 * `recordDownload`, so a cancelled download is not recorded and an unrecorded one never completes.
 */
export async function sendRecordedDownload(response, { path, name, size, recordDownload }) {
  // With buffering, nginx would read the whole file even if the client cancels.
  response.attachment(name).set({
    'Content-Type': 'application/octet-stream',
    'Content-Length': size,
    'X-Accel-Buffering': 'no',
  });
  if (response.req.method === 'HEAD') return response.end();

  const file = await open(path).catch(throwOpenError);
  return pipeline(
    file.createReadStream(),
    (chunks) => delayLastChunk(chunks, recordDownload),
    response,
  ).catch(ignoreClosedConnection);
}
