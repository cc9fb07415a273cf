import { MAX_FILE_COUNT, MAX_PHOTO_COUNT } from '@kwitek/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { useUploadField } from '../../hooks/useUploadField';
import { appendAttachment } from '../../utils/attachments/appendAttachment';
import EditableFileRows from '../files/EditableFileRows';
import { fileStyles } from '../files/fileStyles';
import AttachmentTiles from '../photos/AttachmentTiles';
import { photoStyles } from '../photos/photoStyles';
import FormField from '../ui/FormField';
import IconButton from '../ui/IconButton';
import { useAttachmentPicker } from './useAttachmentPicker';

/** Edits three values of a react-hook-form `form`: `photoUrls`, `files`, and the not yet uploaded `pendingFiles`. */
export default function AttachmentField({
  form,
  pickerKey,
  maxPhotoCount = MAX_PHOTO_COUNT,
  maxFileCount = MAX_FILE_COUNT,
}) {
  const { t } = useTranslation();

  function updateValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  const {
    value: photoUrls,
    errorText,
    mediaUploads,
  } = useUploadField(form, 'photoUrls', (media, mediaType) =>
    updateValues(appendAttachment(form.getValues(), media, mediaType)),
  );
  const { field: filesField, fieldState: filesState } = useController({
    control: form.control,
    name: 'files',
  });
  const files = filesField.value;
  const { photoCount, fileCount, canPick, openPicker, pickerSheet } = useAttachmentPicker(
    { photoUrls, files },
    { pickerKey, mediaUploads, maxPhotoCount, maxFileCount },
  );

  return (
    <FormField
      label={t('files.attachments')}
      hint={t('files.attachmentCounts', { photoCount, maxPhotoCount, fileCount, maxFileCount })}
      error={errorText ?? filesState.error?.message}
    >
      <View style={photoStyles.tiles}>
        <AttachmentTiles
          photoUrls={photoUrls}
          mediaUploads={mediaUploads}
          onChange={(keptUrls) => updateValues({ photoUrls: keptUrls })}
        />
        {canPick && (
          <IconButton
            icon="attach"
            iconSize={26}
            color="textMuted"
            label={t('files.attach')}
            onPress={openPicker}
            style={[photoStyles.tile, styles.addButton]}
          />
        )}
      </View>
      {fileCount > 0 && (
        <View style={fileStyles.card}>
          <EditableFileRows
            files={files}
            mediaUploads={mediaUploads}
            onChange={(keptFiles) => updateValues({ files: keptFiles })}
          />
        </View>
      )}
      {pickerSheet}
    </FormField>
  );
}

const styles = StyleSheet.create({
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: getTint('textMuted', 0.45),
    backgroundColor: theme.colors.surface,
  },
});
