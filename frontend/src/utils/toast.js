import Toast from 'react-native-toast-message';
import i18n from '../locales';

/** Translates an API error by its `code`. Any other error gets the general text. */
export function getErrorText({ code, limit }) {
  return i18n.t([`network.errors.${code}`, `errors.${code}`, 'errors.internal_error'], { limit });
}

export function showToast(text) {
  Toast.show({ type: 'success', text1: text });
}

export function showFailureToast(text) {
  Toast.show({ type: 'error', text1: text });
}

export function showErrorToast(error) {
  if (error.code !== 'cancelled') showFailureToast(getErrorText(error));
}
