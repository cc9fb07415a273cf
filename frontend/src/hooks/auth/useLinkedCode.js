import { useEffect } from 'react';

/** Fills the field `code` of `form` from a link, also from one that arrives while the screen is open. */
export function useLinkedCode({ setValue, clearErrors }, code) {
  useEffect(() => {
    if (!code) return;
    setValue('code', code);
    clearErrors('code');
  }, [clearErrors, code, setValue]);
}
