import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import OptionSheet from '../ui/OptionSheet';
import FilterPill from './FilterPill';

/** A `projectId` of null stands for all `projects`. */
export default function ProjectFilterPill({ projects, projectId, onChange }) {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const fieldName = t('queue.filters.project');
  const options = [
    { value: null, label: t('queue.filters.allProjects') },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <FilterPill
        fieldName={fieldName}
        selection={projects.find(({ id }) => id === projectId)?.name}
        onPress={sheet.showOverlay}
      />
      <OptionSheet
        title={fieldName}
        options={options}
        value={projectId}
        onChange={onChange}
        {...sheet.props}
      />
    </>
  );
}
