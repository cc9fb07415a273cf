import { Image } from 'expo-image';
import { useMediaSource } from '../../hooks/useMediaSource';

// Without `skipOnCacheHit`, a cached image fades in again whenever its row is mounted.
const FADE_TRANSITION = { duration: 120, skipOnCacheHit: 'all' };

/** Shows the upload at `url`. Lists pass `variant="thumbnail"`, so that they never load an original. */
export default function AuthorizedImage({ url, variant = 'original', ...imageProps }) {
  const source = useMediaSource(url, { isThumbnail: variant === 'thumbnail' });

  return <Image source={source} cachePolicy="memory-disk" transition={FADE_TRANSITION} {...imageProps} />;
}
