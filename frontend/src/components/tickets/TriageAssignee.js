import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/tickets/useStaff';
import { useMembership } from '../../hooks/useMembership';
import QueryState from '../ui/QueryState';
import TriageOptions from './TriageOptions';

export default function TriageAssignee({ assigneeId, onChange }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const { staff, query } = useStaff();
  const people = partition(staff, ({ id }) => id === userId).flat();
  const options = [
    ...people.map(({ id, name }) => ({ value: id, label: id === userId ? t('queue.triage.me') : name })),
    { value: null, label: t('tickets.unassigned'), color: 'textMuted' },
  ];

  function handleChange(personId) {
    onChange({ assigneeId: personId, assignee: staff.find(({ id }) => id === personId) ?? null });
  }

  return (
    <QueryState query={query} isCompact>
      {() => (
        <TriageOptions
          title={t('tickets.fields.assignee')}
          options={options}
          value={assigneeId}
          onChange={handleChange}
        />
      )}
    </QueryState>
  );
}
