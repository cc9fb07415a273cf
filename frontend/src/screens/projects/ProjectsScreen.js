import { canManagePanel } from '@kwitek/common';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useListProjectsQuery } from '../../api/project.api';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import PanelLink from '../../components/projects/PanelLink';
import ProjectCard from '../../components/projects/ProjectCard';
import ProjectLimitSheet from '../../components/projects/ProjectLimitSheet';
import ProjectsEmptyState from '../../components/projects/ProjectsEmptyState';
import ProjectsHeaderActions from '../../components/projects/ProjectsHeaderActions';
import WorkspaceSwitcher from '../../components/projects/WorkspaceSwitcher';
import QueueCounters from '../../components/tickets/QueueCounters';
import UnconfirmedEmailBanner from '../../components/settings/UnconfirmedEmailBanner';
import QueryState from '../../components/ui/QueryState';
import TabScreen from '../../components/ui/TabScreen';
import { theme } from '../../constants/theme';
import { useArchiveToggle } from '../../hooks/projects/useArchiveToggle';
import { useProjectLimit } from '../../hooks/projects/useProjectLimit';
import { useMembership } from '../../hooks/useMembership';
import { useTicketCounts } from '../../hooks/tickets/useTicketCounts';
import { useOverlay } from '../../hooks/useOverlay';
import { useRefreshControl } from '../../hooks/useRefreshControl';

function renderProject({ item }) {
  return <ProjectCard project={item} />;
}

export default function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const canManage = canManagePanel(useMembership());
  const [isArchiveShown, setIsArchiveShown] = useArchiveToggle();
  const [selectedWorkspaceId, setSelectedWorkspaceId] = useState(null);
  const projectLimit = useProjectLimit();
  const limitSheet = useOverlay();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // Both lists are loaded whole and filtered here, so that switching needs no request and works offline.
  const activeQuery = useListProjectsQuery();
  const hasActiveProjects = activeQuery.data?.length > 0;
  // The archived list decides whether its toggle shows, except for an admin with active projects.
  const isArchiveUnused = canManage && hasActiveProjects && !isArchiveShown;
  const archivedQuery = useListProjectsQuery({ archived: true }, isArchiveUnused ? { isShown: false } : {});
  const { data: workspaces = [], refetch: refetchWorkspaces } = useListWorkspacesQuery();
  const { data: counts, refetch: refetchCounts } = useTicketCounts();
  const query = isArchiveShown ? archivedQuery : activeQuery;
  const refreshControl = useRefreshControl(refetchLists);

  // The selected workspace may have been deleted since.
  const workspaceId = workspaces.find(({ id }) => id === selectedWorkspaceId)?.id ?? null;
  const hasArchivedProjects = archivedQuery.data?.length > 0;

  function refetchLists() {
    return Promise.all([
      activeQuery.refetch(),
      archivedQuery.refetch(),
      refetchWorkspaces(),
      refetchCounts(),
    ]);
  }

  function toggleArchive() {
    setIsArchiveShown(!isArchiveShown);
  }

  function openEditor() {
    setIsArchiveShown(false);
    if (activeQuery.data?.length >= projectLimit) limitSheet.showOverlay();
    else navigation.navigate('ProjectEditor', { workspaceId });
  }

  const actions = (
    <ProjectsHeaderActions
      hasActiveProjects={hasActiveProjects}
      hasArchivedProjects={hasArchivedProjects}
      isArchiveShown={isArchiveShown}
      onToggleArchive={toggleArchive}
      onCreate={openEditor}
    />
  );

  return (
    <TabScreen
      title={isArchiveShown ? t('projects.archiveTitle') : t('common.tabs.projects')}
      actions={actions}
    >
      <PanelLink />
      <UnconfirmedEmailBanner style={styles.banner} />
      {hasActiveProjects && !isArchiveShown && <QueueCounters projects={activeQuery.data} counts={counts} />}
      {(hasActiveProjects || hasArchivedProjects) && (
        <WorkspaceSwitcher
          workspaces={workspaces}
          selectedId={workspaceId}
          onSelect={setSelectedWorkspaceId}
        />
      )}
      <QueryState query={{ ...query, refetch: refetchLists }}>
        {(projects) => (
          <FlatList
            ref={listRef}
            data={projects.filter((project) => workspaceId === null || project.workspaceId === workspaceId)}
            renderItem={renderProject}
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <ProjectsEmptyState
                isArchiveShown={isArchiveShown}
                isFiltered={projects.length > 0}
                hasArchivedProjects={hasArchivedProjects}
                onCreate={openEditor}
                onToggleArchive={toggleArchive}
              />
            }
          />
        )}
      </QueryState>
      <ProjectLimitSheet limit={projectLimit} {...limitSheet.props} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm },
  list: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
});
