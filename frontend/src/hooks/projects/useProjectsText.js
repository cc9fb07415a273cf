import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';

const MAX_NAMED_PROJECT_COUNT = 2;

/** Returns `getProjectsText(projectIds)`, which names a few projects and counts many. */
export function useProjectsText() {
  const { t } = useTranslation();
  const { data: activeProjects = [] } = useListProjectsQuery();
  const { data: archivedProjects = [] } = useListProjectsQuery({ archived: true });

  return function getProjectsText(projectIds) {
    if (projectIds.length === 0) return t('members.projects.none');

    const projects = [...activeProjects, ...archivedProjects].filter(({ id }) => projectIds.includes(id));
    const canNameAll = projects.length === projectIds.length && projects.length <= MAX_NAMED_PROJECT_COUNT;
    return canNameAll
      ? projects.map(({ name }) => name).join(', ')
      : t('projects.count', { count: projectIds.length });
  };
}
