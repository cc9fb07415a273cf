import { assertNoEditConflict } from '../../../backend/src/domain/editConflicts';
import { mockApi } from '../helpers/mockApi';

const TIMEOUT_ERROR = Object.assign(new Error('timeout'), { code: 'ETIMEDOUT' });

/**
 * Serves `POST creationUrl` and `PATCH /<resource>/:id` from `records`, with idempotency keys and the real
 * server's check of `expectedValues`. After `dropNextResponse()`, one request is applied but times out.
 */
export function createFakeRecordServer({
  resource,
  creationUrl = `/${resource}`,
  buildRecord,
  records = [],
}) {
  const idsByKey = new Map();
  let isNextResponseDropped = false;

  function findRecord(recordId) {
    return records.find(({ id }) => id === recordId);
  }

  function buildReply(status, record) {
    if (!isNextResponseDropped) return record ? [status, record] : [404, { code: 'not_found' }];
    isNextResponseDropped = false;
    return Promise.reject(TIMEOUT_ERROR);
  }

  mockApi.onPost(creationUrl).reply(({ data }) => {
    const { idempotencyKey, ...fields } = JSON.parse(data);
    if (!idsByKey.has(idempotencyKey)) {
      idsByKey.set(idempotencyKey, `created-${idsByKey.size}`);
      records.push({ ...buildRecord?.(), ...fields, id: idsByKey.get(idempotencyKey) });
    }
    return buildReply(201, findRecord(idsByKey.get(idempotencyKey)));
  });

  const recordUrlPattern = new RegExp(`^/${resource}/[^/]+$`);

  mockApi.onPatch(recordUrlPattern).reply(({ url, data }) => {
    const { expectedValues, ...fields } = JSON.parse(data);
    const record = findRecord(url.split('/').at(-1));
    try {
      assertNoEditConflict(record, fields, expectedValues);
    } catch ({ status, code, details }) {
      return [status, { code, ...details }];
    }
    return buildReply(200, Object.assign(record, fields));
  });

  mockApi.onDelete(recordUrlPattern).reply(({ url }) => {
    records.splice(records.indexOf(findRecord(url.split('/').at(-1))), 1);
    return [204];
  });

  return {
    records,
    dropNextResponse() {
      isNextResponseDropped = true;
    },
  };
}
