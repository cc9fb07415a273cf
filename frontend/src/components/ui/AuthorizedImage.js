import { Image } from 'expo-image';
import { useMediaSource } from '../../hooks/useMediaSource';

const FADE_DURATION_MS = 120;

/** Shows the upload at `url`. Lists pass `variant="thumbnail"`, so that they never load an original. */
export default function AuthorizedImage({ url, variant = 'original', ...imageProps }) {
  const source = useMediaSource(url, { isThumbnail: variant === 'thumbnail' });

  return <Image source={source} cachePolicy="memory-disk" transition={FADE_DURATION_MS} {...imageProps} />;
}
