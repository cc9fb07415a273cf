import Toast from 'react-native-toast-message';
import i18n from '../locales';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

/** Translates an API error by its `code` and `reason`. Any other error gets the general text. */
export function getErrorText({ code, reason, ...details }) {
  return i18n.t([`network.errors.${code}`, `errors.${code}`, 'errors.internal_error'], {
    context: reason,
    replace: details,
  });
}

function showTypedToast(type, text) {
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

export function showErrorToast(error) {
  // RTK Query aborts the pending requests when a session ends.
  const isCancelled = error.code === 'cancelled' || error.name === 'AbortError';
  if (!isCancelled) showFailureToast(getErrorText(error));
}
