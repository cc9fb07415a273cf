import { useController } from 'react-hook-form';

/** Registers a form's value of uploaded media, which is invalid while its uploads have a `blockingReason`. */
export function useUploadFieldController({ control, name, blockingReason }) {
  const { field, fieldState } = useController({ control, name, rules: { validate: () => !blockingReason } });
  const { error } = fieldState;

  // `blockingReason` is shown instead of the form's error, which is updated only by the next validation.
  return { value: field.value, errorText: error?.type === 'validate' ? blockingReason : error?.message };
}
