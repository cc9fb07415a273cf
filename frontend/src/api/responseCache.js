const MAX_RESPONSE_COUNT = 150;

/**
 * Keeps the latest `{status, data, etag}` of recent requests in memory. The phone's HTTP cache is not used, because
 * a sign-out cannot clear it.
 */
export function createResponseCache() {
  const responsesByUri = new Map();

  return {
    getResponse: (uri) => responsesByUri.get(uri),

    storeResponse(uri, response) {
      // A `Map` iterates in insertion order, so its first key is the least recently stored one.
      responsesByUri.delete(uri);
      responsesByUri.set(uri, response);
      if (responsesByUri.size > MAX_RESPONSE_COUNT) responsesByUri.delete(responsesByUri.keys().next().value);
    },

    clearResponses: () => responsesByUri.clear(),
  };
}
