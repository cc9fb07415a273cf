import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterUploads } from '../../utils/files/pickedFiles';
import Spinner from '../ui/Spinner';
import AttachmentTile from './AttachmentTile';
import { photoStyles } from './photoStyles';
import UploadTile from './UploadTile';
import { usePhotoViewer } from './usePhotoViewer';

/** The tiles of the uploaded `photoUrls`, then the photos of `mediaUploads`, a result of `useUploads`. */
export default function AttachmentTiles({ photoUrls, mediaUploads, onChange }) {
  const { t } = useTranslation();
  const { uploads, isPreparing, retryUpload, cancelUpload, releaseUpload } = mediaUploads;
  const { openPhoto, viewer } = usePhotoViewer(photoUrls);

  function removePhoto(url) {
    onChange(without(photoUrls, url));
    releaseUpload(url);
  }

  return (
    <>
      {photoUrls.map((url, index) => (
        <AttachmentTile
          key={url}
          url={url}
          label={t('photos.open', { position: index + 1, photoCount: photoUrls.length })}
          removeLabel={t('photos.remove')}
          onPress={() => openPhoto(url)}
          onRemove={() => removePhoto(url)}
        />
      ))}
      {filterUploads(uploads, 'photo').map((upload) => (
        <UploadTile key={upload.id} upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />
      ))}
      {isPreparing && (
        <View style={photoStyles.tile}>
          <Spinner size="small" />
        </View>
      )}
      {viewer}
    </>
  );
}
