import { useTranslation } from 'react-i18next';
import { useUpdateProjectMutation } from '../../api/project.api';
import { triggerHaptic } from '../../utils/haptics';
import { showErrorToast, showToast } from '../../utils/toast';

export function useProjectRestore(projectId) {
  const { t } = useTranslation();
  const [updateProject, { isLoading }] = useUpdateProjectMutation();

  async function restoreProject() {
    try {
      await updateProject({ projectId, archived: false }).unwrap();
      triggerHaptic();
      showToast(t('projects.restore.succeeded'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { restoreProject, isRestoring: isLoading };
}
