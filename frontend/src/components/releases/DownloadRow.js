import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { downloadCleared, downloadRequested, selectDownload } from '../../store/releases/downloads.slice';
import { formatFileSize } from '../../utils/fileSize';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';

export default function DownloadRow({ releaseId, file }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fileTransfer } = useServices();
  const { name, url } = file;
  const download = useSelector((state) => selectDownload(state, url));

  function startDownload() {
    dispatch(downloadRequested({ releaseId, name, url }));
  }

  function shareLocalCopy() {
    // The system may have purged the copy from the cache directory.
    fileTransfer.shareFile({ uri: download.uri, name }).catch(startDownload);
  }

  switch (download?.status) {
    case 'running':
      return (
        <FileRow file={file} progress={download.progress}>
          <IconButton
            icon="close"
            color="accent"
            label={t('releases.cancelDownload', { name })}
            onPress={() => dispatch(downloadCleared({ url }))}
          />
        </FileRow>
      );
    case 'failed':
      return (
        <FileRow
          file={file}
          description={t('releases.notDownloaded')}
          descriptionColor="danger"
          actionIcon="refresh"
          aria-label={t('releases.retryDownload', { name })}
          onPress={startDownload}
        />
      );
    case 'completed':
      return (
        <FileRow
          file={file}
          description={t('releases.downloaded')}
          descriptionColor="success"
          actionIcon="share-outline"
          aria-label={t('releases.shareFile', { name })}
          onPress={shareLocalCopy}
        />
      );
    default:
      return (
        <FileRow
          file={file}
          actionIcon="download-outline"
          aria-label={t('releases.downloadFile', { name, size: formatFileSize(file.size) })}
          onPress={startDownload}
        />
      );
  }
}
