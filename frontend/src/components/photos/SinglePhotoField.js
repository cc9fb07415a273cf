import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useUploadField } from '../../hooks/useUploadField';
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
  const { t } = useTranslation();
  const { value: photoUrl, errorText, mediaUploads } = useUploadField(form, name, ({ url }) => setUrl(url));
  const { uploads, setIsPreparing, startUploads, retryUpload, cancelUpload, releaseUpload } = mediaUploads;
  const [upload] = uploads;

  function setUrl(url) {
    const previousUrl = form.getValues(name);
    form.setValue(name, url, { shouldDirty: true });
    if (previousUrl) releaseUpload(previousUrl);
  }

  function replaceUpload(files) {
    if (upload && files.length > 0) cancelUpload(upload);
    startUploads(files.slice(0, 1));
  }

  const removeAction = {
    label: t('photos.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setUrl(null),
  };
  const { openPicker, pickerSheet } = usePhotoPicker({
    pickerKey,
    title: t('photos.title'),
    limit: 1,
    extraAction: photoUrl && !upload && removeAction,
    onPick: replaceUpload,
    onPreparingChange: setIsPreparing,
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
