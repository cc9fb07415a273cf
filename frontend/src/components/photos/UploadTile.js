import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import AttachmentTile from './AttachmentTile';

export default function UploadTile({ upload, onRetry, onCancel }) {
  const { t } = useTranslation();
  const retryProps = upload.hasFailed && { label: t('photos.retryUpload'), onPress: () => onRetry(upload) };

  return (
    <AttachmentTile
      url={upload.file.uri}
      removeLabel={t('photos.cancelUpload')}
      onRemove={() => onCancel(upload)}
      {...retryProps}
    >
      {upload.hasFailed ? (
        <View style={[styles.overlay, styles.failed]}>
          <Icon name="refresh-circle" size={32} color="danger" />
        </View>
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
  failed: {
    justifyContent: 'center',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors.danger,
    borderRadius: theme.radii.sm,
  },
});
