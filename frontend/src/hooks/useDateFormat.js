import { createContext, use } from 'react';

export const DateFormatContext = createContext(null);

/** Returns date formatters for the current language and the device's clock and week settings. */
export function useDateFormat() {
  return use(DateFormatContext);
}
