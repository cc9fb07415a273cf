import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import { useProject } from '../../hooks/projects/useProject';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { getErrorText } from '../../utils/toast';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';
import OptionRow from './OptionRow';

/** Offers the active projects. `meeting` is the edited meeting, if any. */
export default function ProjectRow({ meeting, projectId, onChange }) {
  const { t } = useTranslation();
  const { hasClients } = usePanelAudience();
  const projectsQuery = useListProjectsQuery();
  const options = [
    { value: null, label: t('meetings.noProject'), description: hasClients && t('meetings.noProjectHint') },
    ...(projectsQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  // The list lacks an archived project, and every project until it has loaded.
  const isListed = options.some(({ value }) => value === projectId);
  const { data: project, error } = useProject(isListed ? null : projectId);

  function buildUnlistedOption() {
    const savedName = projectId === meeting?.projectId ? meeting.projectName : undefined;
    const placeholder = error ? getErrorText(error) : t('common.loading');
    return {
      value: projectId,
      label: project?.name ?? savedName ?? placeholder,
      description: project?.archived && t('projects.archivedBadge'),
    };
  }

  return (
    <OptionRow
      icon="albums-outline"
      label={t('meetings.fields.project')}
      options={isListed ? options : [...options, buildUnlistedOption()]}
      value={projectId}
      onChange={onChange}
    >
      {!projectsQuery.data && <QueryState query={projectsQuery} isCompact RowComponent={SheetRow} />}
    </OptionRow>
  );
}
