import { MAX_FILE_COUNT, MAX_PHOTO_COUNT } from '@kwitek/common';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { pickDocuments } from '../../services/files/documentSelection';
import { filterUploads, getMediaType, validatePickedFiles } from '../../utils/files/pickedFiles';
import { showErrorToast, showFailureToast } from '../../utils/toast';
import { usePhotoPicker } from '../photos/usePhotoPicker';

/**
 * Offers the camera, the gallery and the phone's files. What fits beside `photoUrls` and `files` goes to
 * `mediaUploads`, a result of `useUploads`, and a toast explains the rest. The caller renders `pickerSheet`.
 */
export function useAttachmentPicker(
  { photoUrls, files },
  { pickerKey, mediaUploads, maxPhotoCount = MAX_PHOTO_COUNT, maxFileCount = MAX_FILE_COUNT },
) {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const { uploads, isPreparing, setIsPreparing, startUploads } = mediaUploads;
  const photoCount = photoUrls.length + filterUploads(uploads, 'photo').length;
  const fileCount = files.length + filterUploads(uploads, 'file').length;
  const photoLimit = Math.max(maxPhotoCount - photoCount, 0);
  const fileLimit = Math.max(maxFileCount - fileCount, 0);

  function uploadPickedFiles(pickedFiles) {
    const [photos, documents] = partition(pickedFiles, (file) => getMediaType(file) === 'photo');
    const results = [
      validatePickedFiles(t, photos, {
        limit: photoLimit,
        limitText: t('files.tooManyPhotos', { maxPhotoCount }),
      }),
      validatePickedFiles(t, documents, {
        limit: fileLimit,
        limitText: t('files.tooManyFiles', { maxFileCount }),
      }),
    ];
    startUploads(results.flatMap(({ acceptedFiles }) => acceptedFiles));
    const errorText = results.flatMap(({ errorTexts }) => errorTexts).join('\n');
    if (errorText) showFailureToast(errorText);
  }

  const picker = usePhotoPicker({
    pickerKey,
    title: t('files.attachTitle'),
    // The gallery has one limit for photos and videos, and most selections are photos.
    limit: photoLimit || fileLimit,
    acceptsFiles: true,
    canTakePhoto: photoLimit > 0,
    extraAction: fileLimit > 0 && {
      label: t('files.chooseFile'),
      icon: 'document-outline',
      onPress: () => pickDocuments(fileTransfer).then(uploadPickedFiles, showErrorToast),
    },
    onPick: uploadPickedFiles,
    onPreparingChange: setIsPreparing,
  });

  return { ...picker, photoCount, fileCount, canPick: photoLimit + fileLimit > 0 && !isPreparing };
}
