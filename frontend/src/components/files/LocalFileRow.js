import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { shortenFileName } from '../../utils/files/fileNames';
import { showErrorToast, showToast } from '../../utils/toast';
import ActionSheet from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';

/** Opens, saves or shares the copy of `file` at `uri`. Calls `onMissing` if the system has purged that copy. */
export default function LocalFileRow({ file, uri, onMissing, onLongPress }) {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const sheet = useOverlay();
  const { name } = file;
  const canSave = fileTransfer.canSaveFiles();

  function createPressHandler(handleFile) {
    return () =>
      fileTransfer.hasLocalFile(uri) ? handleFile({ uri, name }).catch(showErrorToast) : onMissing();
  }

  const openFile = createPressHandler(fileTransfer.openFile);
  const shareFile = createPressHandler(fileTransfer.shareFile);
  const saveFile = createPressHandler(async (localFile) => {
    if (await fileTransfer.saveFile(localFile)) showToast(t('files.saved'));
  });

  const actions = [
    { label: t('files.open'), icon: 'open-outline', onPress: openFile },
    canSave && { label: t('files.save'), icon: 'folder-outline', onPress: saveFile },
    { label: t(canSave ? 'files.share' : 'files.saveOrShare'), icon: 'share-outline', onPress: shareFile },
  ];

  return (
    <FileRow
      file={file}
      description={t('files.downloaded')}
      descriptionColor="success"
      aria-label={t('files.openFile', { name })}
      onPress={openFile}
      onLongPress={onLongPress}
    >
      <IconButton
        icon="ellipsis-horizontal"
        color="accent"
        label={t('files.shareFile', { name })}
        onPress={sheet.showOverlay}
      />
      <ActionSheet title={shortenFileName(name)} actions={actions} {...sheet.props} />
    </FileRow>
  );
}
