import { useTranslation } from 'react-i18next';
import AttachmentTile from './AttachmentTile';
import UploadTile from './UploadTile';

/** The tiles of the uploaded `photoUrls`, then those of `photoUploads`, a result of `useUploads`. */
export default function AttachmentTiles({ photoUrls, photoUploads, onRemove }) {
  const { t } = useTranslation();
  const { uploads, retryUpload, cancelUpload } = photoUploads;

  return (
    <>
      {photoUrls.map((url) => (
        <AttachmentTile key={url} url={url} removeLabel={t('photos.remove')} onRemove={() => onRemove(url)} />
      ))}
      {uploads.map((upload) => (
        <UploadTile key={upload.id} upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />
      ))}
    </>
  );
}
