import { useTranslation } from 'react-i18next';
import { useSetProjectMutedMutation } from '../../api/project.api';
import { runAction } from '../../utils/runAction';

/** Returns the `ActionSheet` action that mutes or unmutes `project`. */
export function useMuteAction({ id: projectId, isMuted }) {
  const { t } = useTranslation();
  const [setProjectMuted] = useSetProjectMutedMutation();

  function toggleMute() {
    return runAction(() => setProjectMuted({ projectId, isMuted: !isMuted }).unwrap(), {
      successText: isMuted ? t('projects.unmute.success') : t('projects.mute.success'),
    });
  }

  if (isMuted) {
    return { icon: 'notifications-outline', label: t('projects.unmute.action'), onPress: toggleMute };
  }
  return {
    icon: 'notifications-off-outline',
    label: t('projects.mute.action'),
    description: t('projects.mute.description'),
    onPress: toggleMute,
  };
}
