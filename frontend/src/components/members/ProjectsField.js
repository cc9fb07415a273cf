import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import Icon from '../ui/Icon';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QueryState from '../ui/QueryState';

export default function ProjectsField({ control, grantedProjectIds = [] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'projectIds' });
  const activeProjectsQuery = useListProjectsQuery();
  const { data: archivedProjects = [] } = useListProjectsQuery({ archived: true });
  // An archived project accepts no new client, so it is listed only to be kept or deselected.
  const listedArchivedProjects = archivedProjects.filter(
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
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        }
        hasChevron={false}
        onPress={() => field.onChange(xor(field.value, [id]))}
      />
    );
  }

  function renderProjects(activeProjects) {
    const projects = [...activeProjects, ...listedArchivedProjects];
    return (
      <ListGroup
        title={t('members.projects.title')}
        hint={field.value.length === 0 && t('members.projects.emptyHint')}
        error={fieldState.error?.message}
      >
        {projects.map(renderProject)}
        {projects.length === 0 && <ListRow label={t('members.projects.none')} color="textMuted" />}
      </ListGroup>
    );
  }

  return <QueryState query={activeProjectsQuery}>{renderProjects}</QueryState>;
}
