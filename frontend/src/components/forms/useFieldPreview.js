import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useListProjectsQuery } from '../../api/project.api';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import { useDateFormat } from '../../hooks/useDateFormat';

const ENUM_KEY_PREFIXES = {
  category: 'tickets.category',
  priority: 'tickets.priority',
  reminderMinutes: 'meetings.reminders',
  role: 'members.roles',
};

/** Returns `{text, isTyped?}` or `{imageUrl}` for the field `name` of `fields`, which are in the API's format. */
export function useFieldPreview(name, fields) {
  const { t } = useTranslation();
  const { formatDateTime, formatDateTimeRange } = useDateFormat();
  const { data: members } = useListMembersQuery(undefined, { skip: name !== 'assigneeId' });
  const { data: projects } = useListProjectsQuery(undefined, { skip: name !== 'projectId' });
  const { data: workspaces } = useListWorkspacesQuery(undefined, { skip: name !== 'workspaceId' });
  const value = fields[name];

  if (value === null || value === '') return { text: t('common.none') };
  if (name in ENUM_KEY_PREFIXES) return { text: t(`${ENUM_KEY_PREFIXES[name]}.${value}`) };

  switch (name) {
    case 'coverUrl':
      return { imageUrl: value };
    case 'startAt':
      return { text: formatDateTimeRange(value, fields.endAt) };
    case 'deadline':
    case 'dueAt':
      return { text: formatDateTime(value) };
    case 'assigneeId':
      return { text: members?.find(({ user }) => user.id === value)?.user.name };
    case 'projectId':
      return { text: projects?.find(({ id }) => id === value)?.name };
    case 'workspaceId':
      return { text: workspaces?.find(({ id }) => id === value)?.name };
    default:
      return { text: value, isTyped: true };
  }
}
