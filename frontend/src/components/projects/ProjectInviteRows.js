import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProjectInvites } from '../../hooks/projects/useProjectInvites';
import { useProjectsText } from '../../hooks/projects/useProjectsText';
import InviteRow from '../members/InviteRow';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

/** Lists the unused invites to `projectId`, then with `hasAction` a row that opens a new one. Requires the admin role. */
export default function ProjectInviteRows({ projectId, hasAction = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invites = useProjectInvites(projectId);
  const getProjectsText = useProjectsText();

  return (
    <>
      {invites.map((invite) => (
        <InviteRow
          key={invite.id}
          invite={invite}
          caption={t('projects.clients.notJoined')}
          projectsText={getProjectsText(invite.projectIds)}
        />
      ))}
      {hasAction && (
        <ListRow
          leading={<IconCircle icon="person-add-outline" color="accent" size={40} />}
          label={t('projects.clients.invite')}
          description={t('projects.clients.inviteHint')}
          onPress={() => navigation.navigate('InviteEditor', { projectIds: [projectId] })}
        />
      )}
    </>
  );
}
