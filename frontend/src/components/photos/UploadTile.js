import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Touchable from '../ui/Touchable';
import AttachmentTile from './AttachmentTile';

export default function UploadTile({ upload, onRetry, onCancel }) {
  const { t } = useTranslation();

  return (
    <AttachmentTile
      url={upload.file.uri}
      removeLabel={t('photos.cancelUpload')}
      onRemove={() => onCancel(upload)}
      style={upload.hasFailed && styles.failedTile}
    >
      {upload.hasFailed ? (
        <Touchable
          aria-label={t('photos.retryUpload')}
          onPress={() => onRetry(upload)}
          style={[styles.overlay, styles.failed]}
        >
          <Icon name="refresh-circle" size={32} color="danger" />
        </Touchable>
      ) : (
        <View style={styles.overlay}>
          <ProgressBar progress={upload.progress} label={t('photos.uploading')} />
        </View>
      )}
    </AttachmentTile>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: theme.spacing.sm,
    backgroundColor: theme.colors.backdrop,
  },
  // Wide enough that the cancel button's touch target covers neither the retry icon nor the tile's center.
  failedTile: { width: 2 * (theme.sizes.touchTarget + theme.spacing.sm) },
  failed: {
    justifyContent: 'center',
    paddingLeft: theme.spacing.lg,
    borderWidth: 1,
    borderColor: theme.colors.danger,
    borderRadius: theme.radii.sm,
  },
});
