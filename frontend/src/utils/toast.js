import Toast from 'react-native-toast-message';
import i18n from '../locales';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;
const CONNECTION_ERROR_CODES = ['offline', 'timeout', 'unreachable', 'download_failed'];

let lastToastErrorCode;

/** Translates an API error by its `code` and `reason`. Any other error gets the general text. */
export function getErrorText({ code, reason, ...details }) {
  return i18n.t([`network.errors.${code}`, `errors.${code}`, 'errors.internal_error'], {
    context: reason,
    replace: details,
  });
}

function showTypedToast(type, text, errorCode) {
  lastToastErrorCode = errorCode;
  const visibilityTime = Math.max(MIN_DURATION_MS, text.length * DURATION_PER_CHARACTER_MS);
  Toast.show({ type, text1: text, visibilityTime });
}

export function showToast(text) {
  showTypedToast('success', text);
}

export function showFailureToast(text) {
  showTypedToast('error', text);
}

export function hideToast() {
  Toast.hide();
}

/** A new request makes a connection error outdated. Any other toast stays, because it may be unread. */
export function hideConnectionErrorToast() {
  if (CONNECTION_ERROR_CODES.includes(lastToastErrorCode)) hideToast();
}

export function showErrorToast(error) {
  // RTK Query aborts the pending requests when a session ends.
  const isCancelled = error.code === 'cancelled' || error.name === 'AbortError';
  if (!isCancelled) showTypedToast('error', getErrorText(error), error.code);
}
