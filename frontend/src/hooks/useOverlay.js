import { useMemo, useState } from 'react';

/** Holds the visibility of a sheet or dialog. `props` is spread onto that component. */
export function useOverlay() {
  const [isVisible, setIsVisible] = useState(false);

  return useMemo(
    () => ({
      showOverlay: () => setIsVisible(true),
      props: { isVisible, onClose: () => setIsVisible(false) },
    }),
    [isVisible],
  );
}
