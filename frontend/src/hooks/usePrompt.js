import { useState } from 'react';
import { createClientError } from '../api/apiError';

const CANCELLED_ERROR = { ...createClientError('cancelled'), isUnsent: true };

/**
 * Lets an action await the user's selection. `showPrompt(props)` sets `prompt` to `{...props, onSelect, onClose}`
 * and resolves with the argument of `onSelect`. `onClose` rejects with `cancelled`, which shows no toast.
 */
export function usePrompt() {
  const [prompt, setPrompt] = useState(null);

  function showPrompt(props) {
    return new Promise((resolve, reject) => {
      setPrompt({ ...props, onSelect: resolve, onClose: () => reject(CANCELLED_ERROR) });
    }).finally(() => setPrompt(null));
  }

  return { prompt, showPrompt };
}
