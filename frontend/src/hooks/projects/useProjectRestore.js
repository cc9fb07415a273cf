import { useTranslation } from 'react-i18next';
import { useUpdateProjectMutation } from '../../api/project.api';
import { runAction } from '../../utils/runAction';

export function useProjectRestore(projectId) {
  const { t } = useTranslation();
  const [updateProject, { isLoading }] = useUpdateProjectMutation();

  function restoreProject() {
    runAction(() => updateProject({ projectId, archived: false }).unwrap(), {
      successText: t('projects.restore.succeeded'),
    });
  }

  return { restoreProject, isRestoring: isLoading };
}
