import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { isAwaitingMember } from '../../utils/tickets/awaitingParty';
import { formatWait } from '../../utils/tickets/queueText';
import Chip from '../ui/Chip';

/** How long a ticket has awaited someone. It stands out when the reader's side is awaited. */
export default function WaitChip({ ticket }) {
  const { t } = useTranslation();
  const isUserAwaited = isAwaitingMember(ticket, useMembership());
  const waitText = formatWait(t, ticket.awaitingSince, useCurrentTime());

  if (isUserAwaited) return <Chip label={waitText} icon="arrow-undo-outline" color="text" isPlain />;
  return <Chip label={waitText} icon="hourglass-outline" isPlain />;
}
