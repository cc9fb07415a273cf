import { useTranslation } from 'react-i18next';
import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

const RSVP_APPEARANCE = {
  accepted: { icon: 'checkmark', color: 'success' },
  tentative: { icon: 'help', color: 'violet' },
  declined: { icon: 'close', color: 'danger' },
  unanswered: { icon: 'time-outline', color: 'textMuted' },
};

export default function ParticipantList({ participants, organizerId }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();

  function renderParticipant({ user, rsvpStatus }) {
    const statusKey = rsvpStatus ?? 'unanswered';
    return (
      <ListRow
        key={user.id}
        accessible
        role="listitem"
        leading={<Avatar person={user} />}
        label={getPersonName(user)}
        description={user.id === organizerId && t('meetings.roles.organizer')}
        trailing={<Chip label={t(`meetings.rsvpStatuses.${statusKey}`)} {...RSVP_APPEARANCE[statusKey]} />}
      />
    );
  }

  return (
    <ListGroup title={t('meetings.fields.participants')}>{participants.map(renderParticipant)}</ListGroup>
  );
}
