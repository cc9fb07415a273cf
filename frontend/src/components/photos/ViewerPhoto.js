import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { theme } from '../../constants/theme';
import AuthorizedImage from '../ui/AuthorizedImage';
import Spinner from '../ui/Spinner';

/** The cached thumbnail stays beneath the original, so it shows while that loads and when offline. */
export default function ViewerPhoto({ url, onError }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  // The gallery limits panning to the size of this view, so it has to match the photo's.
  const size = aspectRatio ? fitContainer(aspectRatio, { width, height }) : { width, height };

  function handleError() {
    setHasFailed(true);
    onError(url);
  }

  return (
    <View style={[styles.photo, size]}>
      <AuthorizedImage url={url} variant="thumbnail" contentFit="contain" style={StyleSheet.absoluteFill} />
      <AuthorizedImage
        url={url}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {!aspectRatio && !hasFailed && (
        <View style={styles.spinnerBackdrop}>
          <Spinner size="small" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', justifyContent: 'center' },
  spinnerBackdrop: {
    width: theme.sizes.control,
    height: theme.sizes.control,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.backdrop,
  },
});
