import { useSelector } from 'react-redux';
import { selectConnectivity } from '../store/appStatus.slice';

/** Returns `online`, `offline` (no network) or `unreachable` (no response from the server). */
export function useConnectivity() {
  return useSelector(selectConnectivity);
}
