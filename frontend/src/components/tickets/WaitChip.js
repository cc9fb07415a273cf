import { isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { formatWait } from '../../utils/tickets/queueText';
import Chip from '../ui/Chip';

/** How long a ticket has awaited someone. It stands out when the reader's side is awaited. */
export default function WaitChip({ ticket: { awaitingParty, awaitingSince } }) {
  const { t } = useTranslation();
  const ownParty = isStaff(useMembership()) ? 'staff' : 'client';
  const wait = formatWait(t, awaitingSince, useCurrentTime());

  if (awaitingParty === ownParty) return <Chip label={wait} icon="arrow-undo-outline" color="text" isPlain />;
  return <Chip label={wait} icon="hourglass-outline" isPlain />;
}
