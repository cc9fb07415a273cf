import { useTranslation } from 'react-i18next';
import { useUpdateProjectMutation } from '../../api/project.api';
import ConfirmDialog from '../ui/ConfirmDialog';

export default function ArchiveProjectDialog({ project, ...dialogProps }) {
  const { t } = useTranslation();
  const [updateProject] = useUpdateProjectMutation();

  return (
    <ConfirmDialog
      icon="archive-outline"
      isDestructive={false}
      title={t('projects.archive.title')}
      message={t('projects.archive.message')}
      confirmLabel={t('projects.archive.action')}
      onConfirm={() => updateProject({ projectId: project.id, archived: true }).unwrap()}
      {...dialogProps}
    />
  );
}
