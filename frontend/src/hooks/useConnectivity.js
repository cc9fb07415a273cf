import { useSelector } from 'react-redux';
import { selectConnectivity } from '../store/appStatus.slice';

/** Returns `online`, `offline` (no network) or `unreachable` (no answer from the server). */
export function useConnectivity() {
  return useSelector(selectConnectivity);
}
