import { useTranslation } from 'react-i18next';
import { listAssigneeGroups, listStatusGroups } from '../../utils/ticketFilters';
import { listTicketOptions } from '../../utils/ticketOptions';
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

  const options = listTicketOptions(t, field);
  const sections =
    field === 'status'
      ? [{ options: listStatusGroups(t) }, { title: t('tickets.filters.oneStatus'), options }]
      : [{ options }];

  return (
    <OptionSheet
      title={t(`tickets.fields.${field}`)}
      sections={sections}
      value={filters[field]}
      isMultiple={field !== 'status'}
      onChange={(value) => onChange({ [field]: value })}
      onClose={onClose}
    />
  );
}
