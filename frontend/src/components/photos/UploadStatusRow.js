import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ProgressBar from '../ui/ProgressBar';

export default function UploadStatusRow({ upload, onRetry, onCancel }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {upload.hasFailed ? (
        <Button
          label={t('photos.retryUpload')}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={() => onRetry(upload)}
          style={styles.status}
        />
      ) : (
        <ProgressBar progress={upload.progress} label={t('photos.uploading')} style={styles.status} />
      )}
      <IconButton
        icon="close"
        label={t('photos.cancelUpload')}
        variant="filled"
        onPress={() => onCancel(upload)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  status: { flex: 1 },
});
