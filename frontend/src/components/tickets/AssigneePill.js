import { canTriageTickets } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { useOverlay } from '../../hooks/useOverlay';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import AssigneeSheet from './AssigneeSheet';
import TicketFieldPill from './TicketFieldPill';

export default function AssigneePill({ ticket: { assignee, assigneeId }, isEditable, onChange }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const sheet = useOverlay();
  const canTriage = canTriageTickets(useMembership());
  const { hasTeam } = usePanelAudience();
  const unassignOption = { value: null, label: t('tickets.detail.giveBack'), icon: 'arrow-undo-outline' };

  if (!assignee && !(isEditable && hasTeam)) return null;

  const appearance = assignee
    ? { label: getPersonName(assignee), leading: <Avatar person={assignee} size={22} /> }
    : { label: t('tickets.unassigned'), icon: 'person-outline', color: 'textMuted' };

  return (
    <>
      <TicketFieldPill field="assignee" isEditable={isEditable} onEdit={sheet.showOverlay} {...appearance} />
      {/* Mounting the sheet requests the members. */}
      {sheet.props.isVisible && (
        <AssigneeSheet
          extraOptions={canTriage ? undefined : [unassignOption]}
          value={assigneeId}
          onChange={onChange}
          {...sheet.props}
        />
      )}
    </>
  );
}
