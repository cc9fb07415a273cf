import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { followLink } from '../services/incomingLinks';
import { selectIsTokenChanging } from '../store/auth/session.slice';
import { selectPendingLink } from '../store/pendingLink.slice';

/** A token change is about to replace the navigator. */
function selectFollowableLink(state) {
  return selectIsTokenChanging(state) ? null : selectPendingLink(state);
}

/** Follows the pending link once the navigator with `navigatorKey` has called `handleNavigationReady`. */
export function usePendingLink(navigatorKey) {
  const dispatch = useDispatch();
  const link = useSelector(selectFollowableLink);
  const [readyKey, setReadyKey] = useState(null);
  const isNavigatorReady = readyKey === navigatorKey;

  useEffect(() => {
    if (link && isNavigatorReady) dispatch(followLink(link));
  }, [dispatch, isNavigatorReady, link]);

  return { handleNavigationReady: () => setReadyKey(navigatorKey) };
}
