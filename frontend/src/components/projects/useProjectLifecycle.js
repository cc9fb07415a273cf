import { useTranslation } from 'react-i18next';
import { useProjectRestore } from '../../hooks/projects/useProjectRestore';
import { useOverlay } from '../../hooks/useOverlay';
import ArchiveProjectDialog from './ArchiveProjectDialog';
import DeleteProjectDialog from './DeleteProjectDialog';

/** Returns the archive, restore and delete `actions` that apply to `project`, and the `dialogs` they open. */
export function useProjectLifecycle(project, { onSaveAndArchive } = {}) {
  const { t } = useTranslation();
  const archiveDialog = useOverlay();
  const deleteDialog = useOverlay();
  const { restoreProject } = useProjectRestore(project.id);

  return {
    actions: [
      project.archived
        ? { icon: 'arrow-undo-outline', label: t('projects.restore.action'), onPress: restoreProject }
        : {
            icon: 'archive-outline',
            label: t('projects.archive.action'),
            onPress: archiveDialog.showOverlay,
          },
      {
        icon: 'trash-outline',
        label: t('projects.delete.action'),
        color: 'danger',
        onPress: deleteDialog.showOverlay,
      },
    ],
    dialogs: (
      <>
        <ArchiveProjectDialog
          project={project}
          onSaveAndArchive={onSaveAndArchive}
          {...archiveDialog.props}
        />
        <DeleteProjectDialog project={project} {...deleteDialog.props} />
      </>
    ),
    isConfirmingDeletion: deleteDialog.props.isVisible,
  };
}
