import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';

/** `upload` is a running or failed entry of `useUploads`. */
export default function UploadRow({ upload, onRetry, onCancel, ...rowProps }) {
  const { t } = useTranslation();
  const { file, progress, hasFailed } = upload;
  const statusProps = hasFailed
    ? { description: t('files.notUploaded'), descriptionColor: 'danger' }
    : { progress };

  return (
    <FileRow file={file} {...statusProps} {...rowProps}>
      {hasFailed && (
        <IconButton
          icon="refresh"
          color="accent"
          label={t('files.retryUpload', { name: file.name })}
          onPress={() => onRetry(upload)}
        />
      )}
      <IconButton
        icon="close"
        color="textMuted"
        label={t('files.cancelUpload', { name: file.name })}
        onPress={() => onCancel(upload)}
      />
    </FileRow>
  );
}
