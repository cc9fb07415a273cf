import { MAX_FILE_BYTES, MAX_RELEASE_FILE_COUNT } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useUploadFieldController } from '../../hooks/useUploadFieldController';
import { pickDocuments } from '../../services/files/documentSelection';
import { validatePickedFiles } from '../../utils/files/pickedFiles';
import { formatFileSize } from '../../utils/fileSize';
import { showErrorToast } from '../../utils/toast';
import EditableFileRows from '../files/EditableFileRows';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** Shows the uploaded `files` of a react-hook-form `form`, then `mediaUploads`, a result of `useUploads`. */
export default function ReleaseFilesField({ form, mediaUploads, onChange }) {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const [selectionErrorText, setSelectionErrorText] = useState('');
  const { uploads, blockingReason, startUploads } = mediaUploads;
  const { value: files, errorText } = useUploadFieldController({
    control: form.control,
    name: 'files',
    blockingReason,
  });
  const fileCount = files.length + uploads.length;
  const limits = { maxSize: formatFileSize(MAX_FILE_BYTES), maxCount: MAX_RELEASE_FILE_COUNT };

  function addDocuments(documents) {
    const { acceptedFiles, errorTexts } = validatePickedFiles(t, documents, {
      limit: MAX_RELEASE_FILE_COUNT - fileCount,
      limitText: t('releases.tooManyFiles', limits),
    });
    form.clearErrors('files');
    setSelectionErrorText(errorTexts.join('\n'));
    startUploads(acceptedFiles);
  }

  return (
    <ListGroup
      title={t('releases.files')}
      hint={t('releases.filesHint', limits)}
      error={errorText || selectionErrorText}
    >
      {fileCount > 0 && (
        <View style={styles.files}>
          <EditableFileRows files={files} mediaUploads={mediaUploads} onChange={onChange} />
        </View>
      )}
      {fileCount < MAX_RELEASE_FILE_COUNT && (
        <ListRow
          icon="attach"
          color="accent"
          label={t('files.addFiles')}
          hasChevron={false}
          onPress={() => pickDocuments(fileTransfer).then(addDocuments, showErrorToast)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  files: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
});
