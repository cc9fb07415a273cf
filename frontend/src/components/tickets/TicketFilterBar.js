import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TICKET_FILTERS, formatFilterSelection } from '../../utils/ticketFilters';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';
import TicketFilterSheet from './TicketFilterSheet';

const FILTER_FIELDS = ['status', 'priority', 'category', 'assignee'];

function TicketFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState(null);

  function renderPill(field) {
    const fieldName = t(`tickets.fields.${field}`);
    const selection = formatFilterSelection(t, field, filters);

    return (
      <Pill
        key={field}
        label={selection || fieldName}
        aria-label={selection ? `${fieldName}: ${selection}` : fieldName}
        isSelected={selection !== ''}
        hasChevron
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <>
      <PillRow>
        {FILTER_FIELDS.map(renderPill)}
        {!isEqual(filters, DEFAULT_TICKET_FILTERS) && (
          <Pill label={t('common.clear')} icon="close" onPress={() => onChange(DEFAULT_TICKET_FILTERS)} />
        )}
      </PillRow>
      {openField !== null && (
        <TicketFilterSheet
          field={openField}
          filters={filters}
          onChange={(changes) => onChange({ ...filters, ...changes })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

export default memo(TicketFilterBar);
