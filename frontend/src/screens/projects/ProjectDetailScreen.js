import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import UnsentMessages from '../../components/messages/UnsentMessages';
import ProjectMenu from '../../components/projects/ProjectMenu';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useProject } from '../../hooks/projects/useProject';
import { formatProjectCounters } from '../../utils/projects/projectCounters';
import ProjectTabs from './ProjectTabs';

export default function ProjectDetailScreen({ navigation, route }) {
  const { projectId, tab: selectedTab = 'tickets' } = route.params;
  const { t } = useTranslation();
  const query = useProject(projectId);

  return (
    <QueryScreen
      query={query}
      notFoundTitle={t('projects.notFound')}
      notFoundFooter={<UnsentMessages targetId={projectId} />}
    >
      {(project) => (
        // A notification can change `projectId` of the open screen; the key resets the tabs' state then.
        <Screen key={project.id} isKeyboardAvoiding>
          <ScreenHeader
            title={project.name}
            subtitle={compact([
              project.isMuted && t('projects.mute.badge'),
              formatProjectCounters(project),
            ]).join(' · ')}
            action={<ProjectMenu project={project} />}
          />
          <ProjectTabs
            project={project}
            selectedTab={selectedTab}
            onSelect={(tab) => navigation.setParams({ tab })}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
