import { TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { TICKET_APPEARANCE } from '../../constants/ticketAppearance';

const ENUM_FIELDS = {
  status: { values: TICKET_STATUSES, translationPrefix: 'ticketStatus' },
  priority: { values: TICKET_PRIORITIES, translationPrefix: 'tickets.priority' },
  category: { values: TICKET_CATEGORIES, translationPrefix: 'tickets.category' },
};

/** Returns the `{label, icon, color?}` of a `value` of the ticket field `status`, `priority` or `category`. */
export function describeTicketValue(t, field, value) {
  return { label: t(`${ENUM_FIELDS[field].translationPrefix}.${value}`), ...TICKET_APPEARANCE[field][value] };
}

export function listTicketOptions(t, field) {
  return ENUM_FIELDS[field].values.map((value) => ({ value, ...describeTicketValue(t, field, value) }));
}

/** Like `listTicketOptions`, but a status also has the line that explains it. */
export function listExplainedOptions(t, field) {
  const options = listTicketOptions(t, field);
  if (field !== 'status') return options;

  return options.map((option) => {
    const description = t(`tickets.statusExplanations.${option.value}`);
    return { ...option, description, 'aria-label': option.label, accessibilityHint: description };
  });
}
