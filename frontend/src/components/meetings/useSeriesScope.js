import { useState } from 'react';
import { createClientError } from '../../api/apiError';
import { hasFollowingOccurrences } from '../../utils/meetings/meetings';
import SeriesScopeSheet from './SeriesScopeSheet';

/**
 * `requestScope(meeting)` resolves with `this` or `following`, and asks only if the two differ. Closing the
 * sheet rejects with the `cancelled` error, which shows no toast. The caller renders `scopeSheet`.
 */
export function useSeriesScope() {
  const [request, setRequest] = useState(null);

  async function requestScope(meeting) {
    if (!hasFollowingOccurrences(meeting)) return 'this';
    return new Promise((resolve, reject) => setRequest({ resolve, reject })).finally(() => setRequest(null));
  }

  const scopeSheet = request && (
    <SeriesScopeSheet
      onSelect={request.resolve}
      onClose={() => request.reject(createClientError('cancelled'))}
    />
  );

  return { requestScope, scopeSheet };
}
