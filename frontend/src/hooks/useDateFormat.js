import { use } from 'react';
import { DateFormatContext } from '../components/DateFormatProvider';

/** Returns date formatters for the current language and the device's clock and week settings. */
export function useDateFormat() {
  return use(DateFormatContext);
}
