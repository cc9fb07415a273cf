import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePhotoField } from '../../hooks/photos/usePhotoField';
import FormField from '../ui/FormField';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import UploadStatusRow from './UploadStatusRow';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * Edits two values of a react-hook-form `form`: `name`, the URL of one photo or null, and `pendingFiles`.
 * `renderPreview(url)` also receives the local URI of a photo that is being uploaded.
 */
export default function SinglePhotoField({
  form,
  name,
  pickerKey,
  label,
  renderPreview,
  badgeInset = 0,
  style,
}) {
  const { value: photoUrl, errorText, photoUploads } = usePhotoField(form, name, ({ url }) => setUrl(url));
  const { uploads, setIsPreparing, startUploads, retryUpload, cancelUpload, releaseUpload } = photoUploads;
  const [upload] = uploads;

  function setUrl(url) {
    const previousUrl = form.getValues(name);
    form.setValue(name, url, { shouldDirty: true });
    if (previousUrl) releaseUpload(previousUrl);
  }

  function replaceUpload(files) {
    if (upload && files.length > 0) cancelUpload(upload);
    startUploads(files);
  }

  const { openPicker, pickerSheet } = usePhotoPicker({
    pickerKey,
    limit: 1,
    onPick: replaceUpload,
    onPreparingChange: setIsPreparing,
    onRemove: photoUrl && !upload ? () => setUrl(null) : undefined,
  });

  return (
    <FormField error={errorText}>
      <Touchable aria-label={label} onPress={openPicker} style={style}>
        {renderPreview(upload?.file.uri ?? photoUrl)}
        <View style={[styles.badge, { right: badgeInset, bottom: badgeInset }]}>
          <Icon name="camera" size={18} color="text" />
        </View>
      </Touchable>
      {upload && <UploadStatusRow upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />}
      {pickerSheet}
    </FormField>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceRaised,
  },
});
