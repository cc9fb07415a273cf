import { useTranslation } from 'react-i18next';
import { useUpdateProjectMutation } from '../../api/project.api';
import ConfirmDialog from '../ui/ConfirmDialog';
import UpcomingMeetingsWarning from './UpcomingMeetingsWarning';

/** An editor with unsaved changes passes `onSaveAndArchive`, which replaces the dialog's own request. */
export default function ArchiveProjectDialog({ project, onSaveAndArchive, ...dialogProps }) {
  const { t } = useTranslation();
  const [updateProject] = useUpdateProjectMutation();
  const archiveProject = () => updateProject({ projectId: project.id, archived: true }).unwrap();

  return (
    <ConfirmDialog
      icon="archive-outline"
      isDestructive={false}
      title={t('projects.archive.title')}
      message={t('projects.archive.message')}
      confirmLabel={t(onSaveAndArchive ? 'projects.archive.saveAction' : 'projects.archive.action')}
      onConfirm={onSaveAndArchive ?? archiveProject}
      {...dialogProps}
    >
      <UpcomingMeetingsWarning projectId={project.id} />
    </ConfirmDialog>
  );
}
