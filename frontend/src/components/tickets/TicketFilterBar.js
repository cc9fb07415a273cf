import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/useStaff';
import { DEFAULT_TICKET_FILTERS, NO_ASSIGNEE_FILTER } from '../../utils/ticketFilters';
import { listTicketOptions } from '../../utils/ticketOptions';
import OptionSheet from '../ui/OptionSheet';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';
import AssigneeSheet from './AssigneeSheet';

export default function TicketFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const { staff } = useStaff();
  const [openField, setOpenField] = useState(null);

  const statusGroups = [
    { value: 'open', label: t('tickets.filters.open'), icon: 'radio-button-on' },
    { value: 'closed', label: t('tickets.filters.closed'), icon: 'checkmark-done' },
    { value: 'all', label: t('common.all'), icon: 'albums-outline' },
  ];
  const assigneeGroups = [
    { value: null, label: t('tickets.filters.anyone'), icon: 'people-outline' },
    { value: NO_ASSIGNEE_FILTER, label: t('tickets.unassigned'), icon: 'person-outline' },
  ];
  const statuses = listTicketOptions(t, 'status');
  const priorities = listTicketOptions(t, 'priority');
  const categories = listTicketOptions(t, 'category');
  const assignees = staff.map(({ id, name }) => ({ value: id, label: name }));

  function renderPill(field, options, selectedValues) {
    const fieldName = t(`tickets.fields.${field}`);
    const selection = options
      .filter(({ value }) => value !== null && selectedValues.includes(value))
      .map(({ label }) => label)
      .join(', ');

    return (
      <Pill
        label={selection || fieldName}
        aria-label={selection ? `${fieldName}: ${selection}` : fieldName}
        isSelected={selection !== ''}
        hasChevron
        onPress={() => setOpenField(field)}
      />
    );
  }

  function getSheetProps(field) {
    return {
      title: t(`tickets.fields.${field}`),
      value: filters[field],
      isVisible: openField === field,
      onChange: (value) => onChange({ ...filters, [field]: value }),
      onClose: () => setOpenField(null),
    };
  }

  return (
    <>
      <PillRow>
        {renderPill('status', [...statusGroups, ...statuses], [filters.status])}
        {renderPill('priority', priorities, filters.priority)}
        {renderPill('category', categories, filters.category)}
        {renderPill('assignee', [...assigneeGroups, ...assignees], [filters.assigneeId])}
        {!isEqual(filters, DEFAULT_TICKET_FILTERS) && (
          <Pill label={t('common.clear')} icon="close" onPress={() => onChange(DEFAULT_TICKET_FILTERS)} />
        )}
      </PillRow>
      <OptionSheet
        {...getSheetProps('status')}
        sections={[{ options: statusGroups }, { title: t('tickets.filters.oneStatus'), options: statuses }]}
      />
      <OptionSheet {...getSheetProps('priority')} options={priorities} isMultiple />
      <OptionSheet {...getSheetProps('category')} options={categories} isMultiple />
      <AssigneeSheet
        {...getSheetProps('assignee')}
        extraOptions={assigneeGroups}
        value={filters.assigneeId}
        onChange={({ assigneeId }) => onChange({ ...filters, assigneeId })}
      />
    </>
  );
}
