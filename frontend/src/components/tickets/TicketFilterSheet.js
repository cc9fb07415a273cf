import { useTranslation } from 'react-i18next';
import { listAssigneeGroups } from '../../utils/tickets/ticketFilters';
import { listTicketOptions } from '../../utils/tickets/ticketOptions';
import Button from '../ui/Button';
import OptionSheet from '../ui/OptionSheet';
import AssigneeSheet from './AssigneeSheet';

/** Edits the filter `field`. `onChange` receives the changed properties of `filters`. */
export default function TicketFilterSheet({ field, filters, onChange, onClose }) {
  const { t } = useTranslation();

  if (field === 'assignee') {
    return (
      <AssigneeSheet
        extraOptions={listAssigneeGroups(t)}
        value={filters.assigneeId}
        onChange={onChange}
        onClose={onClose}
      />
    );
  }

  return (
    <OptionSheet
      title={t(`tickets.fields.${field}`)}
      options={listTicketOptions(t, field)}
      value={filters[field]}
      isMultiple
      footer={<Button label={t('tickets.filters.showTickets')} onPress={onClose} />}
      onChange={(values) => onChange({ [field]: values })}
      onClose={onClose}
    />
  );
}
