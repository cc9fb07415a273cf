import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AuthorizedImage from '../ui/AuthorizedImage';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import { photoStyles } from './photoStyles';
import { usePhotoViewer } from './usePhotoViewer';

/** Thumbnails that open the full-screen viewer. */
export default function PhotoThumbnails({ urls, onLongPress, thumbnailStyle, style }) {
  const { t } = useTranslation();
  const { openPhoto, viewer } = usePhotoViewer(urls);

  return (
    <View style={[photoStyles.tiles, style]}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('photos.open', { position: index + 1, photoCount: urls.length })}
          onPress={() => openPhoto(url)}
          onLongPress={onLongPress}
          style={[photoStyles.tile, styles.thumbnail, thumbnailStyle]}
        >
          <Icon name="image-outline" size={24} />
          <AuthorizedImage url={url} variant="thumbnail" style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
});
