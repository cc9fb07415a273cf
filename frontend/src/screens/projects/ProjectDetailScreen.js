import { useTranslation } from 'react-i18next';
import ChatTab from '../../components/chat/ChatTab';
import GoalsTab from '../../components/goals/GoalsTab';
import UnsentMessages from '../../components/messages/UnsentMessages';
import ArchivedBanner from '../../components/projects/ArchivedBanner';
import FirstClientPrompt from '../../components/projects/FirstClientPrompt';
import ProjectMenu from '../../components/projects/ProjectMenu';
import ProjectTabBar from '../../components/projects/ProjectTabBar';
import ReleasesTab from '../../components/releases/ReleasesTab';
import TicketsTab from '../../components/tickets/TicketsTab';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProject } from '../../hooks/useProject';
import { formatProjectCounters } from '../../utils/projectCounters';

const TAB_COMPONENTS = { tickets: TicketsTab, goals: GoalsTab, releases: ReleasesTab, chat: ChatTab };

export default function ProjectDetailScreen({ navigation, route }) {
  const { projectId, tab: selectedTab = 'tickets' } = route.params;
  const { t } = useTranslation();
  const query = useProject(projectId);
  const SelectedTab = TAB_COMPONENTS[selectedTab];

  return (
    <QueryScreen
      query={query}
      notFoundTitle={t('projects.notFound')}
      notFoundFooter={<UnsentMessages threadId={projectId} />}
    >
      {(project) => (
        // A notification can change `projectId` of the open screen; the key resets the tab's state then.
        <Screen key={project.id} isKeyboardAvoiding>
          <ScreenHeader
            title={project.name}
            subtitle={formatProjectCounters(project)}
            action={<ProjectMenu project={project} />}
          />
          <ProjectTabBar
            tabs={Object.keys(TAB_COMPONENTS)}
            selectedTab={selectedTab}
            onSelect={(tab) => navigation.setParams({ tab })}
          />
          {project.archived && <ArchivedBanner projectId={project.id} />}
          {selectedTab === 'tickets' && <FirstClientPrompt project={project} />}
          <SelectedTab project={project} />
        </Screen>
      )}
    </QueryScreen>
  );
}
