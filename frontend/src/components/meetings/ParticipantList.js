import { useTranslation } from 'react-i18next';
import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import ListGroup from '../ui/ListGroup';
import GuestRows from './GuestRows';
import StatusRow from './StatusRow';

const RSVP_APPEARANCE = {
  accepted: { icon: 'checkmark', color: 'success' },
  tentative: { icon: 'help', color: 'violet' },
  declined: { icon: 'close', color: 'danger' },
  unanswered: { icon: 'time-outline', color: 'textMuted' },
};

export default function ParticipantList({ meeting, isArchived, hasEnded }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();

  function renderParticipant({ user, rsvpStatus }) {
    const statusKey = rsvpStatus ?? 'unanswered';
    const statusLabel = t(`meetings.rsvpStatuses.${statusKey}`, { context: hasEnded ? 'ended' : undefined });
    return (
      <StatusRow
        key={user.id}
        accessible
        role="listitem"
        leading={<Avatar person={user} />}
        label={getPersonName(user)}
        description={user.id === meeting.organizerId && t('meetings.roles.organizer')}
        status={{ label: statusLabel, ...RSVP_APPEARANCE[statusKey] }}
      />
    );
  }

  return (
    <ListGroup title={t('meetings.fields.participants')}>
      {meeting.participants.map(renderParticipant)}
      <GuestRows meeting={meeting} hasMailStatus={!hasEnded && !isArchived} />
    </ListGroup>
  );
}
