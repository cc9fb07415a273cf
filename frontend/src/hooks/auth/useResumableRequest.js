import { attemptAsync } from 'es-toolkit';
import { useRef } from 'react';
import { isUnconfirmedError } from '../../api/apiError';

const REFUSAL_STATUSES = [401, 403, 409];

function isRefusal(error) {
  return REFUSAL_STATUSES.includes(error.status);
}

/**
 * Wraps `sendValues(values)`, a request that sets `values.password`. If its response is lost, the server may
 * have applied it, and then refuses a retry. Such a retry calls `resumeRequest(values, sentPassword)` with the
 * password of each unconfirmed attempt, and shows the refusal only if the account has none of them.
 */
export function useResumableRequest(sendValues, resumeRequest) {
  const sentPasswordsRef = useRef(new Set());

  async function resumeAttempts(values, refusal) {
    for (const sentPassword of sentPasswordsRef.current) {
      const [error] = await attemptAsync(() => resumeRequest(values, sentPassword));
      if (!error) return;
      if (!isRefusal(error)) throw error;
    }
    throw refusal;
  }

  return async function sendOrResume(values) {
    try {
      const [error] = await attemptAsync(() => sendValues(values));
      if (!error) return;
      if (!isRefusal(error)) throw error;
      await resumeAttempts(values, error);
    } catch (error) {
      if (isUnconfirmedError(error)) sentPasswordsRef.current.add(values.password);
      throw error;
    }
  };
}
