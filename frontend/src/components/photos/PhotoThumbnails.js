import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import { PHOTO_TILE_SIZE } from './AttachmentTile';
import AuthorizedImage from './AuthorizedImage';
import PhotoViewer from './PhotoViewer';

/** Thumbnails that open the full-screen viewer. */
export default function PhotoThumbnails({ urls, onLongPress, thumbnailStyle, style }) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState(null);

  if (urls.length === 0) return null;

  return (
    <View style={[styles.thumbnails, style]}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('photos.open', { position: index + 1, photoCount: urls.length })}
          onPress={() => setViewedIndex(index)}
          onLongPress={onLongPress}
          style={[styles.thumbnail, thumbnailStyle]}
        >
          <Icon name="image-outline" size={24} />
          <AuthorizedImage url={url} variant="thumbnail" style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  thumbnail: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surfaceRaised,
    overflow: 'hidden',
  },
});
