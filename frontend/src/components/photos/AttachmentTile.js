import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AuthorizedImage from '../ui/AuthorizedImage';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import { photoStyles } from './photoStyles';

// The remove button extends this far beyond the photo, so that its touch target misses the photo's centre.
const REMOVE_BUTTON_OFFSET = theme.spacing.lg;

/** A photo in a form or composer, with a remove button. `children` are drawn over the photo. */
export default function AttachmentTile({ url, label, removeLabel, onPress, onRemove, children }) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.container}>
      <Container aria-label={label} onPress={onPress} style={photoStyles.tile}>
        <AuthorizedImage url={url} variant="thumbnail" style={StyleSheet.absoluteFill} />
        {children}
      </Container>
      <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeBadge}>
          <Icon name="close" size={14} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins take back the gap between tiles, which the padding already provides.
  container: {
    paddingTop: REMOVE_BUTTON_OFFSET,
    paddingRight: REMOVE_BUTTON_OFFSET,
    marginTop: -theme.spacing.sm,
    marginRight: -theme.spacing.sm,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    borderWidth: 2,
    borderColor: theme.colors.background,
    backgroundColor: theme.colors.surfaceRaised,
  },
});
