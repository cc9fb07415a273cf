import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';
import { theme } from '../../constants/theme';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Overlay from '../ui/Overlay';
import Pill from '../ui/Pill';
import ViewerPhoto from './ViewerPhoto';

const DISMISS_DISTANCE = 120;

/** Shows `urls` full screen: swipe to change, pinch or double-tap to zoom, drag vertically to close. */
export default function PhotoViewer({ urls, index, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [failedUrls, setFailedUrls] = useState([]);
  const [retryCount, setRetryCount] = useState(0);

  function addFailedUrl(url) {
    setFailedUrls((current) => [...current, url]);
  }

  // An image requests its source again only when it is mounted again, so `retryCount` is in the gallery's key.
  function retryLoading() {
    setFailedUrls([]);
    setRetryCount(retryCount + 1);
  }

  function handleVerticalPull({ translateY, released }) {
    'worklet';
    // The gallery reports `released` only during its return animation, which reduced motion skips.
    if ((released || isMotionReduced) && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-label={t('photos.title')} style={styles.viewer}>
        <Gallery
          key={[retryCount, ...urls].join()}
          data={urls}
          renderItem={(url) => <ViewerPhoto url={url} onError={addFailedUrl} />}
          initialIndex={index}
          windowSize={3}
          gap={theme.spacing.xl}
          onIndexChange={onIndexChange}
          onVerticalPull={handleVerticalPull}
        />
        <View style={[styles.toolbar, { top: insets.top }]}>
          <IconButton icon="close" label={t('common.close')} variant="filled" onPress={onClose} />
          {urls.length > 1 && (
            <Pill
              label={t('photos.position', { position: index + 1, photoCount: urls.length })}
              color="text"
              isRaised
            />
          )}
        </View>
        {failedUrls.includes(urls[index]) && (
          <Banner
            icon="alert-circle-outline"
            text={t('photos.loadFailed')}
            style={[styles.error, { bottom: insets.bottom }]}
          >
            <Button label={t('common.retry')} variant="link" isCompact onPress={retryLoading} />
          </Banner>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { position: 'absolute', inset: 0, backgroundColor: theme.colors.photoBackdrop },
  toolbar: {
    position: 'absolute',
    left: theme.spacing.md,
    right: theme.spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
  error: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surfaceRaised,
  },
});
