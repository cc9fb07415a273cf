import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import {
  DEFAULT_TICKET_FILTERS,
  formatFilterSelection,
  hasFieldFilter,
  STATUS_GROUPS,
} from '../../utils/tickets/ticketFilters';
import IconButton from '../ui/IconButton';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';
import UnreadDot from '../ui/UnreadDot';
import FilterPill from './FilterPill';
import TicketFilterSheet from './TicketFilterSheet';

const ENUM_FIELDS = ['status', 'priority', 'category'];

/** `children` are further pills, which come first. */
function TicketFilterBar({
  filters,
  defaultFilters = DEFAULT_TICKET_FILTERS,
  hasUnreadClosed = false,
  onChange,
  children,
}) {
  const { t } = useTranslation();
  const { hasTeam } = usePanelAudience();
  const [openField, setOpenField] = useState(null);
  const isGroupOptional = defaultFilters.statusGroup === null;

  function updateFilters(changes) {
    onChange({ ...filters, ...changes });
  }

  function renderGroupPill(statusGroup) {
    const isSelected = filters.statusGroup === statusGroup && filters.status.length === 0;
    const hasDot = hasUnreadClosed && statusGroup === 'closed' && !isSelected;
    const label = t(`tickets.filters.${statusGroup}`);
    const nextGroup = isSelected && isGroupOptional ? null : statusGroup;

    return (
      <Pill
        key={statusGroup}
        role={isGroupOptional ? 'checkbox' : 'radio'}
        aria-label={hasDot ? `${label}, ${t('common.unread')}` : label}
        aria-checked={isSelected}
        label={label}
        leading={hasDot && <UnreadDot />}
        isSelected={isSelected}
        onPress={() => updateFilters({ statusGroup: nextGroup, status: [] })}
      />
    );
  }

  function renderFieldPill(field) {
    return (
      <FilterPill
        key={field}
        fieldName={t(`tickets.fields.${field}`)}
        selection={formatFilterSelection(t, field, filters)}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.pills}>
        <PillRow>
          {children}
          {Object.keys(STATUS_GROUPS).map(renderGroupPill)}
          <View style={styles.divider} />
          {ENUM_FIELDS.map(renderFieldPill)}
          {hasTeam && renderFieldPill('assignee')}
        </PillRow>
      </View>
      {/* Does not scroll, so that it also reveals a filter that is out of view. */}
      {hasFieldFilter(filters) && (
        <IconButton
          icon="close-circle"
          color="accent"
          label={t('common.clear')}
          onPress={() => onChange(defaultFilters)}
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
  clearButton: {
    marginRight: theme.spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.border,
    borderRadius: 0,
  },
  divider: { width: 1, marginVertical: theme.spacing.md, backgroundColor: theme.colors.border },
});
