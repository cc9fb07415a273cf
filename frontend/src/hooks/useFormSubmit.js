import { useEffect, useEffectEvent, useState } from 'react';
import { isUnconfirmedError } from '../api/apiError';
import { getFieldErrorText } from '../utils/forms';
import { triggerHaptic } from '../utils/haptics';
import { getErrorText, hideToast, showErrorToast } from '../utils/toast';

/** Returns `[fieldName, message]` pairs for an API error. */
function listFieldMessages(error, fieldByErrorCode) {
  if (fieldByErrorCode[error.code]) return [[fieldByErrorCode[error.code], getErrorText(error)]];
  return Object.entries(error.fields ?? {}).map(([name, fieldError]) => [
    name,
    getFieldErrorText(fieldError),
  ]);
}

function showSubmitError(form, error, fieldByErrorCode) {
  const fieldMessages = listFieldMessages(error, fieldByErrorCode).filter(
    ([name]) => name in form.getValues(),
  );
  if (fieldMessages.length === 0) showErrorToast(error);
  fieldMessages.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}

/**
 * Validates a react-hook-form `form` and passes its values to `sendValues(values)`. `saveStatus` is what is
 * known about them until `isSaved`: `unsaved`, `saving` or, after a lost response, `unconfirmed`.
 */
export function useFormSubmit(form, sendValues, { onSuccess, fieldByErrorCode = {} } = {}) {
  const { isSubmitting } = form.formState;
  const [idleStatus, setIdleStatus] = useState('unsaved');
  const [submission, setSubmission] = useState(null);
  const handleSuccess = useEffectEvent(({ result, values }) => onSuccess?.(result, values));

  // `onSuccess` usually navigates. As an effect it runs after `isSaved` has disabled the screen's
  // DiscardGuard, and does not run if the screen has been closed in the meantime.
  useEffect(() => {
    if (submission) handleSuccess(submission);
  }, [submission]);

  async function sendValidValues(values) {
    try {
      const result = await sendValues(values);
      triggerHaptic();
      setSubmission({ result, values });
    } catch (error) {
      if (isUnconfirmedError(error)) setIdleStatus('unconfirmed');
      showSubmitError(form, error, fieldByErrorCode);
    }
  }

  async function submitForm() {
    // Unlike the submit button, the keyboard's return key stays enabled during a request.
    if (isSubmitting) return;
    // Validation keeps a server error of an unregistered field, which would block every later submit.
    form.clearErrors();
    hideToast();
    await form.handleSubmit(sendValidValues)();
  }

  return {
    submitForm,
    isSubmitting,
    isSaved: submission !== null,
    saveStatus: isSubmitting ? 'saving' : idleStatus,
  };
}
