import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../store/session.slice';

export function useIsSignedIn() {
  return useSelector(selectIsSignedIn);
}
