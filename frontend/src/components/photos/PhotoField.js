import { MAX_PHOTO_COUNT } from '@kwitek/common';
import { without } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { useUploadFieldController } from '../../hooks/useUploadFieldController';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useUploads } from '../../hooks/useUploads';
import FormField from '../ui/FormField';
import IconButton from '../ui/IconButton';
import AttachmentTiles from './AttachmentTiles';
import { photoStyles } from './photoStyles';

/**
 * Edits two values of a react-hook-form `form`: `photoUrls`, and `pendingFiles` for photos not yet uploaded.
 * The latter makes them part of the form's draft and dirty state, and is empty whenever the form submits.
 */
export default function PhotoField({ form, pickerKey }) {
  const { t } = useTranslation();
  const setPhotoUrls = (urls) => form.setValue('photoUrls', urls, { shouldDirty: true });
  const photoUploads = useUploads(({ url }) => setPhotoUrls([...form.getValues('photoUrls'), url]), {
    interruptedFiles: form.getValues('pendingFiles'),
  });
  const { pendingFiles, isPreparing, blockingReason, setIsPreparing, startUploads } = photoUploads;
  const { value: photoUrls, errorText } = useUploadFieldController({
    control: form.control,
    name: 'photoUrls',
    blockingReason,
  });
  const photoCount = photoUrls.length + pendingFiles.length;
  const limit = MAX_PHOTO_COUNT - photoCount;
  const { openPicker, pickerSheet } = usePhotoPicker({
    pickerKey,
    limit,
    onPick: startUploads,
    onPreparingChange: setIsPreparing,
  });

  const savePendingFiles = useEffectEvent(() =>
    form.setValue('pendingFiles', pendingFiles, { shouldDirty: true }),
  );
  useEffect(() => {
    savePendingFiles();
  }, [pendingFiles.length]);

  return (
    <FormField label={t('photos.fieldLabel', { photoCount, maxCount: MAX_PHOTO_COUNT })} error={errorText}>
      <View style={photoStyles.tiles}>
        <AttachmentTiles
          photoUrls={photoUrls}
          photoUploads={photoUploads}
          onRemove={(url) => setPhotoUrls(without(photoUrls, url))}
        />
        {limit > 0 && !isPreparing && (
          <IconButton
            icon="camera-outline"
            iconSize={24}
            color="textMuted"
            label={t('photos.add')}
            onPress={openPicker}
            style={[photoStyles.tile, styles.addButton]}
          />
        )}
      </View>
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
