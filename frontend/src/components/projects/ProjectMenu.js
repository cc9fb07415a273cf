import { canAskForCalls, canCreateMeetings, canManagePanel } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMuteAction } from '../../hooks/projects/useMuteAction';
import { useMembership } from '../../hooks/useMembership';
import { useOverlay } from '../../hooks/useOverlay';
import ActionSheet from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';
import { useProjectLifecycle } from './useProjectLifecycle';

export default function ProjectMenu({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const menu = useOverlay();
  const lifecycle = useProjectLifecycle(project);
  const muteAction = useMuteAction(project);
  const canManage = canManagePanel(membership);
  const isActive = !project.archived;

  const actions = [
    canManage && {
      icon: 'create-outline',
      label: t('projects.editProject'),
      onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
    },
    canManage &&
      isActive && {
        icon: 'person-add-outline',
        label: t('projects.clients.invite'),
        onPress: () => navigation.navigate('InviteEditor', { projectIds: [project.id] }),
      },
    canCreateMeetings(membership) &&
      isActive && {
        icon: 'calendar-outline',
        label: t('projects.planMeeting'),
        onPress: () => navigation.navigate('MeetingEditor', { projectId: project.id }),
      },
    canAskForCalls(membership) &&
      isActive && {
        icon: 'videocam-outline',
        label: t('proposals.askForCall'),
        onPress: () => navigation.navigate('ProposalEditor', { projectId: project.id }),
      },
    (isActive || project.isMuted) && muteAction,
    ...(canManage ? lifecycle.actions : []),
  ];

  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.showOverlay} />
      <ActionSheet title={project.name} actions={actions} {...menu.props} />
      {lifecycle.dialogs}
    </>
  );
}
