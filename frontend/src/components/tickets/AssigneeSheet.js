import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/tickets/useStaff';
import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import OptionSheet from '../ui/OptionSheet';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';

const AVATAR_SIZE = 32;

function IconCircleRow({ icon, iconColor, ...rowProps }) {
  return <SheetRow leading={<IconCircle icon={icon} color={iconColor} size={AVATAR_SIZE} />} {...rowProps} />;
}

/**
 * Lists `extraOptions`, by default "Unassigned" with the value null, and then the staff.
 * `onChange` receives `{assigneeId, assignee}`; `assignee` is null for an extra option.
 */
export default function AssigneeSheet({ extraOptions, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const { staff, query } = useStaff();
  const unassignedOption = { value: null, label: t('tickets.unassigned'), icon: 'person-outline' };

  const options = [
    ...(extraOptions ?? [unassignedOption]).map(({ icon, ...option }) => ({
      ...option,
      leading: <IconCircle icon={icon} color="textMuted" size={AVATAR_SIZE} />,
    })),
    ...staff.map((person) => ({
      value: person.id,
      label: getPersonName(person),
      labelLineCount: 2,
      leading: <Avatar person={person} size={AVATAR_SIZE} />,
    })),
  ];

  function handleChange(assigneeId) {
    onChange({ assigneeId, assignee: staff.find(({ id }) => id === assigneeId) ?? null });
  }

  return (
    <OptionSheet
      title={t('tickets.fields.assignee')}
      options={options}
      onChange={handleChange}
      {...sheetProps}
    >
      <QueryState query={query} isCompact RowComponent={IconCircleRow}>
        {() => null}
      </QueryState>
    </OptionSheet>
  );
}
