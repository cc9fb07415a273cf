import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import {
  DEFAULT_TICKET_FILTERS,
  formatFilterSelection,
  hasFieldFilter,
  STATUS_GROUPS,
} from '../../utils/ticketFilters';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';
import TicketFilterSheet from './TicketFilterSheet';

const FILTER_FIELDS = ['status', 'priority', 'category', 'assignee'];

function TicketFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState(null);

  function updateFilters(changes) {
    onChange({ ...filters, ...changes });
  }

  function renderGroupPill(statusGroup) {
    const isSelected = filters.statusGroup === statusGroup && filters.status.length === 0;

    return (
      <Pill
        key={statusGroup}
        role="radio"
        aria-checked={isSelected}
        label={t(`tickets.filters.${statusGroup}`)}
        isSelected={isSelected}
        onPress={() => updateFilters({ statusGroup, status: [] })}
      />
    );
  }

  function renderFieldPill(field) {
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
        {Object.keys(STATUS_GROUPS).map(renderGroupPill)}
        <View style={styles.divider} />
        {FILTER_FIELDS.map(renderFieldPill)}
        {hasFieldFilter(filters) && (
          <Pill label={t('common.clear')} icon="close" onPress={() => onChange(DEFAULT_TICKET_FILTERS)} />
        )}
      </PillRow>
      {openField !== null && (
        <TicketFilterSheet
          field={openField}
          filters={filters}
          onChange={updateFilters}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

export default memo(TicketFilterBar);

const styles = StyleSheet.create({
  divider: { width: 1, marginVertical: theme.spacing.md, backgroundColor: theme.colors.border },
});
