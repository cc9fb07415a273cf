import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteProjectMutation } from '../../api/project.api';
import { showToast } from '../../utils/toast';
import ConfirmDialog from '../ui/ConfirmDialog';
import UpcomingMeetingsWarning from './UpcomingMeetingsWarning';

export default function DeleteProjectDialog({ project, ...dialogProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteProject] = useDeleteProjectMutation();

  async function handleConfirm(confirmName) {
    await deleteProject({ projectId: project.id, confirmName }).unwrap();
    showToast(t('projects.delete.succeeded'));
    navigation.popToTop();
  }

  return (
    <ConfirmDialog
      title={t('projects.delete.title', { name: project.name })}
      message={t('projects.delete.message')}
      expectedName={project.name}
      nameLabel={t('projects.delete.nameLabel')}
      confirmLabel={t('projects.delete.action')}
      onConfirm={handleConfirm}
      {...dialogProps}
    >
      <UpcomingMeetingsWarning projectId={project.id} />
    </ConfirmDialog>
  );
}
