import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListInvitesQuery } from '../../api/invite.api';
import { useProjectsText } from '../../hooks/projects/useProjectsText';
import InviteRow from '../members/InviteRow';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

/** Lists the unused invites to `projectId`, then a row that opens a new one. Requires the admin role. */
export default function ProjectInviteRows({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: invites = [] } = useListInvitesQuery();
  const getProjectsText = useProjectsText();

  return (
    <>
      {invites
        .filter(({ projectIds }) => projectIds.includes(projectId))
        .map((invite) => (
          <InviteRow key={invite.id} invite={invite} projectsText={getProjectsText(invite.projectIds)} />
        ))}
      <ListRow
        leading={<IconCircle icon="person-add-outline" color="accent" size={40} />}
        label={t('projects.clients.invite')}
        description={t('projects.clients.inviteHint')}
        onPress={() => navigation.navigate('InviteEditor', { projectIds: [projectId] })}
      />
    </>
  );
}
