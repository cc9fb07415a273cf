import { without } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import { createFieldRules } from '../../utils/forms';
import { validateAgenda } from '../../utils/meetings/meetingForm';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import AgendaSheet from './AgendaSheet';
import AgendaTicketRow from './AgendaTicketRow';

const AGENDA_RULES = createFieldRules(validateAgenda);

export default function AgendaField({ control }) {
  const { t } = useTranslation();
  const agendaSheet = useOverlay();
  const projectId = useWatch({ control, name: 'projectId' });
  const {
    field: { value: ticketIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'ticketIds', rules: AGENDA_RULES });

  if (!projectId) return null;

  const summary =
    ticketIds.length > 0
      ? t('calendar.counts.ticket', { count: ticketIds.length })
      : t('meetings.agenda.addTickets');

  return (
    <ListGroup error={error?.message}>
      <ListRow
        icon="ticket-outline"
        label={t('meetings.fields.agenda')}
        value={summary}
        onPress={agendaSheet.showOverlay}
      />
      {ticketIds.map((ticketId) => (
        <AgendaTicketRow
          key={ticketId}
          ticketId={ticketId}
          projectId={projectId}
          onRemove={() => onChange(without(ticketIds, ticketId))}
        />
      ))}
      {agendaSheet.props.isVisible && (
        <AgendaSheet {...agendaSheet.props} projectId={projectId} value={ticketIds} onChange={onChange} />
      )}
    </ListGroup>
  );
}
