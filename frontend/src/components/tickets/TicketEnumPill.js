import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import { describeTicketValue, listExplainedOptions } from '../../utils/tickets/ticketOptions';
import OptionSheet from '../ui/OptionSheet';
import TicketFieldPill from './TicketFieldPill';

/** `field` is `status`, `priority` or `category`. */
export default function TicketEnumPill({ ticket, field, isEditable, onChange }) {
  const { t } = useTranslation();
  const sheet = useOverlay();

  return (
    <>
      <TicketFieldPill
        field={field}
        isEditable={isEditable}
        onEdit={sheet.showOverlay}
        {...describeTicketValue(t, field, ticket[field])}
      />
      <OptionSheet
        title={t(`tickets.fields.${field}`)}
        options={listExplainedOptions(t, field)}
        value={ticket[field]}
        onChange={(value) => onChange({ [field]: value })}
        {...sheet.props}
      />
    </>
  );
}
