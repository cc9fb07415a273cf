import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import {
  DEFAULT_TICKET_FILTERS,
  formatFilterSelection,
  hasFieldFilter,
  STATUS_GROUPS,
} from '../../utils/tickets/ticketFilters';
import IconButton from '../ui/IconButton';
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
      <View key={field} style={styles.fieldPill}>
        <Pill
          label={selection || fieldName}
          aria-label={selection ? `${fieldName}: ${selection}` : fieldName}
          isSelected={selection !== ''}
          hasChevron
          onPress={() => setOpenField(field)}
        />
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.pills}>
        <PillRow>
          {Object.keys(STATUS_GROUPS).map(renderGroupPill)}
          <View style={styles.divider} />
          {FILTER_FIELDS.map(renderFieldPill)}
        </PillRow>
      </View>
      {/* Does not scroll, so that it also reveals a filter that is out of view. */}
      {hasFieldFilter(filters) && (
        <IconButton
          icon="close-circle"
          color="accent"
          label={t('common.clear')}
          onPress={() => onChange(DEFAULT_TICKET_FILTERS)}
          style={styles.clearButton}
        />
      )}
      {openField !== null && (
        <TicketFilterSheet
          field={openField}
          filters={filters}
          onChange={updateFilters}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

export default memo(TicketFilterBar);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  pills: { flex: 1 },
  fieldPill: { maxWidth: 220 },
  clearButton: {
    marginRight: theme.spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.border,
    borderRadius: 0,
  },
  divider: { width: 1, marginVertical: theme.spacing.md, backgroundColor: theme.colors.border },
});
