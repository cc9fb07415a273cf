import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/tickets/useStaff';
import PersonSheet, { AVATAR_SIZE } from '../members/PersonSheet';
import IconCircle from '../ui/IconCircle';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';

function IconCircleRow({ icon, iconColor, ...rowProps }) {
  return <SheetRow leading={<IconCircle icon={icon} color={iconColor} size={AVATAR_SIZE} />} {...rowProps} />;
}

/**
 * Lists `extraOptions`, by default "Unassigned" with the value null, and then the staff.
 * `onChange` receives `{assigneeId, assignee}`; `assignee` is null for an extra option.
 */
export default function AssigneeSheet({ extraOptions, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const { staff, query } = useStaff();
  const unassignedOption = { value: null, label: t('tickets.unassigned'), icon: 'person-outline' };

  function handleChange(assigneeId) {
    onChange({ assigneeId, assignee: staff.find(({ id }) => id === assigneeId) ?? null });
  }

  return (
    <PersonSheet
      title={t('tickets.fields.assignee')}
      extraOptions={extraOptions ?? [unassignedOption]}
      people={staff}
      onChange={handleChange}
      {...sheetProps}
    >
      <QueryState query={query} isCompact RowComponent={IconCircleRow}>
        {() => null}
      </QueryState>
    </PersonSheet>
  );
}
