import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../utils/fileSize';
import { getFileIcon } from '../../utils/releases/attachments';
import AttachmentRow from './AttachmentRow';

/** `progress` is given during a transfer. The document picker may report no `size`. */
export default function FileRow({ file: { name, size = 0 }, progress, ...rowProps }) {
  const { t } = useTranslation();
  const totalSize = formatFileSize(size);
  const description =
    progress === undefined
      ? totalSize
      : t('releases.transferProgress', {
          loadedSize: formatFileSize(Math.round(progress * size)),
          totalSize,
        });

  return (
    <AttachmentRow
      icon={getFileIcon(name)}
      name={name}
      description={description}
      progress={progress}
      {...rowProps}
    />
  );
}
