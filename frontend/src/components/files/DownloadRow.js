import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { downloadCleared, downloadRequested, selectDownload } from '../../store/files/downloads.slice';
import { formatFileSize } from '../../utils/fileSize';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';
import LocalFileRow from './LocalFileRow';

/** Downloads `file`, a `{name, url, size}`, from the API's `path`. */
export default function DownloadRow({ file, path = file.url, onLongPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { name, url } = file;
  const download = useSelector((state) => selectDownload(state, url));

  function startDownload() {
    dispatch(downloadRequested({ path, name, url }));
  }

  switch (download?.status) {
    case 'running':
      return (
        <FileRow file={file} progress={download.progress}>
          <IconButton
            icon="close"
            color="accent"
            label={t('files.cancelDownload', { name })}
            onPress={() => dispatch(downloadCleared({ url }))}
          />
        </FileRow>
      );
    case 'failed':
      return (
        <FileRow
          file={file}
          description={t('files.notDownloaded')}
          descriptionColor="danger"
          actionIcon="refresh"
          aria-label={t('files.retryDownload', { name })}
          onPress={startDownload}
          onLongPress={onLongPress}
        />
      );
    case 'completed':
      return (
        <LocalFileRow file={file} uri={download.uri} onMissing={startDownload} onLongPress={onLongPress} />
      );
    default:
      return (
        <FileRow
          file={file}
          actionIcon="download-outline"
          aria-label={t('files.downloadFile', { name, size: formatFileSize(file.size) })}
          onPress={startDownload}
          onLongPress={onLongPress}
        />
      );
  }
}
