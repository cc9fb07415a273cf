import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Spinner from '../ui/Spinner';
import AttachmentTile from './AttachmentTile';
import { photoStyles } from './photoStyles';
import UploadTile from './UploadTile';

/** The tiles of the uploaded `photoUrls`, then those of `photoUploads`, a result of `useUploads`. */
export default function AttachmentTiles({ photoUrls, photoUploads, onRemove }) {
  const { t } = useTranslation();
  const { uploads, isPreparing, retryUpload, cancelUpload } = photoUploads;

  return (
    <>
      {photoUrls.map((url) => (
        <AttachmentTile key={url} url={url} removeLabel={t('photos.remove')} onRemove={() => onRemove(url)} />
      ))}
      {uploads.map((upload) => (
        <UploadTile key={upload.id} upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />
      ))}
      {isPreparing && (
        <View style={photoStyles.tile}>
          <Spinner size="small" />
        </View>
      )}
    </>
  );
}
