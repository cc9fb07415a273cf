import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import { usePersonName } from '../../hooks/usePersonName';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';

function TargetRows({ sourceId, onSelect }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const query = useListProjectsQuery();

  function renderRows(projects) {
    const targets = projects.filter(({ id }) => id !== sourceId);
    if (targets.length === 0) return <AppText color="textMuted">{t('ticketMove.noTarget')}</AppText>;

    return targets.map((project) => (
      <SheetRow
        key={project.id}
        icon="folder-outline"
        label={project.name}
        description={project.clients.map(getPersonName).join(', ') || t('ticketMove.noClients')}
        hasChevron
        onPress={() => onSelect(project)}
      />
    ));
  }

  return (
    <QueryState query={query} isCompact RowComponent={SheetRow}>
      {renderRows}
    </QueryState>
  );
}

export default function MoveTargetSheet({ ticket, onSelect, onClose, ...sheetProps }) {
  const { t } = useTranslation();

  function handleSelect(project) {
    onClose();
    onSelect(project);
  }

  return (
    <BottomSheet title={t('ticketMove.action')} onClose={onClose} {...sheetProps}>
      <TargetRows sourceId={ticket.projectId} onSelect={handleSelect} />
    </BottomSheet>
  );
}
