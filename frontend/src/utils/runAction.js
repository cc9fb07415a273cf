import { triggerHaptic } from './haptics';
import { hideConnectionErrorToast, showErrorToast, showToast } from './toast';

/**
 * Runs a user's action outside a form, and resolves to whether `sendRequest()` succeeded. A success gives a
 * haptic and shows `successText`, if any; a failure shows its error. With `isOptimistic` the screen changes
 * before the response, so the haptic is also given immediately.
 */
export async function runAction(sendRequest, { successText, isOptimistic = false } = {}) {
  hideConnectionErrorToast();
  if (isOptimistic) triggerHaptic();
  try {
    await sendRequest();
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (!isOptimistic) triggerHaptic();
  if (successText) showToast(successText);
  return true;
}
