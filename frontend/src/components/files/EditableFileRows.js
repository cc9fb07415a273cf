import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { filterUploads } from '../../utils/files/pickedFiles';
import RemoveButton from '../ui/RemoveButton';
import FileRow from './FileRow';
import UploadRow from './UploadRow';

/** The rows of the uploaded `files`, then the files of `mediaUploads`, a result of `useUploads`. */
export default function EditableFileRows({ files, mediaUploads, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const { uploads, retryUpload, cancelUpload, releaseUpload } = mediaUploads;

  function removeFile(file) {
    onChange(without(files, file));
    releaseUpload(file.url);
  }

  return (
    <>
      {files.map((file) => (
        <FileRow key={file.url} file={file} {...rowProps}>
          <RemoveButton label={t('files.removeFile', { name: file.name })} onPress={() => removeFile(file)} />
        </FileRow>
      ))}
      {filterUploads(uploads, 'file').map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={retryUpload}
          onCancel={cancelUpload}
          {...rowProps}
        />
      ))}
    </>
  );
}
