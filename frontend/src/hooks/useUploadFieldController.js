import { useController } from 'react-hook-form';

/** Registers a form's value of uploaded media, which is invalid while its uploads have a `blockingReason`. */
export function useUploadFieldController({ control, name, blockingReason }) {
  const { field, fieldState } = useController({ control, name, rules: { validate: () => !blockingReason } });
  const { error } = fieldState;

  // `blockingReason` follows the uploads, whereas the form's error stays until the next validation.
  return { value: field.value, errorText: error?.type === 'validate' ? blockingReason : error?.message };
}
