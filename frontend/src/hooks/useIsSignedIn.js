import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../store/auth/session.slice';

export function useIsSignedIn() {
  return useSelector(selectIsSignedIn);
}
