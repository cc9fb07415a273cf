import { MAX_FILE_BYTES, MAX_RELEASE_FILE_COUNT, TEXT_RULES, validateText } from '@kwitek/common';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useUploadFieldController } from '../../hooks/useUploadFieldController';
import { formatFileSize } from '../../utils/fileSize';
import { showErrorToast } from '../../utils/toast';
import FileRow from '../files/FileRow';
import UploadRow from '../files/UploadRow';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** Returns the translation key of the error in adding `document` to `fileCount` files, or null. */
function getValidationErrorKey(document, fileCount) {
  if (document.size > MAX_FILE_BYTES) return 'files.fileTooLarge';
  if (validateText(document.name, TEXT_RULES.fileName)) return 'files.fileNameTooLong';
  return fileCount >= MAX_RELEASE_FILE_COUNT ? 'releases.tooManyFiles' : null;
}

/** Shows the uploaded `files` of a react-hook-form `form`, then `fileUploads`, a result of `useUploads`. */
export default function ReleaseFilesField({ form, fileUploads, onChange }) {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const [selectionErrorText, setSelectionErrorText] = useState('');
  const { uploads, blockingReason, startUploads, retryUpload, cancelUpload, releaseUpload } = fileUploads;
  const { value: files, errorText } = useUploadFieldController({
    control: form.control,
    name: 'files',
    blockingReason,
  });
  const fileCount = files.length + uploads.length;
  const limits = { maxSize: formatFileSize(MAX_FILE_BYTES), maxCount: MAX_RELEASE_FILE_COUNT };

  function addDocuments(documents) {
    const acceptedDocuments = [];
    const errorTexts = new Set();
    for (const document of documents) {
      const errorKey = getValidationErrorKey(document, fileCount + acceptedDocuments.length);
      if (errorKey) errorTexts.add(t(errorKey, { name: document.name, ...limits }));
      else acceptedDocuments.push(document);
    }
    form.clearErrors('files');
    setSelectionErrorText([...errorTexts].join('\n'));
    startUploads(acceptedDocuments);
  }

  function removeFile(file) {
    onChange(without(files, file));
    releaseUpload(file.url);
  }

  return (
    <ListGroup
      title={t('releases.files')}
      hint={t('releases.filesHint', limits)}
      error={errorText || selectionErrorText}
    >
      {fileCount > 0 && (
        <View style={styles.files}>
          {files.map((file) => (
            <FileRow key={file.url} file={file}>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('files.removeFile', { name: file.name })}
                onPress={() => removeFile(file)}
              />
            </FileRow>
          ))}
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />
          ))}
        </View>
      )}
      {fileCount < MAX_RELEASE_FILE_COUNT && (
        <ListRow
          icon="attach"
          color="accent"
          label={t('files.addFiles')}
          hasChevron={false}
          onPress={() => fileTransfer.pickDocuments().then(addDocuments, showErrorToast)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  files: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
});
