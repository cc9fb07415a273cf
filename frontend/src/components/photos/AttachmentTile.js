import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AuthorizedImage from '../ui/AuthorizedImage';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import { photoStyles } from './photoStyles';

/** A photo in a form or composer, with a remove button. `children` are drawn over the photo. */
export default function AttachmentTile({ url, removeLabel, onRemove, style, children }) {
  return (
    <View style={[photoStyles.tile, style]}>
      <AuthorizedImage url={url} variant="thumbnail" style={StyleSheet.absoluteFill} />
      {children}
      <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'flex-end',
    padding: theme.spacing.xs,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.backdrop,
  },
});
