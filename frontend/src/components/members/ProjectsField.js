import { difference, xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QueryState from '../ui/QueryState';
import SelectionMark from '../ui/SelectionMark';

export default function ProjectsField({ control, grantedProjectIds = [] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'projectIds' });
  const activeProjectsQuery = useListProjectsQuery();
  const { data: archivedProjects } = useListProjectsQuery({ archived: true });
  // An archived project accepts no new client, so it is listed only to be kept or deselected.
  const listedArchivedProjects = (archivedProjects ?? []).filter(
    ({ id }) => grantedProjectIds.includes(id) || field.value.includes(id),
  );

  function renderProject({ id, name, archived }) {
    const isSelected = field.value.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        label={name}
        description={archived && t('projects.archivedBadge')}
        trailing={<SelectionMark isSelected={isSelected} isMultiple />}
        hasChevron={false}
        onPress={() => field.onChange(xor(field.value, [id]))}
      />
    );
  }

  /** A selected project that was deleted fails the save, so it must stay listed until it is deselected. */
  function listDeletedProjects(activeProjects) {
    if (!archivedProjects) return [];
    const existingIds = [...activeProjects, ...archivedProjects].map(({ id }) => id);
    return difference(field.value, existingIds).map((id) => ({ id, name: t('projects.notFound') }));
  }

  function renderProjects(activeProjects) {
    const projects = [...activeProjects, ...listedArchivedProjects, ...listDeletedProjects(activeProjects)];
    if (projects.length === 0) return <ListRow label={t('members.projects.none')} color="textMuted" />;
    return projects.map(renderProject);
  }

  return (
    <ListGroup
      title={t('members.projects.title')}
      hint={field.value.length === 0 && t('members.projects.emptyHint')}
      error={fieldState.error?.message}
    >
      <QueryState query={activeProjectsQuery} isCompact>
        {renderProjects}
      </QueryState>
    </ListGroup>
  );
}
