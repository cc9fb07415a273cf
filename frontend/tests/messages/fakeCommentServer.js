import { remove } from 'es-toolkit';
import { mockApi } from '../helpers/mockApi';
import { buildComment, buildPage } from '../helpers/records';

export const COMMENTS_URL = '/tickets/ticket-1/comments';
export const COMMENT_URL_PATTERN = /^\/comments\//;

function delayReply(reply, latencyMs) {
  return new Promise((resolve) => setTimeout(resolve, latencyMs, reply));
}

/**
 * Serves the comments of `ticket-1` and stores each `idempotencyKey` once, as the API does.
 * Each create consumes one of `faults`: `lostRequest`, `lostResponse` or `unavailable`.
 */
export function installFakeCommentServer() {
  const server = {
    comments: [],
    faults: [],
    readLatencyMs: 0,
    writeLatencyMs: 0,
    publishEvent: jest.fn(),
    listTexts: () => server.comments.map(({ text }) => text),
    storeComment,
  };
  let lastCreatedAtMs = 0;

  function findComment({ idempotencyKey }) {
    return server.comments.find((comment) => comment.idempotencyKey === idempotencyKey);
  }

  function storeComment(fields) {
    lastCreatedAtMs = Math.max(lastCreatedAtMs + 1, Date.now());
    const comment = buildComment({ ...fields, createdAt: new Date(lastCreatedAtMs).toISOString() });
    server.comments.push(comment);
    server.publishEvent({ event: 'comment.new', payload: comment });
    return comment;
  }

  mockApi
    .onGet(COMMENTS_URL)
    .reply(() => delayReply([200, buildPage(server.comments.toReversed())], server.readLatencyMs));
  mockApi.onPost(COMMENTS_URL).reply(async ({ data }) => {
    const fault = server.faults.shift();
    if (fault === 'unavailable') return [503, { code: 'service_unavailable' }];
    if (fault === 'lostRequest') throw new Error('Network Error');

    const fields = JSON.parse(data);
    const comment = findComment(fields) ?? storeComment(fields);
    if (fault === 'lostResponse') throw new Error('Network Error');
    return delayReply([201, comment], server.writeLatencyMs);
  });
  mockApi
    .onPost('/idempotency-keys/revoke')
    .reply(({ data }) => [200, { recordId: findComment(JSON.parse(data))?.id ?? null }]);
  mockApi.onDelete(COMMENT_URL_PATTERN).reply(({ url }) => {
    const deletedComments = remove(server.comments, ({ id }) => url.endsWith(id));
    return deletedComments.length > 0 ? [204] : [404, { code: 'not_found' }];
  });

  return server;
}
