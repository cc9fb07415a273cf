import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../utils/fileSize';
import { getFileIcon, shortenFileName } from '../../utils/files/fileNames';
import AttachmentRow from './AttachmentRow';

/** `progress` is given during a transfer. */
export default function FileRow({ file: { name, size }, progress, ...rowProps }) {
  const { t } = useTranslation();
  const totalSize = formatFileSize(size);
  const description =
    progress === undefined
      ? totalSize
      : t('files.transferProgress', {
          loadedSize: formatFileSize(Math.round(progress * size)),
          totalSize,
        });

  return (
    <AttachmentRow
      icon={getFileIcon(name)}
      name={shortenFileName(name)}
      description={description}
      progress={progress}
      {...rowProps}
    />
  );
}
