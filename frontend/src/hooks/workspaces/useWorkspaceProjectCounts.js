import { useListProjectsQuery } from '../../api/project.api';

/** Counts the projects in `workspaceId`. The counts are incomplete until `isLoaded`. */
export function useWorkspaceProjectCounts(workspaceId) {
  const { data: activeProjects } = useListProjectsQuery();
  const { data: archivedProjects } = useListProjectsQuery({ archived: true });

  function countProjects(projects = []) {
    return projects.filter((project) => project.workspaceId === workspaceId).length;
  }

  return {
    activeCount: countProjects(activeProjects),
    archivedCount: countProjects(archivedProjects),
    isLoaded: activeProjects !== undefined && archivedProjects !== undefined,
  };
}
