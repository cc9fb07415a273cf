import { isStaff } from '@kwitek/common';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { canJoinMeeting } from '../../utils/meetings/meetingForm';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import OptionSheet from '../ui/OptionSheet';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';

export default function ParticipantSheet({ membersQuery, projectId, organizerId, value, ...sheetProps }) {
  const { t } = useTranslation();
  const { hasClients } = usePanelAudience();
  // A participant who may no longer join stays listed until unchecked.
  const candidates = (membersQuery.data ?? []).filter(
    (member) => canJoinMeeting(member, projectId) || value.includes(member.user.id),
  );
  const [staff, clients] = partition(candidates, isStaff);

  function createOption(member) {
    const { user } = member;
    const option = { value: user.id, label: user.name, labelLineCount: 2, leading: <Avatar person={user} /> };

    if (user.id === organizerId)
      return { ...option, description: t('meetings.roles.organizer'), isDisabled: true };
    if (canJoinMeeting(member, projectId)) return option;
    return { ...option, description: t('meetings.cannotJoin'), descriptionColor: 'danger' };
  }

  return (
    <OptionSheet
      title={t('meetings.fields.participants')}
      sections={[
        { title: t('meetings.roles.staff'), options: staff.map(createOption) },
        { title: t('meetings.roles.clients'), options: clients.map(createOption) },
      ]}
      isMultiple
      value={value}
      {...sheetProps}
    >
      <QueryState query={membersQuery} isCompact RowComponent={SheetRow}>
        {() =>
          hasClients &&
          !projectId && (
            <AppText variant="secondary" color="textMuted">
              {t('meetings.clientsNeedProject')}
            </AppText>
          )
        }
      </QueryState>
    </OptionSheet>
  );
}
