import { once } from 'node:events';
import http from 'node:http';
import { noop } from 'es-toolkit';

const RESPONSE_TIMEOUT_MS = 20_000;

function createRequest(url, member, { method, headers }) {
  const options = { method, headers: { Authorization: `Bearer ${member.token}`, ...headers } };
  // A request that a test destroys emits an error.
  return http.request(url, options).on('error', noop);
}

export async function waitForResponse(request) {
  const [response] = await once(request, 'response', { signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS) });
  return response;
}

/** Announces a file upload of `contentLength` bytes and sends only its first kilobyte. Returns the request. */
export function startStalledUpload(serverUrl, member, contentLength) {
  const request = createRequest(`${serverUrl}/media?mediaType=file`, member, {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/form-data; boundary=b', 'Content-Length': contentLength },
  });
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.zip"\r\n\r\n');
  request.write(Buffer.alloc(1024));
  return request;
}

/** Reads at least `byteCount` bytes of a download, then closes its connection. */
export async function cancelDownloadAfter(url, member, byteCount) {
  const response = await waitForResponse(createRequest(url, member, { method: 'GET' }).end());
  let receivedByteCount = 0;
  for await (const chunk of response) {
    receivedByteCount += chunk.length;
    if (receivedByteCount >= byteCount) return;
  }
}
