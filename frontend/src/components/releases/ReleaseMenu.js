import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteReleaseMutation } from '../../api/release.api';
import { useOverlay } from '../../hooks/useOverlay';
import ActionSheet from '../ui/ActionSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';

export default function ReleaseMenu({ release: { id: releaseId, projectId, title }, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useOverlay();
  const deleteDialog = useOverlay();
  const [deleteRelease] = useDeleteReleaseMutation();

  const actions = [
    {
      label: t('releases.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ReleaseEditor', { projectId, releaseId }),
    },
    {
      label: t('releases.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteDialog.showOverlay,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t('releases.actions', { title })}
        onPress={menu.showOverlay}
        style={style}
      />
      <ActionSheet {...menu.props} title={title} actions={actions} />
      <ConfirmDialog
        {...deleteDialog.props}
        title={t('releases.deleteTitle')}
        message={t('releases.deleteMessage', { title })}
        confirmLabel={t('releases.delete')}
        onConfirm={() => deleteRelease(releaseId).unwrap()}
      />
    </>
  );
}
