import { MAX_PHOTO_COUNT } from '@kwitek/common';
import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { usePhotoField } from '../../hooks/photos/usePhotoField';
import FormField from '../ui/FormField';
import IconButton from '../ui/IconButton';
import AttachmentTiles from './AttachmentTiles';
import { photoStyles } from './photoStyles';
import { usePhotoPicker } from './usePhotoPicker';

/** Edits two values of a react-hook-form `form`: `photoUrls`, and `pendingFiles` for photos not yet uploaded. */
export default function PhotoField({ form, pickerKey, maxCount = MAX_PHOTO_COUNT }) {
  const { t } = useTranslation();
  const setPhotoUrls = (urls) => form.setValue('photoUrls', urls, { shouldDirty: true });
  const addPhoto = ({ url }) => setPhotoUrls([...form.getValues('photoUrls'), url]);
  const { value: photoUrls, errorText, photoUploads } = usePhotoField(form, 'photoUrls', addPhoto);
  const { pendingFiles, isPreparing, setIsPreparing, startUploads } = photoUploads;
  const photoCount = photoUrls.length + pendingFiles.length;
  const limit = maxCount - photoCount;
  const { openPicker, pickerSheet } = usePhotoPicker({
    pickerKey,
    limit,
    onPick: startUploads,
    onPreparingChange: setIsPreparing,
  });

  return (
    <FormField label={t('photos.fieldLabel', { photoCount, maxCount })} error={errorText}>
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
