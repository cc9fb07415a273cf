import { useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getAuthorizationHeaders } from '../api/httpClient';
import { selectToken } from '../store/auth/session.slice';
import { RuntimeContext } from './useServices';

/** Returns an expo-image source for a media path such as `/media/<id>`, a local file URI, or null. */
export function useMediaSource(url, { isThumbnail = false } = {}) {
  const { apiUrl } = useContext(RuntimeContext);
  const token = useSelector(selectToken);

  return useMemo(() => {
    if (!url) return null;
    // Only the API may receive the token.
    if (!url.startsWith('/')) return { uri: url };

    const queryString = isThumbnail ? '?variant=thumbnail' : '';
    return { uri: `${apiUrl}${url}${queryString}`, headers: getAuthorizationHeaders(token) };
  }, [apiUrl, isThumbnail, token, url]);
}
