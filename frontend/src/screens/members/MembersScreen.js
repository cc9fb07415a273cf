import { isStaff } from '@kwitek/common';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useListInvitesQuery } from '../../api/invite.api';
import { useListMembersQuery } from '../../api/member.api';
import { useListProjectsQuery } from '../../api/project.api';
import InviteRow from '../../components/members/InviteRow';
import MemberRow from '../../components/members/MemberRow';
import FloatingButton from '../../components/ui/FloatingButton';
import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { theme } from '../../constants/theme';
import { useProjectsText } from '../../hooks/projects/useProjectsText';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export default function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const membersQuery = useListMembersQuery();
  const invitesQuery = useListInvitesQuery();
  const isInviteListEmpty = invitesQuery.data?.length === 0;
  const { data: projects = [] } = useListProjectsQuery();
  const getProjectsText = useProjectsText();
  const refreshControl = useRefreshControl(() =>
    Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  );

  function openInviteEditor() {
    navigation.navigate('InviteEditor', { projectIds: projects.length === 1 ? [projects[0].id] : [] });
  }

  function renderMember(member) {
    return (
      <MemberRow key={member.user.id} member={member} projectsText={getProjectsText(member.projectIds)} />
    );
  }

  function renderInvites(invites) {
    return invites.map((invite) => (
      <InviteRow key={invite.id} invite={invite} projectsText={getProjectsText(invite.projectIds)} />
    ));
  }

  function renderMembers(members) {
    const [staff, clients] = partition(members, isStaff);
    return (
      <>
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <ListGroup title={t('members.sections.team')}>{staff.map(renderMember)}</ListGroup>
          <ListGroup title={t('members.sections.clients')}>
            {clients.map(renderMember)}
            {clients.length === 0 && (
              <ListRow
                icon="person-add-outline"
                label={t('projects.clients.invite')}
                onPress={openInviteEditor}
              />
            )}
          </ListGroup>
          {!isInviteListEmpty && (
            <ListGroup title={t('members.sections.invites')}>
              <QueryState query={invitesQuery} isCompact>
                {renderInvites}
              </QueryState>
            </ListGroup>
          )}
        </ScrollView>
        <FloatingButton label={t('members.invite.action')} onPress={openInviteEditor} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('members.title')} />}>
      <QueryState query={membersQuery}>{renderMembers}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.sizes.floatingButtonInset,
  },
});
